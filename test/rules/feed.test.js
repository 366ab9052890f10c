import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { commentSchema, postSchema } from '@haatbaat/domain/feed/schema.js';
import { MAX_FILE_BYTES } from '@haatbaat/domain/files.js';
import { POSTING_LIMIT } from '@haatbaat/domain/posting.js';
import { MINUTE } from '@haatbaat/domain/time.js';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  increment,
  serverTimestamp,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import { beforeAll, describe, expect, test } from 'vitest';
import { postFields } from '../../dev/seed/feed.js';
import { addMembers, makeFriends, postWithTurn, storeBlock } from '../support/friends.js';
import { addMember } from '../support/members.js';
import { addComment, addGroupOf, addPost } from '../support/posts.js';
import { testRules } from '../support/rules.js';

const { context, as } = testRules();
const PHOTO = { url: 'https://files.example/a.jpg', thumbUrl: 'https://files.example/b.jpg' };
const VIDEO = {
  url: 'https://files.example/a.mp4',
  thumbUrl: null,
  durationSec: 9,
  sizeBytes: MAX_FILE_BYTES,
};
let author, friend, groupMate, stranger, blocked, suspended, groupId, friendsPost, groupPost;

const newPath = (name) => context.db.collection(name).doc().path;
const post = (uid, content, turn) =>
  postWithTurn(as(uid), uid, newPath('posts'), postFields(uid, { text: 'Rain', ...content }), turn);
const comment = (uid, postId, more) =>
  postWithTurn(as(uid), uid, newPath('comments'), { postId, text: 'Good', ...more });
const like = (uid, postId, more) =>
  setDoc(doc(as(uid), `likes/${postId}_${uid}`), { postId, userId: uid, ...more });

beforeAll(async () => {
  [author, friend, groupMate, stranger, blocked] = await addMembers(context, 5);
  suspended = (await addMember(context, { suspended: true })).uid;
  groupId = await addGroupOf(context, [author, groupMate, blocked]);
  await makeFriends(context, author, friend, suspended);
  await storeBlock(context, author, blocked);
  friendsPost = await addPost(context, author);
  groupPost = await addPost(context, author, { groupId });
});

describe('posts', () => {
  test('a member posts text, four photos, a video or a repost, to friends or to a group of theirs', async () => {
    const wordless = [{ photos: Array(4).fill(PHOTO) }, { video: VIDEO }, { repostOf: groupPost }];
    for (const content of wordless) await assertSucceeds(post(author, { text: '', ...content }));
    await assertSucceeds(post(author, { groupId }));
  });

  test.each([
    ['nothing in it', () => ({ text: '' })],
    ['five photos', () => ({ photos: Array(5).fill(PHOTO) })],
    ['a photo with no address', () => ({ photos: [PHOTO, PHOTO, PHOTO, { ...PHOTO, url: 7 }] })],
    ['photos and a video', () => ({ photos: [PHOTO], video: VIDEO })],
    ['a video over 64 MB', () => ({ video: { ...VIDEO, sizeBytes: MAX_FILE_BYTES + 1 } })],
    ['a path for an original', () => ({ repostOf: 'a/b' })],
    ["another member's name", () => ({ authorId: friend, readers: [friend] })],
    ['a chosen reader', () => ({ readers: [stranger, friend] })],
    ['a group that was not joined', () => ({ groupId })],
    ['its own like count', () => ({ likeCount: 99 })],
    ["the phone's time", () => ({ createdAt: new Date() })],
  ])('a post with %s is refused', (_, content) => assertFails(post(stranger, content())));

  test('a group post cannot name a second group, and a suspended member cannot post', async () => {
    await assertFails(post(author, { groupId, readers: [author, `group:${groupId}`, 'group:other'] }));
    await assertFails(post(suspended));
  });

  test.each(['க', '🌾'])('the form and the rule agree on the longest text of %s', async (letter) => {
    const kinds = [
      [postSchema, 2000, (text) => post(author, { text })],
      [commentSchema, 1000, (text) => comment(author, friendsPost, { text })],
    ];
    for (const [schema, max, write] of kinds) {
      const text = letter.repeat(max / letter.length);
      expect([text, `${text}.`].map((typed) => schema.isValidSync({ text: typed }))).toEqual([true, false]);
      await assertSucceeds(write(text));
      await assertFails(write(`${text}.`));
    }
  });

  test('only its author can fetch a post, and nobody can list, change or delete one directly', async () => {
    const stored = (uid) => doc(as(uid), `posts/${friendsPost}`);
    await assertSucceeds(getDoc(stored(author)));
    await assertSucceeds(getDoc(doc(as(author), newPath('posts'))));
    await assertFails(getDoc(stored(stranger)));
    await assertFails(getDoc(stored(null)));
    await assertFails(getDocs(collection(as(author), 'posts')));
    await assertFails(updateDoc(stored(author), { likeCount: 5 }));
    await assertFails(updateDoc(stored(friend), { text: 'Changed' }));
    await assertFails(deleteDoc(stored(friend)));
  });
});

