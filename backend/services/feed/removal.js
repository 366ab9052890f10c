import { AppError } from '@haatbaat/domain/errors.js';
import { deleteAll } from '../store/pages.js';
import { isStanding } from './audience.js';

const filesOf = ({ photos, video }) =>
  [...photos, video].flatMap((file) => [file?.url, file?.thumbUrl]).filter(Boolean);

/**
 * Leaves an empty marker, so that nobody can put another post under the id that links and reposts
 * name. What hangs on the post is cleared afterwards, by clearDeletedPost.
 */
export async function deletePost({ db }, uid, { postId }) {
  const post = await db.doc(`posts/${postId}`).get();
  if (!isStanding(post)) return;
  if (post.get('authorId') !== uid) throw new AppError('access/denied');
  await db
    .batch()
    .set(post.ref, { deleted: true })
    .set(db.doc(`postRemovals/${postId}`), { userId: uid, urls: filesOf(post.data()) })
    .commit();
}

export async function clearDeletedPost({ db, mediaStore }, postId, { userId, urls }) {
  await Promise.all([
    ...['comments', 'likes'].map((name) => deleteAll(db.collection(name).where('postId', '==', postId))),
    ...urls.map((url) => mediaStore?.remove(url, { userId })),
  ]);
  await db.doc(`postRemovals/${postId}`).delete();
}
