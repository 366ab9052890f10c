// The system's AES-GCM. In JavaScript a 64 MB video would take over 20 s.
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from 'expo-crypto';
import { TAG_BYTES } from '@haatbaat/domain/chat/attachment.js';

export const cipher = {
  // Unlike getRandomBytes, this never falls back to Math.random.
  getRandomValues,

  sha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),

  async encrypt(key, nonce, additionalData, bytes) {
    const options = { nonce: { bytes: nonce }, additionalData, tagLength: TAG_BYTES };
    const sealed = await aesEncryptAsync(bytes, await AESEncryptionKey.import(key), options);
    return sealed.ciphertext({ includeTag: true });
  },

  async decrypt(key, nonce, additionalData, bytes) {
    const sealed = AESSealedData.fromParts(nonce, bytes, TAG_BYTES);
    const opened = await aesDecryptAsync(sealed, await AESEncryptionKey.import(key), { additionalData });
    // Older Android versions leave zeros where the tag was.
    return opened.subarray(0, bytes.length - TAG_BYTES);
  },
};
