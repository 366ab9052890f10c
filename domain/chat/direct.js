// A direct message: the body is encrypted once, and its key and digest are sealed for each device.
// The digest stops one reader from swapping the body under another reader's box.
import nacl from 'tweetnacl';
import { bindMessage, digest, KEY_BYTES, openBox, sealBox } from './box.js';
import { concat, decodeJson, encodeJson, fromBase64 } from './bytes.js';
import { isContent } from './content.js';
import { kidOf, publicKeysOf } from './device.js';
import { directKeyId } from './ids.js';

const bindBody = (message) => bindMessage('direct-body', message);
const bindWrap = (message, kid) => bindMessage('direct-key', message).concat(kid);

function wrapFor(device, message) {
  const part = message.cipherText.split('.').find((text) => text.startsWith(`${device.kid}:`));
  return part && part.slice(device.kid.length + 1);
}

/**
 * `draft` is `{ conversationId, id, type, content }`, and each profile `{ publicKey?, litePublicKey? }`.
 * Gives the fields of the message's document.
 */
export async function sealDirect(device, draft, ownProfile, peerProfile) {
  const fields = {
    senderId: device.uid,
    senderKid: device.kid,
    type: draft.type,
    keyId: directKeyId(ownProfile, peerProfile),
  };
  const message = { ...draft, ...fields };
  const key = device.randomBytes(KEY_BYTES);
  const body = sealBox(device, key, bindBody(message), encodeJson(draft.content));
  const keyAndDigest = concat(key, digest(fromBase64(body)));

  const readers = publicKeysOf(ownProfile).concat(publicKeysOf(peerProfile));
  const wraps = await Promise.all(
    readers.map(async (publicKey) => {
      const secret = await device.agree(publicKey);
      const kid = kidOf(publicKey);
      return secret && `${kid}:${sealBox(device, secret, bindWrap(message, kid), keyAndDigest)}`;
    }),
  );
  return { ...fields, cipherText: [body].concat(wraps.filter(Boolean)).join('.') };
}

/** The other devices' wraps are most of a short direct message, so a reply leaves them out. */
export const withWrapFor = (kid, cipherText) =>
  cipherText &&
  cipherText
    .split('.')
    .filter((part, index) => index === 0 || part.startsWith(kid))
    .join('.');

/** False for a message from before this device's key was published. */
export const isSealedFor = (device, message) => Boolean(wrapFor(device, message));

/** The content, or null. `senderKey` is the key named `senderKid` in the sender's own history. */
export async function openDirect(device, message, senderKey) {
  if (kidOf(senderKey) !== message.senderKid) return null;
  const secret = await device.agree(senderKey);
  const keyAndDigest = openBox(secret, bindWrap(message, device.kid), wrapFor(device, message));
  const body = message.cipherText.split('.')[0];
  if (!keyAndDigest || !nacl.verify(keyAndDigest.subarray(KEY_BYTES), digest(fromBase64(body)))) return null;

  const bytes = openBox(keyAndDigest.subarray(0, KEY_BYTES), bindBody(message), body);
  const content = bytes && decodeJson(bytes);
  return isContent(message.type, content) ? content : null;
}
