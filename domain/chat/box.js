// A box opens only where it was sealed: its key depends on a binding that names its purpose and place.
import nacl from 'tweetnacl';
import { concat, encodeJson, fromBase64, toBase64 } from './bytes.js';

export const KEY_BYTES = 32;

const VERSION = 'haatbaat/1';
const FIRST_BLOCK = new Uint8Array([0, 0, 0, 1]);
const NONCE_BYTES = nacl.secretbox.nonceLength;

/** `binding` is a purpose followed by the values that fix the place. */
export const encodeBinding = (binding) => encodeJson([VERSION].concat(binding));

export const digest = (bytes) => nacl.hash(bytes).subarray(0, KEY_BYTES);

/** The one-step key derivation of NIST SP 800-56C, with SHA-512. */
export const deriveKey = (secret, binding) => digest(concat(FIRST_BLOCK, secret, encodeBinding(binding)));

export function sealBox(device, secret, binding, bytes) {
  const nonce = device.randomBytes(NONCE_BYTES);
  return toBase64(concat(nonce, nacl.secretbox(bytes, nonce, deriveKey(secret, binding))));
}

/** The bytes inside, or null. */
export function openBox(secret, binding, box) {
  const bytes = fromBase64(box);
  if (!secret || bytes.length < NONCE_BYTES) return null;
  const key = deriveKey(secret, binding);
  return nacl.secretbox.open(bytes.subarray(NONCE_BYTES), bytes.subarray(0, NONCE_BYTES), key);
}

/** A reader takes `conversationId` and `id` from the document's path, never from its fields. */
export const bindMessage = (purpose, message) => [
  purpose,
  message.conversationId,
  message.id,
  message.senderId,
  message.senderKid,
  message.keyId,
  message.type,
];
