// A post for friends lists them in `readers`. Posting is then one write however many friends there
// are, a feed page is one query, and there is no copy to chase.
import { FieldValue } from 'firebase-admin/firestore';
import { sidePath, sidesOf, statusOf } from '../friends/sides.js';
import { writeEach } from '../store/pages.js';
import { isStanding } from './audience.js';

const RECENT_POSTS = 20;

export const postsBy = ({ db }, authorId) => db.collection('posts').where('authorId', '==', authorId);

export const postsForFriendsOf = (context, authorId) =>
  postsBy(context, authorId).where('groupId', '==', null);

/** In a transaction, so that a friend who is removed meanwhile is not left among the readers. */
export function deliverToFriends(context, postId) {
  return context.db.runTransaction(async (transaction) => {
    const post = await transaction.get(context.db.doc(`posts/${postId}`));
    if (!isStanding(post) || post.get('groupId')) return;
    const friends = sidesOf(context, post.get('authorId')).where('status', '==', 'accepted');
    const friendIds = (await transaction.get(friends.select('friendId'))).docs.map((side) =>
      side.get('friendId'),
    );
    if (friendIds.length > 0) transaction.update(post.ref, { readers: FieldValue.arrayUnion(...friendIds) });
  });
}

/** Gives a friend the author's recent posts, or takes all of them from somebody who is no longer one. */
export async function alignReader(context, authorId, readerId) {
  const isFriend = await context.db.runTransaction(async (transaction) => {
    const side = await transaction.get(context.db.doc(sidePath(authorId, readerId)));
    if (statusOf(side) !== 'accepted') return false;
    const recent = postsForFriendsOf(context, authorId).orderBy('createdAt', 'desc').limit(RECENT_POSTS);
    for (const { ref } of (await transaction.get(recent.select())).docs) {
      transaction.update(ref, { readers: FieldValue.arrayUnion(readerId) });
    }
    return true;
  });
  if (isFriend) return;
  await writeEach(
    postsBy(context, authorId).where('readers', 'array-contains', readerId).select(),
    (batch, { ref }) => batch.update(ref, { readers: FieldValue.arrayRemove(readerId) }),
  );
}