describe.each([
  ['comment', comment],
  ['like', like],
])('a %s', (_, react) => {
  test('is allowed to the audience', async () => {
    await assertSucceeds(react(author, friendsPost));
    await assertSucceeds(react(friend, friendsPost));
    await assertSucceeds(react(groupMate, groupPost));
  });

  test('is refused to everybody else, and with a field of its own', async () => {
    for (const uid of [stranger, groupMate, suspended]) await assertFails(react(uid, friendsPost));
    for (const uid of [friend, blocked]) await assertFails(react(uid, groupPost));
    await assertFails(react(friend, friendsPost, { hidden: false }));
  });

  test('is refused on a post that is hidden, deleted or unknown', async () => {
    await assertFails(react(friend, await addPost(context, author, { hidden: true })));
    await assertFails(react(friend, await addPost(context, author, { deleted: true })));
    await assertFails(react(friend, 'unknown'));
  });

  test("on a former member's post is allowed only to those whom it had reached", async () => {
    const postId = await addPost(context, author);
    await context.db.doc(`posts/${postId}`).update({ authorId: null });
    await assertSucceeds(react(friend, postId));
    await assertFails(react(stranger, postId));
  });
});

test("a like can be sent and taken back twice, but not in another's name or under a second id", async () => {
  const path = `likes/${friendsPost}_${friend}`;
  const fields = { postId: friendsPost, userId: friend };
  await like(friend, friendsPost);
  await assertSucceeds(like(friend, friendsPost));
  await assertFails(setDoc(doc(as(friend), `likes/second_${friend}`), fields));
  await assertFails(deleteDoc(doc(as(author), path)));
  await deleteDoc(doc(as(friend), path));
  await assertSucceeds(deleteDoc(doc(as(friend), path)));
  await assertFails(setDoc(doc(as(author), path), fields));
});

test('only its author can write, fetch or delete a comment', async () => {
  const path = `comments/${await addComment(context, friend, friendsPost)}`;
  await assertFails(comment(friend, friendsPost, { authorId: author }));
  await assertFails(getDoc(doc(as(stranger), path)));
  await assertFails(updateDoc(doc(as(friend), path), { hidden: false }));
  await assertFails(deleteDoc(doc(as(author), path)));
  await assertSucceeds(getDoc(doc(as(friend), path)));
  await assertSucceeds(deleteDoc(doc(as(friend), path)));
});

describe('the posting limit', () => {
  const restart = { used: 1, startedAt: serverTimestamp() };

  test('cannot be skipped, shared between two posts, or wound back', async () => {
    const [uid] = await addMembers(context, 1);
    const db = as(uid);
    const turns = doc(db, `postingTurns/${uid}`);
    const fields = postFields(uid, { text: 'Rain', createdAt: serverTimestamp() });
    const [first, second] = [doc(db, newPath('posts')), doc(db, newPath('posts'))];
    const turn = { used: increment(1), item: first, takenAt: serverTimestamp() };

    await assertFails(writeBatch(db).set(first, fields).set(second, fields).set(turns, turn).commit());
    await assertSucceeds(setDoc(turns, turn));
    await assertFails(setDoc(first, fields));
    await assertFails(post(uid, {}, { used: 1 }));
    await assertFails(deleteDoc(turns));
    await assertSucceeds(getDoc(turns));
    await assertFails(getDoc(doc(db, `postingTurns/${stranger}`)));
    await assertFails(setDoc(doc(db, `postingTurns/${stranger}`), turn));
  });

  test('stops at its maximum, and starts again only after its time', async () => {
    const [uid] = await addMembers(context, 1);
    const turns = context.db.doc(`postingTurns/${uid}`);
    const startedAt = (offset) => new Date(Date.now() - POSTING_LIMIT.per + offset);
    await turns.set({ used: POSTING_LIMIT.max - 1, startedAt: startedAt(5 * MINUTE) });
    await assertSucceeds(post(uid));
    await assertFails(post(uid));
    await assertFails(post(uid, {}, restart));

    await turns.update({ startedAt: startedAt(-MINUTE) });
    await assertFails(post(uid, {}, { ...restart, startedAt: new Date(0) }));
    await assertSucceeds(post(uid, {}, restart));
    await assertSucceeds(post(uid));
  });
});

test('friendships and reports are closed to every client', async () => {
  await assertFails(getDoc(doc(as(blocked), `friendships/${author}_${blocked}`)));
  await assertFails(setDoc(doc(as(stranger), `friendships/${stranger}_${author}`), { status: 'accepted' }));
  await assertFails(getDocs(collection(as(author), 'reports')));
  await assertFails(setDoc(doc(as(author), `reports/post_${friendsPost}`), { status: 'closed' }));
});
