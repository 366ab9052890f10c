// Likes and comments.
import { AppError } from '@haatbaat/domain/errors.js';
import { withLike } from '@haatbaat/domain/feed/posts.js';
import { deleteDoc, doc, setDoc } from 'firebase/firestore/lite';
import { postDocument } from '../session/postDocument.js';
import { checkNotHeldUp } from '../session/refusals.js';
import { changeInLists, refreshLists, withNewest } from './openLists.js';
import { postPage } from './resources.js';

export const setLike = (session, postId, liked) =>
  session.queue.add({ id: `like/${postId}`, kind: 'like', payload: { postId, liked } });

export const addComment = (session, postId, text) =>
  session.queue.add({
    id: session.newId(),
    kind: 'comment',
    lane: `comments/${postId}`,
    payload: { postId, text },
  });

export async function deleteComment(session, postId, commentId) {
  await session.queue.discard(commentId);
  await session.queue.add({
    id: `deleteComment/${commentId}`,
    kind: 'deleteComment',
    lane: `comments/${postId}`,
    payload: { postId, commentId },
  });
}

async function sendLike(session, { postId, liked }) {
  const { uid: userId } = session;
  try {
    await session.firestore((db) => {
      const like = doc(db, `likes/${postId}_${userId}`);
      return liked ? setDoc(like, { postId, userId }) : deleteDoc(like);
    });
  } catch (error) {
    if (error.code !== 'access/denied') throw error;
    await checkNotHeldUp(session);
    // The post has gone, or is no longer for this member. No retry can help.
    await refreshLists(session);
    return;
  }
  const change = (post) => withLike(post, liked);
  await session.cache.update(postPage(postId).key, (page) => ({ ...page, post: change(page.post) }));
  await changeInLists(session, postId, change);
}

/** Applies `change` to the saved page of a post's comments, and moves the post's count to match. */
const changeComments = (session, postId, change) =>
  session.cache.update(postPage(postId).key, (before) => {
    const page = change(before);
    const comments = before.post.comments + page.items.length - before.items.length;
    return { ...page, post: { ...page.post, comments } };
  });

async function showCommentCount(session, postId) {
  const { comments } = (await session.cache.read(postPage(postId).key))?.value.post ?? {};
  if (comments >= 0) await changeInLists(session, postId, (post) => ({ ...post, comments }));
  else await refreshLists(session);
}

async function sendComment(session, { postId, text }, { id }) {
  // One wording for every refusal, so that a block is not given away.
  await postDocument(session, `comments/${id}`, { postId, text }).catch((error) => {
    throw error.code === 'access/denied' ? new AppError('feed/no-comments') : error;
  });
  await changeComments(session, postId, (page) =>
    withNewest(page, { id, authorId: session.uid, at: session.now(), text }),
  );
  await showCommentCount(session, postId);
}

async function sendCommentDeletion(session, { postId, commentId }) {
  await session.firestore((db) => deleteDoc(doc(db, `comments/${commentId}`)));
  await changeComments(session, postId, (page) => ({
    ...page,
    items: page.items.filter(({ id }) => id !== commentId),
  }));
  await showCommentCount(session, postId);
}

export const reactionSenders = { like: sendLike, comment: sendComment, deleteComment: sendCommentDeletion };
