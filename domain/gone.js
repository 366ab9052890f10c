// Links outlive what they lead to: they sit in chats, notifications and other apps.
import { AppError } from './errors.js';

export const GONE = new AppError('item/gone');

const CODES = new Set([GONE.code, 'order/not-found', 'chat/not-member', 'chat/invite-gone']);

export const isGone = (error) => CODES.has(error?.code);

/** The refusal of an id that nothing could have, as in a link that was mistyped. */
export const isBadId = (error) => /(^uid|^code|Id)$/.test(error.values?.field);
