import { cutText } from '../text/length.js';

export const PAGE_SIZE = 20;

const EXCERPT_LENGTH = 200;
const EXCERPT_LINES = 8;

/** What a list shows of a text. Lines count too, or a post of line breaks would fill the screen. */
export const excerptOf = (text) => cutText(text.split('\n', EXCERPT_LINES).join('\n'), EXCERPT_LENGTH);

/** A post card once the member's like is as they want it. Applying it twice counts once. */
export function withLike(post, liked) {
  if (Boolean(post.liked) === liked) return post;
  return { ...post, liked, likes: Math.max(post.likes + (liked ? 1 : -1), 0) };
}

/** How a group stands among a post's `readers`, beside user ids. */
export const groupReader = (groupId) => `group:${groupId}`;

/** The `readers` that an author sets. The server adds the friends. */
export const firstReaders = (authorId, groupId) => (groupId ? [authorId, groupReader(groupId)] : [authorId]);
