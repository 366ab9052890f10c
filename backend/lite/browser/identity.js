// This phone's chat key: made once for each member, kept through sign-out, and published in its own slot.
import { createDevice, createKeyPair } from '@haatbaat/domain/chat/device.js';

const getRandomValues = (bytes) => crypto.getRandomValues(bytes);
const pause = () => new Promise((resolve) => setTimeout(resolve, 0));

export function openIdentity({ uid, publishedKey }, server, storage) {
  if (!storage.read('keyPair')) storage.write('keyPair', createKeyPair(getRandomValues));
  const device = createDevice({ uid, keyPair: storage.read('keyPair'), getRandomValues, pause });
  let isPublished = publishedKey === device.publicKey;

  // Only one feature phone is signed in at a time, so the slot is this one's to take.
  async function ensurePublished() {
    if (!isPublished) await server.call('publishKey', { publicKey: device.publicKey });
    isPublished = true;
  }
  return { device, ensurePublished };
}
