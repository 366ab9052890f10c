import { AppError } from '@haatbaat/domain/errors.js';
import { PAGE_SIZE } from '@haatbaat/domain/feed/posts.js';
import { readGroupCards } from '../forums/groups.js';
import { readMemberCards } from '../profile/members.js';
import { newestFirst } from '../store/newestFirst.js';
import { isShownTo, readableAmong, readViewer } from './audience.js';
import { cardsOf, closedCard } from './cards.js';

async function openPost(context, uid, { postId, language }) {
  const [viewer, post] = await Promise.all([
    readViewer(context, uid, language),
    context.db.doc(`posts/${postId}`).get(),
  ]);
  return { viewer, post, readable: (await readableAmong(context, viewer, [post])).length > 0 };
}

const restOf = (post) => ({ text: post.get('text'), photoUrls: post.get('photos').map(({ url }) => url) });

function commentCard(comment) {
  const { authorId, createdAt, text, hidden } = comment.data();
  return { id: comment.id, authorId, at: createdAt.toMillis(), text, ...(hidden && { hidden }) };
}

/** What a list leaves out of a post: its whole text and its full photos. */
export async function readRestOfPost(context, uid, input) {
  const { post, readable } = await openPost(context, uid, input);
  if (!readable) throw new AppError('item/gone');
  return restOf(post);
}

/** A page of a post's comments as `items`, newest first. The first page has the whole `post` too. */
export async function readPost(context, uid, { after, ...input }) {
  const { viewer, post, readable } = await openPost(context, uid, input);
  if (!readable) {
    const groups = await readGroupCards(context, [post.get('groupId')], viewer.language);
    return { post: closedCard(viewer, post, groups), items: [], members: {}, next: null };
  }

  const [cards, { documents, next }] = await Promise.all([
    cardsOf(context, viewer, after ? [] : [post]),
    newestFirst([context.db.collection('comments').where('postId', '==', post.id)], {
      size: PAGE_SIZE,
      after,
      keep: (comment) => isShownTo(viewer, comment),
    }),
  ]);
  const items = documents.map(commentCard);
  const commenters = await readMemberCards(
    context,
    items.map(({ authorId }) => authorId),
  );
  const page = { items, members: { ...cards.members, ...commenters }, next };
  if (after) return page;
  return {
    ...page,
    post: { ...cards.items[0], ...restOf(post), more: false, ...(!next && { comments: items.length }) },
  };
}
