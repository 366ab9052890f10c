// expo-crypto on Node's crypto, since the library's own mock gives no bytes.
import { TAG_BYTES } from '@haatbaat/domain/chat/attachment.js';
import { nodeCipher } from '../../support/nodeCipher.js';

export { randomUUID } from 'node:crypto';
export const { getRandomValues } = nodeCipher;
export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };
export const AESEncryptionKey = { import: async (key) => key };
export const AESSealedData = { fromParts: (nonce, bytes) => ({ nonce, bytes }) };

export const digest = (_algorithm, bytes) => nodeCipher.sha256(bytes);
export const digestStringAsync = async (_algorithm, text) => (await nodeCipher.sha256(text)).toString('hex');

export const aesEncryptAsync = async (bytes, key, { nonce, additionalData }) => ({
  ciphertext: () => nodeCipher.encrypt(key, nonce.bytes, additionalData, bytes),
});

/** Android hands back the whole buffer that `Cipher.getOutputSize` asked for, which may be too long. */
export async function aesDecryptAsync({ nonce, bytes }, key, { additionalData }) {
  const plain = await nodeCipher.decrypt(key, nonce, additionalData, bytes);
  return new Uint8Array([...plain, ...new Uint8Array(TAG_BYTES)]);
}
