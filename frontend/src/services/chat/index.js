import { cipher } from '../device/cipher.js';
import { keyStore } from '../device/keyStore';
import { scratchFiles } from '../device/scratchFiles';
import { createChats } from './createChat.js';

export const { chatOf, senders, start } = createChats({ cipher, keyStore, scratchFiles });

/** Signing out keeps the key, so that signing in again is no key change. */
export const erase = ({ uid }, { deleted }) => deleted && keyStore.remove(uid);
