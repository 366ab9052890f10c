import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { commentSchema, postSchema } from '@haatbaat/domain/feed/schema.js';
import { POSTING_LIMIT } from '@haatbaat/domain/posting.js';
import { MINUTE } from '@haatbaat/domain/time.js';
import { deleteDoc, doc, getDoc, increment, serverTimestamp, setDoc, writeBatch } from 'firebase/firestore';
import { beforeAll, describe, expect, test } from 'vitest';
import { postFields } from '../../dev/seed/feed.js';
import { addMembers, makeFriends, postWithTurn, storeBlock } from '../support/friends.js';
import { addMember } from '../support/members.js';
import { addGroupOf, addPost } from '../support/posts.js';
import { testRules } from '../support/rules.js';

const { context, as } = testRules();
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

test('an author whose reply was lost can ask for a post that is not there', () =>
  assertSucceeds(getDoc(doc(as(author), newPath('posts')))));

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

test('a like that is not there can be taken back', () =>
  assertSucceeds(deleteDoc(doc(as(friend), `likes/unknown_${friend}`))));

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
