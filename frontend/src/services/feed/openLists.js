// One post can be in several lists at once: the feed, a group's, a member's. Each that is open
// hears of what the member has just sent, so none has to be fetched again to show it.
import { rememberWeakly } from '@haatbaat/domain/rememberWeakly.js';
import { postPage } from './resources.js';

const listsOf = rememberWeakly(() => new Set());

/** `getList()` gives a usePaged result with its `key` and `belongs(post)`. Gives the function that ends it. */
export function openList(session, getList) {
  listsOf(session).add(getList);
  return () => void listsOf(session).delete(getList);
}

const inEachList = (session, act) => Promise.all([...listsOf(session)].map((getList) => act(getList())));

export const refreshLists = (session) => inEachList(session, (list) => list.refresh());

/** Puts `item` at the head of a saved page, once. */
export const withNewest = (page, item) => ({
  ...page,
  items: [item, ...page.items.filter(({ id }) => id !== item.id)],
});

export const addToLists = (session, post) =>
  inEachList(
    session,
    ({ key, belongs }) => belongs(post) && session.cache.update(key, (page) => withNewest(page, post)),
  );

// A list that would stay the same is left alone, so that it keeps the tag that spares its next download.
const changeLists = (session, change) =>
  inEachList(
    session,
    ({ items, changeItems }) =>
      JSON.stringify(change(items)) !== JSON.stringify(items) && changeItems(change),
  );

export const changeInLists = (session, postId, change) =>
  changeLists(session, (posts) => posts.map((post) => (post.id === postId ? change(post) : post)));

export const dropFromLists = (session, isDropped) =>
  changeLists(session, (posts) => posts.filter((post) => !isDropped(post)));

/** Saves a post's card from a list as its own page, so that this opens at once, and offline. */
export async function savePreview(session, postId) {
  const { key } = postPage(postId);
  if (await session.cache.read(key)) return;
  await inEachList(session, ({ items, members }) => {
    const post = items.find(({ id }) => id === postId);
    if (!post) return null;
    const authors = [post, post.original]
      .filter(Boolean)
      .map(({ authorId }) => [authorId, members[authorId]]);
    return session.cache.write(key, {
      post,
      members: Object.fromEntries(authors),
      items: [],
      isPreview: true,
    });
  });
}
