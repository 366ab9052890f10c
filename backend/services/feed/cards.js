// Posts as a phone gets them: the start of the text, thumbnails only, and no field that is empty.
import { excerptOf } from '@haatbaat/domain/feed/posts.js';
import { readGroupCards } from '../forums/groups.js';
import { readMemberCards } from '../profile/members.js';
import { readAll } from '../store/pages.js';
import { isShownTo, isStanding, readableAmong } from './audience.js';

/** Every field but `readers`, which grows with the author's friends. */
export const CARD_FIELDS = [
  'authorId',
  'createdAt',
  'groupId',
  'text',
  'photos',
  'video',
  'repostOf',
  'likeCount',
  'commentCount',
  'hidden',
];

function groupOf(post, groups) {
  const { id, name, cropId, topic } = groups[post.get('groupId')] ?? {};
  return id && { group: { id, name, cropId, topic } };
}

function contentOf(post, groups) {
  const { authorId, createdAt, text, photos, video } = post.data();
  const excerpt = excerptOf(text);
  return {
    id: post.id,
    authorId,
    at: createdAt.toMillis(),
    text: excerpt,
    ...(excerpt !== text && { more: true }),
    ...(photos.length > 0 && { thumbs: photos.map(({ thumbUrl }) => thumbUrl) }),
    ...(video && { video }),
    ...groupOf(post, groups),
  };
}

/** All that is told of a post that the viewer may not read: the group to join, if that would open it. */
export function closedCard(viewer, post, groups) {
  return {
    id: post.id,
    closed: true,
    ...(isStanding(post) && isShownTo(viewer, post) && groupOf(post, groups)),
  };
}

async function likedAmong({ db }, uid, posts) {
  if (posts.length === 0) return [];
  const postIds = posts.map(({ id }) => id);
  const likes = await db.collection('likes').where('userId', '==', uid).where('postId', 'in', postIds).get();
  return likes.docs.map((like) => like.get('postId'));
}

/** For each repost, by its id, the `original` and whether it is `open` to the viewer. */
async function originalsOf(context, viewer, posts) {
  const reposts = posts.filter((post) => post.get('repostOf'));
  const originals = await readAll(
    context.db,
    reposts.map((post) => `posts/${post.get('repostOf')}`),
  );
  const readable = await readableAmong(context, viewer, originals);
  return new Map(
    reposts.map((repost, index) => {
      const original = originals[index];
      // A repost widens a post's audience only when its own author makes it.
      const byItsAuthor =
        Boolean(repost.get('authorId')) && repost.get('authorId') === original.get('authorId');
      const open =
        readable.includes(original) || (byItsAuthor && isStanding(original) && !original.get('hidden'));
      return [repost.id, { original, open }];
    }),
  );
}

/** `{ items, members }` for posts that the viewer may read. */
export async function cardsOf(context, viewer, posts) {
  const [likedIds, originals] = await Promise.all([
    likedAmong(context, viewer.uid, posts),
    originalsOf(context, viewer, posts),
  ]);
  const quoted = [...originals.values()];
  const each = (field, more) =>
    [...posts, ...more.map(({ original }) => original)].map((post) => post.get(field));
  const [members, groups] = await Promise.all([
    readMemberCards(
      context,
      each(
        'authorId',
        quoted.filter(({ open }) => open),
      ),
    ),
    readGroupCards(context, each('groupId', quoted), viewer.language),
  ]);

  const items = posts.map((post) => {
    const liked = likedIds.includes(post.id);
    const { original, open } = originals.get(post.id) ?? {};
    return {
      ...contentOf(post, groups),
      // The counts follow a moment after the like or the comment, and not always in order.
      likes: Math.max(post.get('likeCount') ?? 0, Number(liked)),
      comments: Math.max(post.get('commentCount') ?? 0, 0),
      ...(liked && { liked }),
      ...(post.get('hidden') && { hidden: true }),
      ...(original && {
        original: open ? contentOf(original, groups) : closedCard(viewer, original, groups),
      }),
    };
  });
  return { items, members };
}
