// Each page is `{ items, members, next }`, newest first.
import { groupReader, PAGE_SIZE } from '@haatbaat/domain/feed/posts.js';
import { areFriends, countFriendRequests } from '../friends/sides.js';
import { newestFirst } from '../store/newestFirst.js';
import { queriesFor } from '../store/pages.js';
import { isShownTo, readViewer } from './audience.js';
import { CARD_FIELDS, cardsOf } from './cards.js';
import { postsBy, postsForFriendsOf } from './readers.js';

function postsReaching({ db }, readers) {
  return queriesFor(db.collection('posts'), 'readers', 'array-contains-any', readers);
}

async function pageOf(context, viewer, queries, after) {
  const { documents, next } = await newestFirst(
    queries.map((query) => query.select(...CARD_FIELDS)),
    { size: PAGE_SIZE, after, keep: (post) => isShownTo(viewer, post) },
  );
  return { ...(await cardsOf(context, viewer, documents)), next };
}

/** The first page also has the number of friend `requests` that wait, which saves the tab a second call. */
export async function readFeed(context, uid, { language, after }) {
  const [viewer, requests] = await Promise.all([
    readViewer(context, uid, language),
    after ? undefined : countFriendRequests(context, uid),
  ]);
  const queries = postsReaching(context, [uid, ...viewer.groupIds.map(groupReader)]);
  return { ...(await pageOf(context, viewer, queries, after)), requests };
}

export async function readGroupPosts(context, uid, { groupId, language, after }) {
  const viewer = await readViewer(context, uid, language);
  const readers = viewer.groupIds.includes(groupId) ? [groupReader(groupId)] : [];
  return pageOf(context, viewer, postsReaching(context, readers), after);
}

/** All of one's own posts, or what a friend wrote for friends. */
export async function readMemberPosts(context, uid, { authorId, language, after }) {
  const [viewer, isFriend] = await Promise.all([
    readViewer(context, uid, language),
    areFriends(context, uid, authorId),
  ]);
  if (authorId === uid) return pageOf(context, viewer, [postsBy(context, uid)], after);
  return pageOf(context, viewer, isFriend ? [postsForFriendsOf(context, authorId)] : [], after);
}
