// A feature phone's writes to chat. The Admin SDK passes the security rules by, so these hold to
// chat.rules themselves. test/rules/chatDoors.test.js runs the same cases against both.
import { kidOf } from '@haatbaat/domain/chat/device.js';
import {
  directKeyId,
  grantId,
  groupKeyId,
  isDirect,
  parseGroupKeyId,
  peerOf,
} from '@haatbaat/domain/chat/ids.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { FieldValue } from 'firebase-admin/firestore';
import { epochOf, headOf, membershipPath, requireInChat, requireMember } from '../chat/documents.js';
import { sidePath, statusOf } from '../friends/sides.js';
import { createdFirst, retryOnConflict, setIfUnchanged } from '../store/conflicts.js';

const STALE = 'lite/stale-keys';

function refuseUnless(isAllowed, code = 'access/denied') {
  if (!isAllowed) throw new AppError(code);
}

const inChat = (db, conversationId, collection, id) =>
  headOf(db, conversationId).collection(collection).doc(id);

export async function publishKey({ db }, uid, { publicKey }) {
  const entry = db.doc(`profiles/${uid}/keys/${kidOf(publicKey)}`);
  refuseUnless((await entry.get()).get('slot') !== 'app');
  await db
    .batch()
    .update(db.doc(`profiles/${uid}`), { litePublicKey: publicKey })
    .set(entry, { publicKey, slot: 'lite', publishedAt: FieldValue.serverTimestamp() })
    .commit();
}

async function admitDirect(db, transaction, uid, { conversationId, message }) {
  const peerId = peerOf(conversationId, uid);
  const paths = [sidePath(uid, peerId), `profiles/${uid}`, `profiles/${peerId}`];
  const [side, own, peer] = await transaction.getAll(...paths.map((path) => db.doc(path)));
  refuseUnless(statusOf(side) === 'accepted', 'chat/not-friends');
  refuseUnless(message.keyId === directKeyId(own.data(), peer.data()), STALE);
}

/** A message under a new key brings the key's `record` and first `grant`, which are stored with it. */
async function admitToGroup(db, transaction, uid, { conversationId, message, newKey }) {
  const { keyId, senderKid } = message;
  const [membership, state, key] = await transaction.getAll(
    db.doc(membershipPath(conversationId, uid)),
    epochOf(db, conversationId),
    inChat(db, conversationId, 'groupKeys', keyId),
  );
  const epoch = state.get('epoch');
  refuseUnless(membership.exists, 'chat/not-member');
  refuseUnless(parseGroupKeyId(keyId).epoch === epoch && key.exists === !newKey, STALE);
  if (!newKey) return;

  const { record, grant } = newKey;
  refuseUnless(keyId === groupKeyId(epoch, { uid, kid: senderKid }) && record.epoch === epoch);
  refuseUnless(grant.keyId === keyId && grant.granterId === uid);
  transaction.create(key.ref, record);
  transaction.create(inChat(db, conversationId, 'grants', grantId(keyId, uid)), { ...grant, needId: keyId });
}

/** The id is the phone's, so a repeat after a lost reply succeeds and changes nothing. */
export async function storeMessage(context, uid, input) {
  const { db } = context;
  const { conversationId, id, message } = input;
  refuseUnless(message.senderId === uid);
  await db.runTransaction(async (transaction) => {
    const stored = await transaction.get(inChat(db, conversationId, 'messages', id));
    if (stored.exists) return refuseUnless(stored.get('senderId') === uid);
    await requireInChat(context, uid, conversationId);
    await (isDirect(conversationId) ? admitDirect : admitToGroup)(db, transaction, uid, input);
    transaction.create(stored.ref, { ...message, sentAt: FieldValue.serverTimestamp() });
  });
}

export async function answerNeed(context, uid, { conversationId, needId, grant }) {
  const { db } = context;
  await requireMember(context, conversationId, uid);
  const need = (await inChat(db, conversationId, 'keyNeeds', needId).get()).data();
  refuseUnless(grant.granterId === uid && need?.keyId === grant.keyId && !need.passedOver.includes(uid));
  await createdFirst(inChat(db, conversationId, 'grants', grantId(needId, uid)).create({ ...grant, needId }));
}

/** The cursor is shared with the member's smartphone, so it only ever moves forward. */
export async function markRead(context, uid, { conversationId, readAt }) {
  const { db } = context;
  await requireInChat(context, uid, conversationId);
  await retryOnConflict(async () => {
    const cursor = await inChat(db, conversationId, 'reads', uid).get();
    refuseUnless(readAt <= cursor.readTime.toMillis());
    const moved = (mark) => Math.max(cursor.get(mark) ?? 0, readAt);
    const marks = { uid, deliveredAt: moved('deliveredAt'), readAt: moved('readAt') };
    await setIfUnchanged(db.batch(), cursor, marks).commit();
  });
}
