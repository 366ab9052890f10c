// Ids that both ends, and the security rules, can work out without asking.

export const directId = (uid, otherUid) => [uid, otherUid].sort().join('_');

/** A group's id holds no underscore. */
export const isDirect = (conversationId) => conversationId.includes('_');

export const directMembers = (conversationId) => conversationId.split('_');

export const peerOf = (conversationId, uid) => directMembers(conversationId).find((id) => id !== uid);

export const groupKeyId = (epoch, device) => `${epoch}_${device.uid}_${device.kid}`;

export function parseGroupKeyId(keyId) {
  const parts = keyId.split('_');
  return { epoch: Number(parts[0]), makerId: parts[1], makerKid: parts[2] };
}

/** A key's first grant answers no need, and takes the key's own id as its `needId`. */
export const grantId = (needId, granterId) => `${needId}_${granterId}`;

const mark = (publicKey) => (publicKey || '------').slice(0, 6);

/**
 * Names the devices that a direct message is sealed for. The rules refuse a message whose `keyId`
 * is out of date, so none is ever stored that a person's new phone could not open.
 */
export const directKeyId = (ownProfile, peerProfile) =>
  [ownProfile, peerProfile].map((profile) => mark(profile.publicKey) + mark(profile.litePublicKey)).join('');
