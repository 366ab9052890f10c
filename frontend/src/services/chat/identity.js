// This phone's chat key: made once for each account, kept through sign-out, and published on the profile.
import { createDevice, createKeyPair, publicKeysOf } from '@haatbaat/domain/chat/device.js';
import { safetyNumber } from '@haatbaat/domain/chat/safetyNumber.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { doc, serverTimestamp, writeBatch } from 'firebase/firestore/lite';
import { sleep } from '../network/sleep.js';
import { loadPeople, personOf, refreshPeople } from './people.js';

const yieldToScreen = () => sleep(0);

export async function loadDevice({ session: { uid }, platform: { keyStore, cipher } }) {
  const { getRandomValues } = cipher;
  let keyPair = await keyStore.read(uid);
  if (!keyPair) {
    keyPair = createKeyPair(getRandomValues);
    await keyStore.write(uid, keyPair);
  }
  return createDevice({ uid, keyPair, getRandomValues, pause: yieldToScreen });
}

/** This phone's key was published once, and another phone has published its own since. */
export const isReplaced = (me, publicKey) =>
  Boolean(me?.publicKey) && me.publicKey !== publicKey && me.keys.some((key) => key.publicKey === publicKey);

export async function publishKey(chat) {
  const { uid, kid, publicKey } = chat.device;
  await chat.session.firestore((db) =>
    writeBatch(db)
      .update(doc(db, 'profiles', uid), { publicKey })
      .set(doc(db, 'profiles', uid, 'keys', kid), { publicKey, slot: 'app', publishedAt: serverTimestamp() })
      .commit(),
  );
  await refreshPeople(chat, [uid]);
}

/** A new phone takes chat over by itself. One that was replaced waits to be told to. */
export async function ensurePublished(chat) {
  await chat.ready;
  const { uid, publicKey } = chat.device;
  await loadPeople(chat, [uid]);
  if (isReplaced(personOf(chat, uid), publicKey)) throw new AppError('chat/replaced');
  if (personOf(chat, uid).publicKey === publicKey) return;
  chat.publishing ??= publishKey(chat).finally(() => (chat.publishing = null));
  await chat.publishing;
}

/** A resource. This phone's half comes from its own key, not from what the server says that key is. */
export const safetyNumberWith = (chat, peerId) => ({
  key: `chat/safety/${peerId}`,
  async load({ uid }) {
    await Promise.all([chat.ready, refreshPeople(chat, [uid, peerId])]);
    const [me, peer] = [personOf(chat, uid), personOf(chat, peerId)];
    return publicKeysOf(peer).length > 0
      ? safetyNumber({ ...me, publicKey: chat.device.publicKey }, peer)
      : null;
  },
});
