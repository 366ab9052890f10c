// What expo-crypto gives the app, from Node's own crypto.
import { createHash, webcrypto } from 'node:crypto';

const getRandomValues = (bytes) => webcrypto.getRandomValues(bytes);

const aes = (operation) => async (key, iv, additionalData, bytes) => {
  const imported = await webcrypto.subtle.importKey('raw', key, 'AES-GCM', false, [operation]);
  return new Uint8Array(
    await webcrypto.subtle[operation]({ name: 'AES-GCM', iv, additionalData }, imported, bytes),
  );
};

export const nodeCipher = {
  getRandomValues,
  sha256: async (bytes) => createHash('sha256').update(bytes).digest(),
  encrypt: aes('encrypt'),
  decrypt: aes('decrypt'),
};
