import { AppError } from '@haatbaat/domain/errors.js';
import { FieldValue } from 'firebase-admin/firestore';
import { retryOnConflict, setIfUnchanged } from '../store/conflicts.js';

const targetOf = (db, { targetType, targetId }) => db.doc(`${targetType}s/${targetId}`);

// An id holds no colon, so no choice of ids makes two votes share a document.
const voteOf = (db, { userId, targetType, targetId }) => db.doc(`votes/${userId}:${targetType}:${targetId}`);

/** Only the voter's own document is guarded, and the score is an increment, so voters never wait for each other. */
export function storeVote({ db }, vote) {
  return retryOnConflict(async () => {
    const stored = await voteOf(db, vote).get();
    const change = vote.value - (stored.get('value') ?? 0);
    if (change === 0) return;
    const batch = db.batch().update(targetOf(db, vote), { score: FieldValue.increment(change) });
    if (vote.value === 0) batch.delete(stored.ref, { lastUpdateTime: stored.updateTime });
    else setIfUnchanged(batch, stored, vote);
    await batch.commit();
  });
}

/** A vote that landed while its answer was being deleted has no score left to change. */
export async function withdrawVote(context, vote) {
  const target = await targetOf(context.db, vote).get();
  await (target.exists ? storeVote(context, { ...vote, value: 0 }) : voteOf(context.db, vote).delete());
}

/** Takes a `voteSchema`. */
export async function castVote(context, uid, vote) {
  const { db } = context;
  const [target] = await db.getAll(targetOf(db, vote), {
    fieldMask: ['authorId', 'questionId', 'hidden', 'deleted', 'isFollowUp'],
  });
  const { authorId, questionId = target.id, hidden, deleted, isFollowUp } = target.data() ?? {};
  if (!target.exists || hidden || deleted || isFollowUp) throw new AppError('item/gone');
  if (authorId === uid) throw new AppError('forums/own-vote');
  await storeVote(context, { ...vote, userId: uid, questionId });
}

/** The member's votes on a question and its answers, as `voteOn(targetType, targetId)`. */
export async function readOwnVotes({ db }, uid, questionId) {
  const { docs } = await db
    .collection('votes')
    .where('questionId', '==', questionId)
    .where('userId', '==', uid)
    .get();
  const votes = docs.map((vote) => vote.data());
  return (type, id) =>
    votes.find(({ targetType, targetId }) => targetType === type && targetId === id)?.value;
}
