// What the member sees is the server's answer with their own unsent writes laid over it.
import { withLike } from '@haatbaat/domain/feed/posts.js';
import { ownCard } from './posts.js';

export const FEED_KINDS = ['post', 'deletePost', 'like', 'comment', 'deleteComment'];

const isPending = ({ state }) => state === 'pending';

/** A post with what waits in the queue for it, or null once it is being deleted. With nothing waiting it is the same object. */
export function withUnsent(post, queued) {
  const waiting = queued.filter(({ payload }) => payload.postId === post.id);
  if (waiting.length === 0) return post;
  const [deletion, like] = ['deletePost', 'like'].map((kind) => waiting.find((item) => item.kind === kind));
  if (deletion && isPending(deletion)) return null;
  return {
    ...(like && isPending(like) ? withLike(post, like.payload.liked) : post),
    failedWrite: [deletion, like].find((item) => item && !isPending(item)),
  };
}

/** `unsent` cards, newest first, ahead of `stored` ones. A card in both is one whose reply was lost. */
function ahead(unsent, stored) {
  const storedIds = new Set(stored.map(({ id }) => id));
  return [...unsent.filter(({ id }) => !storedIds.has(id)).reverse(), ...stored];
}

export function postsWithUnsent(uid, posts, queued, belongs) {
  const unsent = queued
    .filter(({ kind }) => kind === 'post')
    .map((item) => ({ ...ownCard(uid, item.id, item.createdAt, item.payload), unsent: item }));
  return ahead(unsent.filter(belongs), posts)
    .map((post) => withUnsent(post, queued))
    .filter(Boolean);
}

export function commentsWithUnsent(uid, postId, comments, queued) {
  const unsent = queued
    .filter(({ kind, payload }) => kind === 'comment' && payload.postId === postId)
    .map((item) => ({
      id: item.id,
      authorId: uid,
      at: item.createdAt,
      text: item.payload.text,
      unsent: item,
    }));
  return ahead(unsent, comments).flatMap((comment) => {
    const deletion = queued.find(({ payload }) => payload.commentId === comment.id);
    if (!deletion) return [comment];
    return isPending(deletion) ? [] : [{ ...comment, failedWrite: deletion }];
  });
}
