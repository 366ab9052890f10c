import { setMembership } from '@haatbaat/backend/services/forums/memberships.js';
import triggers from '@haatbaat/backend/triggers/feed.js';
import { MAX_JOINED_GROUPS } from '@haatbaat/domain/forums/groups.js';
import { expect, test } from 'vitest';
import { storeSides } from '../../dev/seed/friends.js';
import { testBackend } from '../support/backend.js';
import { addMembers, makeFriends, storeBlock } from '../support/friends.js';
import { addComment, addGroupOf, addPost } from '../support/posts.js';

const { context, call, sent } = testBackend();
const PHOTO = { url: 'https://files.example/full.jpg', thumbUrl: 'https://files.example/small.jpg' };

const idsIn = ({ items }) => items.map(({ id }) => id);
const feedOf = async (uid) => idsIn(await call(uid, 'feed.page'));
const many = (length, make) => Promise.all(Array.from({ length }, (_, index) => make(index)));
const stored = async (path) => (await context.db.doc(path).get()).data();

test('a post reaches friends or one group, and nobody else by any route', async () => {
  const [author, friend, groupMate, stranger] = await addMembers(context, 4);
  await makeFriends(context, author, friend);
  const groupId = await addGroupOf(context, [author, groupMate]);
  const forFriends = await addPost(context, author);
  const forGroup = await addPost(context, author, { groupId });

  expect(await feedOf(author)).toEqual([forGroup, forFriends]);
  expect(await feedOf(friend)).toEqual([forFriends]);
  expect(await feedOf(groupMate)).toEqual([forGroup]);
  expect(idsIn(await call(author, 'feed.ofMember', { authorId: author }))).toEqual([forGroup, forFriends]);
  expect(idsIn(await call(friend, 'feed.ofMember', { authorId: author }))).toEqual([forFriends]);
  expect(idsIn(await call(groupMate, 'feed.ofGroup', { groupId }))).toEqual([forGroup]);

  expect(await feedOf(stranger)).toEqual([]);
  expect(idsIn(await call(stranger, 'feed.ofMember', { authorId: author }))).toEqual([]);
  expect(idsIn(await call(stranger, 'feed.ofGroup', { groupId }))).toEqual([]);
  expect((await call(groupMate, 'feed.post', { postId: forFriends })).post).toEqual({
    id: forFriends,
    closed: true,
  });
  expect((await call(friend, 'feed.post', { postId: forGroup })).post).toEqual({
    id: forGroup,
    closed: true,
    group: { id: groupId, name: 'Water savers', topic: 'water' },
  });
  await expect(call(stranger, 'feed.rest', { postId: forFriends })).rejects.toThrow('item/gone');
});

test("a new friend's or group's posts are there at once, and go when the tie ends", async () => {
  const [reader, author] = await addMembers(context, 2);
  const groupId = await addGroupOf(context, [author]);
  const forFriends = await addPost(context, author);
  const forGroup = await addPost(context, author, { groupId });

  await call(reader, 'friends.request', { uid: author });
  expect(await feedOf(reader)).toEqual([]);
  await call(author, 'friends.accept', { uid: reader });
  await setMembership(context, reader, { groupId, joined: true });
  expect(await feedOf(reader)).toEqual([forGroup, forFriends]);

  await call(author, 'friends.remove', { uid: reader });
  await setMembership(context, reader, { groupId, joined: false });
  expect(await feedOf(reader)).toEqual([]);
});

test('the trigger finishes a removal that its route did not', async () => {
  const [reader, author] = await addMembers(context, 2);
  await makeFriends(context, author, reader);
  await addPost(context, author);
  const before = await stored(`friendships/${author}_${reader}`);
  await storeSides(context, author, [reader], [null, null]);
  await triggers.friendshipWritten.run(context, { before });
  expect(await feedOf(reader)).toEqual([]);
});

test('pages have no gap or repeat, with equal times, new and hidden posts, and the most groups', async () => {
  const [reader, friend] = await addMembers(context, 2);
  await makeFriends(context, reader, friend);
  const groupIds = Array.from({ length: MAX_JOINED_GROUPS }, (_, index) => `group-${index}`);
  await context.db.doc(`memberships/${reader}`).set({ groupIds });
  const postIds = await many(50, (index) =>
    addPost(context, index % 2 ? friend : reader, {
      groupId: [null, groupIds[0], groupIds.at(-1)][index % 3],
      createdAt: new Date(1e12 + Math.floor(index / 7)),
      hidden: index % 10 === 9,
    }),
  );

  const pages = [];
  do {
    pages.push(await call(reader, 'feed.page', { after: pages.at(-1)?.next }));
    await addPost(context, friend);
  } while (pages.at(-1).next);

  expect(pages.map(({ items }) => items.length)).toEqual([20, 20, 5]);
  expect(pages.flatMap(idsIn).sort()).toEqual(postIds.filter((_, index) => index % 10 !== 9).sort());
  const times = pages.flatMap(({ items }) => items.map(({ at }) => at));
  expect(times).toEqual(times.toSorted((a, b) => b - a));
  await expect(call(reader, 'feed.page', { after: '1.2.a/b' })).rejects.toThrow('input/invalid');
});

