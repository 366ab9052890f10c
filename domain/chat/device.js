// A device's two key pairs (X25519 then Ed25519), and the only code that touches their private halves.
import nacl from 'tweetnacl';
import { remember } from '../remember.js';
import { deriveKey, digest, KEY_BYTES } from './box.js';
import { concat, fromBase64, toBase64, toHex } from './bytes.js';

const KID_BYTES = 16;

export const publicKeysOf = (profile) => [profile.publicKey, profile.litePublicKey].filter(Boolean);

export const isPublicKey = (text) => fromBase64(text).length === 2 * KEY_BYTES;

export const kidOf = remember((publicKey) => toHex(digest(fromBase64(publicKey)).subarray(0, KID_BYTES)));

/** `{ publicKey, secretKey }` as text, ready to be kept. */
export function createKeyPair(getRandomValues) {
  const secret = getRandomValues(new Uint8Array(2 * KEY_BYTES));
  const agreeing = nacl.scalarMult.base(secret.subarray(0, KEY_BYTES));
  const signing = nacl.sign.keyPair.fromSeed(secret.subarray(KEY_BYTES)).publicKey;
  return { publicKey: toBase64(concat(agreeing, signing)), secretKey: toBase64(secret) };
}

/**
 * A public-key operation takes tens of milliseconds on a phone, so they run one at a time and
 * `pause()` is awaited after each, to let the screen draw.
 */
export function createDevice({ uid, keyPair, getRandomValues, pause }) {
  const secret = fromBase64(keyPair.secretKey);
  const signingKey = concat(secret.subarray(KEY_BYTES), fromBase64(keyPair.publicKey).subarray(KEY_BYTES));
  const agreements = new Map();
  let turn = Promise.resolve();

  function inTurn(operation) {
    const result = turn.then(operation);
    turn = result.then(
      () => pause(),
      () => pause(),
    );
    return turn.then(() => result);
  }

  function agreeWith(publicKey) {
    const theirs = fromBase64(publicKey).subarray(0, KEY_BYTES);
    const shared = nacl.scalarMult(secret.subarray(0, KEY_BYTES), theirs);
    // A low-order point gives all zeros, a secret that anybody knows.
    return shared.some((byte) => byte !== 0) ? shared : null;
  }

  return {
    uid,
    publicKey: keyPair.publicKey,
    kid: kidOf(keyPair.publicKey),
    randomBytes: (count) => getRandomValues(new Uint8Array(count)),

    /** A key that only this device can work out, and can always work out again. */
    derive: (binding) => deriveKey(secret, binding),

    /** The secret shared with another device, or null if its key is unusable. */
    async agree(publicKey) {
      if (!isPublicKey(publicKey)) return null;
      if (!agreements.has(publicKey)) {
        const agreement = inTurn(() => agreeWith(publicKey));
        agreements.set(publicKey, agreement);
      }
      return agreements.get(publicKey);
    },

    sign: (bytes) => inTurn(() => nacl.sign.detached(bytes, signingKey)),

    async verify(bytes, signature, publicKey) {
      if (!isPublicKey(publicKey) || signature.length !== nacl.sign.signatureLength) return false;
      const theirs = fromBase64(publicKey).subarray(KEY_BYTES);
      return inTurn(() => nacl.sign.detached.verify(bytes, signature, theirs));
    },
  };
}
