// A group message is signed and then encrypted. Every member holds the key, so only the signature
// tells who wrote it.
import nacl from 'tweetnacl';
import { bindMessage, encodeBinding, openBox, sealBox } from './box.js';
import { concat, decodeJson, encodeJson, fromBase64 } from './bytes.js';
import { isContent } from './content.js';
import { kidOf } from './device.js';

const SIGNATURE_BYTES = nacl.sign.signatureLength;

/** `draft` is `{ conversationId, id, type, content }`. Gives the fields of the message's document. */
export async function sealGroup(device, draft, groupKey) {
  const fields = { senderId: device.uid, senderKid: device.kid, type: draft.type, keyId: groupKey.keyId };
  const binding = bindMessage('group-body', { ...draft, ...fields });
  const body = encodeJson(draft.content);
  const signed = concat(await device.sign(concat(encodeBinding(binding), body)), body);
  return { ...fields, cipherText: sealBox(device, fromBase64(groupKey.key), binding, signed) };
}

/** The content, or null. `senderKey` is the key named `senderKid` in the sender's own history. */
export async function openGroup(device, message, senderKey, key) {
  const binding = bindMessage('group-body', message);
  const signed = openBox(fromBase64(key), binding, message.cipherText);
  if (!signed || kidOf(senderKey) !== message.senderKid) return null;

  const signature = signed.subarray(0, SIGNATURE_BYTES);
  const body = signed.subarray(SIGNATURE_BYTES);
  if (!(await device.verify(concat(encodeBinding(binding), body), signature, senderKey))) return null;
  const content = decodeJson(body);
  return isContent(message.type, content) ? content : null;
}