test('a list has 200 characters and thumbnails, and More has the rest', async () => {
  const [uid] = await addMembers(context, 1);
  const text = 'खेत '.repeat(500);
  const postId = await addPost(context, uid, { text, photos: [PHOTO] });
  const page = await call(uid, 'feed.page');
  expect(page.items[0]).toMatchObject({ text: text.slice(0, 200), more: true, thumbs: [PHOTO.thumbUrl] });
  expect(JSON.stringify(page)).not.toContain(PHOTO.url);
  expect(await call(uid, 'feed.rest', { postId })).toEqual({ text, photoUrls: [PHOTO.url] });
});

test("a repost opens a post to more people only when it is its author's", async () => {
  const [author, sharer, common, outsider, groupMate] = await addMembers(context, 5);
  await makeFriends(context, author, sharer, common);
  await makeFriends(context, sharer, common, outsider);
  const repostOf = await addPost(context, author, { text: 'Only for friends' });
  await addPost(context, sharer, { repostOf });
  await addPost(context, author, { repostOf, groupId: await addGroupOf(context, [author, groupMate]) });
  const originalFor = async (uid) => (await call(uid, 'feed.page')).items[0].original;

  expect(await originalFor(common)).toMatchObject({ authorId: author, text: 'Only for friends' });
  expect(await originalFor(groupMate)).toMatchObject({ text: 'Only for friends' });
  expect(await originalFor(outsider)).toEqual({ id: repostOf, closed: true });
  expect(JSON.stringify(await call(outsider, 'feed.page'))).not.toContain(author);

  await call(author, 'feed.delete', { postId: repostOf });
  for (const uid of [common, groupMate])
    expect(await originalFor(uid)).toEqual({ id: repostOf, closed: true });
});

test("in a shared group a block hides each one's posts and comments from the other", async () => {
  const [asha, pest, third] = await addMembers(context, 3);
  const groupId = await addGroupOf(context, [asha, pest, third]);
  const [byAsha, byPest] = await Promise.all([asha, pest].map((uid) => addPost(context, uid, { groupId })));
  const commentId = await addComment(context, pest, byAsha);
  await storeBlock(context, asha, pest);

  expect([await feedOf(asha), await feedOf(pest)]).toEqual([[byAsha], [byPest]]);
  expect((await call(pest, 'feed.post', { postId: byAsha })).post).toEqual({ id: byAsha, closed: true });
  expect(idsIn(await call(asha, 'feed.post', { postId: byAsha }))).toEqual([]);
  expect(idsIn(await call(third, 'feed.post', { postId: byAsha }))).toEqual([commentId]);
});

test('likes and comments count once when their events come twice, and the author is told once', async () => {
  const [author, friend] = await addMembers(context, 2);
  const postId = await addPost(context, author);
  const twice = (trigger, event) => many(2, () => trigger.run(context, event));
  await many(10, (index) => twice(triggers.likeWritten, { id: `like-${index}`, after: { postId } }));
  await twice(triggers.likeWritten, { id: 'retried', before: { postId }, after: { postId } });
  await twice(triggers.likeWritten, { id: 'unliked', before: { postId } });
  const [params, comment] = [{ commentId: 'first' }, { postId, authorId: friend }];
  await twice(triggers.commentWritten, { id: 'commented', params, after: comment });

  expect((await call(author, 'feed.page')).items[0]).toMatchObject({ likes: 9, comments: 1 });
  expect(sent.pushes.filter(({ userId }) => userId === author)).toMatchObject([
    { payload: { body: 'Asha More commented on your post.', link: `/post/${postId}` } },
  ]);

  await twice(triggers.commentWritten, {
    id: 'hid',
    params,
    before: comment,
    after: { ...comment, hidden: true },
  });
  expect((await call(author, 'feed.page')).items[0].comments).toBe(0);
});

test('only its author deletes a post, and its comments, likes and files go with it', async () => {
  const [author, friend] = await addMembers(context, 2);
  await makeFriends(context, author, friend);
  const postId = await addPost(context, author, { photos: [PHOTO] });
  const commentId = await addComment(context, friend, postId);
  await context.db.doc(`likes/${postId}_${friend}`).set({ postId, userId: friend });
  expect((await call(friend, 'feed.page')).items[0]).toMatchObject({ liked: true, likes: 1 });

  await expect(call(friend, 'feed.delete', { postId })).rejects.toThrow('access/denied');
  await call(author, 'feed.delete', { postId });
  await call(author, 'feed.delete', { postId });
  expect(await feedOf(friend)).toEqual([]);

  await triggers.postDeleted.run(context, {
    params: { postId },
    after: await stored(`postRemovals/${postId}`),
  });
  expect(await stored(`posts/${postId}`)).toEqual({ deleted: true });
  expect(await stored(`comments/${commentId}`)).toBeUndefined();
  expect(await stored(`likes/${postId}_${friend}`)).toBeUndefined();
  expect(sent.removedFiles).toEqual(Object.values(PHOTO).map((url) => ({ url, userId: author })));
});
