// Making a group key, and passing it on. A group key is `{ conversationId, keyId, key }`.
import { deriveKey, encodeBinding, openBox, sealBox } from './box.js';
import { decodeJson, encodeJson, fromBase64, toBase64 } from './bytes.js';
import { kidOf } from './device.js';
import { groupKeyId, parseGroupKeyId } from './ids.js';

const bind = (purpose, place) => [purpose, place.conversationId, place.keyId];
const bindWrap = (place, granterKid, kid) => bind('grant', place).concat(granterKid, kid);
const signedPart = (place, record) =>
  encodeBinding(bind('group-key-record', place).concat(record.commitment, record.earlier));

export const commitmentOf = (groupKey) =>
  toBase64(deriveKey(fromBase64(groupKey.key), bind('commitment', groupKey)));

/** Derived and not drawn, so that its maker still has it after a crash or a sign-out. */
export const ownGroupKey = (device, place) => toBase64(device.derive(bind('group-key', place)));

/** This device's key for an epoch, and the signed record of it. `earlierKeys` maps key ids to keys. */
export async function makeGroupKey(device, conversationId, epoch, earlierKeys) {
  const place = { conversationId, keyId: groupKeyId(epoch, device) };
  const groupKey = { ...place, key: ownGroupKey(device, place) };
  const record = {
    epoch,
    commitment: commitmentOf(groupKey),
    earlier: sealBox(device, fromBase64(groupKey.key), bind('earlier-keys', place), encodeJson(earlierKeys)),
  };
  const signature = toBase64(await device.sign(signedPart(place, record)));
  return { groupKey, record: { ...record, signature } };
}

export async function isSignedByMaker(device, place, record, makerKey) {
  if (kidOf(makerKey) !== parseGroupKeyId(place.keyId).makerKid) return false;
  return device.verify(signedPart(place, record), fromBase64(record.signature), makerKey);
}

/** Only its maker vouches for these, so each must still be checked against its own commitment. */
export function openEarlierKeys(groupKey, record) {
  const bytes = openBox(fromBase64(groupKey.key), bind('earlier-keys', groupKey), record.earlier);
  return (bytes && decodeJson(bytes)) || {};
}

/** The fields of a grant that wraps the key for each of `publicKeys`. */
export async function grantGroupKey(device, groupKey, publicKeys) {
  const wraps = await Promise.all(
    publicKeys.map(async (publicKey) => {
      const secret = await device.agree(publicKey);
      const binding = bindWrap(groupKey, device.kid, kidOf(publicKey));
      return secret ? sealBox(device, secret, binding, fromBase64(groupKey.key)) : '';
    }),
  );
  const to = publicKeys.map(kidOf);
  return { keyId: groupKey.keyId, granterId: device.uid, granterKey: device.publicKey, to, wraps };
}

/** What a grant holds for this device, or null. It counts only if it matches the commitment. */
export async function unwrapGrant(device, place, grant) {
  const secret = await device.agree(grant.granterKey);
  const binding = bindWrap(place, kidOf(grant.granterKey), device.kid);
  const key = openBox(secret, binding, grant.wraps[grant.to.indexOf(device.kid)]);
  return key && toBase64(key);
}
