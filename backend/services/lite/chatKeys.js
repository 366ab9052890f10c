// What a feature phone's keyring reads.
import { FieldPath } from 'firebase-admin/firestore';
import { headOf, requireMember } from '../chat/documents.js';

const NEEDS_LOOKED_AT = 5;

async function collectionOf(context, uid, conversationId, name) {
  await requireMember(context, conversationId, uid);
  return headOf(context.db, conversationId).collection(name);
}

export const readPublicKey = async ({ db }, _, { uid, kid }) =>
  (await db.doc(`profiles/${uid}/keys/${kid}`).get()).get('publicKey');

export async function readGroupKey(context, uid, { conversationId, keyId }) {
  const keys = await collectionOf(context, uid, conversationId, 'groupKeys');
  return (await keys.doc(keyId).get()).data();
}

/** Each grant is cut down to this device's wrap, out of as many as fifty. */
export async function readGrants(context, uid, { conversationId, keyId, kid }) {
  const grants = await collectionOf(context, uid, conversationId, 'grants');
  const { docs } = await grants.where('to', 'array-contains', kid).where('keyId', '==', keyId).get();
  return docs.map((grant) => {
    const { granterKey, to, wraps } = grant.data();
    return { granterKey, to: [kid], wraps: [wraps[to.indexOf(kid)]] };
  });
}

/** The first need past the id `after` that this member can answer with one of `keyIds`. */
export async function readNextNeed(context, uid, { conversationId, keyIds, after }) {
  const needs = await collectionOf(context, uid, conversationId, 'keyNeeds');
  const inOrder = needs.where('keyId', 'in', keyIds).orderBy(FieldPath.documentId()).limit(NEEDS_LOOKED_AT);
  const { docs } = await (after ? inOrder.startAfter(after) : inOrder).get();
  const need = docs.find((one) => !one.get('passedOver').includes(uid));
  return need && { id: need.id, keyId: need.get('keyId'), devices: need.get('devices') };
}
