// What other areas ask about friends and blocks. A block ends a friendship, so friends are never blocked.
import { FieldValue } from 'firebase-admin/firestore';
import { countOf, readAll } from '../store/pages.js';
import { labelsOf } from './labels.js';

export const sidePath = (userId, friendId) => `friendships/${userId}_${friendId}`;

export const statusOf = (side) => side.get('status') ?? null;

/** Adds one member's side to a batch or a transaction. A null `status` removes it. `card` is the friend's. */
export function writeSide({ db }, writer, userId, friendId, status, card) {
  const side = db.doc(sidePath(userId, friendId));
  if (!status) return writer.delete(side);
  const labels = card && labelsOf({ ...card, uid: friendId, status });
  return writer.set(side, { userId, friendId, status, ...labels, updatedAt: FieldValue.serverTimestamp() });
}

export const sidesOf = ({ db }, uid) => db.collection('friendships').where('userId', '==', uid);

export const countFriendRequests = (context, uid) =>
  countOf(sidesOf(context, uid).where('status', '==', 'received'));

const readStatus = async ({ db }, uid, otherId) => statusOf(await db.doc(sidePath(uid, otherId)).get());

export const areFriends = async (context, a, b) => (await readStatus(context, a, b)) === 'accepted';

export const hasBlocked = async (context, blockerId, otherId) =>
  (await readStatus(context, blockerId, otherId)) === 'blocked';

/** Those of `uids` who are friends of `uid`, in one round trip. */
export async function friendsAmong({ db }, uid, uids) {
  const sides = await readAll(
    db,
    [...new Set(uids)].map((other) => sidePath(uid, other)),
  );
  return sides.filter((side) => statusOf(side) === 'accepted').map((side) => side.get('friendId'));
}

/** The set of everyone whom `uid` has blocked or is blocked by. Neither sees what the other writes. */
export async function blockedEitherWay({ db }, uid) {
  const blocks = db.collection('friendships').where('status', '==', 'blocked');
  const [mine, theirs] = await Promise.all(
    ['userId', 'friendId'].map((field) => blocks.where(field, '==', uid).get()),
  );
  return new Set([
    ...mine.docs.map((side) => side.get('friendId')),
    ...theirs.docs.map((side) => side.get('userId')),
  ]);
}
