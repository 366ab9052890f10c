import { readGroupIds } from '../forums/memberships.js';
import { blockedEitherWay, friendsAmong } from '../friends/sides.js';

/** What decides which posts a member sees, and in which language their groups are named. */
export async function readViewer(context, uid, language) {
  const [groupIds, blocked] = await Promise.all([readGroupIds(context, uid), blockedEitherWay(context, uid)]);
  return { uid, language, groupIds, blocked };
}

/** A block or a moderator keeps a post or a comment from everybody but its author. */
export const isShownTo = (viewer, writing) =>
  writing.get('authorId') === viewer.uid ||
  !(writing.get('hidden') || viewer.blocked.has(writing.get('authorId')));

export const isStanding = (post) => post.exists && !post.get('deleted');

function mayRead(viewer, friendIds, post) {
  const { authorId, groupId, readers } = post.data();
  if (authorId === viewer.uid) return true;
  if (groupId) return viewer.groupIds.includes(groupId);
  // An author who has left has no friends, so the post stays with those whom it had reached.
  return authorId ? friendIds.includes(authorId) : readers.includes(viewer.uid);
}

/** Those of `posts`, which were fetched by id, that the viewer may read. */
export async function readableAmong(context, viewer, posts) {
  const shown = posts.filter((post) => isStanding(post) && isShownTo(viewer, post));
  const authorIds = shown
    .filter((post) => !post.get('groupId'))
    .map((post) => post.get('authorId'))
    .filter((authorId) => authorId && authorId !== viewer.uid);
  const friendIds = await friendsAmong(context, viewer.uid, authorIds);
  return shown.filter((post) => mayRead(viewer, friendIds, post));
}
