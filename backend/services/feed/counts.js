import { FieldValue } from 'firebase-admin/firestore';
import { notifyMember } from '../notices/notify.js';
import { commitOnce } from '../store/commitOnce.js';
import { unlessGone } from '../store/conflicts.js';
import { isStanding } from './audience.js';

/** Moves one of a post's counts, once for each event. Gives the post, or null if it has gone. */
async function count(context, eventId, postId, field, step) {
  const [post] = await context.db.getAll(context.db.doc(`posts/${postId}`), {
    fieldMask: ['authorId', 'deleted'],
  });
  if (!isStanding(post)) return null;
  const batch = context.db.batch().update(post.ref, { [field]: FieldValue.increment(step) });
  return (await unlessGone(commitOnce(context, eventId, batch))) ? post : null;
}

export async function countLike(context, { id, before, after }) {
  const step = Boolean(after) - Boolean(before);
  if (step !== 0) await count(context, id, (after ?? before).postId, 'likeCount', step);
}

const isCounted = (comment) => Boolean(comment) && !comment.hidden;

/** Also tells the post's author of a new comment. */
export async function countComment(context, { id, params, before, after }) {
  const step = isCounted(after) - isCounted(before);
  if (step === 0) return;
  const { postId, authorId } = after ?? before;
  const postAuthorId = (await count(context, id, postId, 'commentCount', step))?.get('authorId');
  if (before || !postAuthorId || postAuthorId === authorId) return;
  await notifyMember(context, postAuthorId, {
    id: `comment-${params.commentId}`,
    kind: 'friends',
    from: authorId,
    text: 'feed.commentNotice',
    link: `/post/${postId}`,
  });
}
