// The app's own queue and senders, against the running stack and its rules.
import { endSignIns } from '@haatbaat/backend/services/signIn/otherPhones.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { POSTING_LIMIT } from '@haatbaat/domain/posting.js';
import { HOUR } from '@haatbaat/domain/time.js';
import { postSenders, publishPost } from '@haatbaat/frontend/src/services/feed/posts.js';
import { reactionSenders, setLike } from '@haatbaat/frontend/src/services/feed/reactions.js';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { emulatorContext } from '../../dev/emulatorContext.js';
import { addresses } from '../../dev/environment.js';
import { postFields } from '../../dev/seed/feed.js';
import { addMember } from '../support/members.js';
import { openTestSession } from '../support/session.js';
import { openTestDatabase } from '../support/sqlite.js';

const context = emulatorContext();
const STORE = `${addresses.devPageUrl}/media`;
const TEXT_POST = { text: 'Rain at last', photos: [], video: null, groupId: null, repostOf: null };
afterAll(() => context.db.terminate());

async function openAuthor(parts) {
  const session = await openTestSession(context, (await addMember(context)).uid, {
    senders: postSenders,
    ...parts,
  });
  onTestFinished(() => session.close());
  return session;
}

/** What is left in the queue once it has nothing more to try. */
const failuresOf = ({ queue }) =>
  vi.waitUntil(() => queue.items().every(({ state }) => state === 'failed') && queue.items(), 30_000);

const postsOf = async ({ uid }) =>
  (await context.db.collection('posts').where('authorId', '==', uid).get()).docs.map((post) => post.data());

test('a post that is sent again after a lost reply is stored once, and takes one turn', async () => {
  const session = await openAuthor();
  const item = { id: session.newId(), kind: 'post', payload: TEXT_POST };
  await session.queue.add(item);
  await failuresOf(session);
  await session.queue.add(item);

  expect(await failuresOf(session)).toEqual([]);
  expect(await postsOf(session)).toHaveLength(1);
  expect((await context.db.doc(`postingTurns/${session.uid}`).get()).get('used')).toBe(1);
});

test('past the limit a post stays in the queue with the time to wait, and goes after it', async () => {
  const session = await openAuthor();
  const turns = context.db.doc(`postingTurns/${session.uid}`);
  await turns.set({ used: POSTING_LIMIT.max, startedAt: new Date(Date.now() - HOUR / 2) });
  await publishPost(session, TEXT_POST);
  const [failed] = await failuresOf(session);
  expect(failed).toMatchObject({
    payload: TEXT_POST,
    error: { code: 'posting/too-fast', values: { minutes: 31 } },
  });

  await turns.update({ startedAt: new Date(Date.now() - 2 * HOUR) });
  await session.queue.retry(failed.id);
  expect(await failuresOf(session)).toEqual([]);
  expect(await postsOf(session)).toMatchObject([{ text: TEXT_POST.text }]);
});

test('after a failed upload the photo is kept, and a retry sends only what is missing', async () => {
  const upload = vi
    .fn()
    .mockResolvedValueOnce(`${STORE}/small.jpg`)
    .mockRejectedValueOnce(new AppError('file/upload-failed'))
    .mockResolvedValueOnce(`${STORE}/full.jpg`);
  const drop = vi.fn();
  const session = await openAuthor({ mediaStore: { upload }, files: { uriOf: (name) => name, drop } });
  const photo = {
    keptAs: 'full.jpg',
    sizeBytes: 90_000,
    thumbnail: { keptAs: 'small.jpg', sizeBytes: 9000 },
  };
  await publishPost(session, { ...TEXT_POST, photos: [photo] });
  const [failed] = await failuresOf(session);
  expect(drop).not.toHaveBeenCalled();

  await session.queue.retry(failed.id);
  expect(await failuresOf(session)).toEqual([]);
  expect(upload.mock.calls.map(([file]) => file.uri)).toEqual(['small.jpg', 'full.jpg', 'full.jpg']);
  expect((await postsOf(session))[0].photos).toEqual([
    { url: `${STORE}/full.jpg`, thumbUrl: `${STORE}/small.jpg` },
  ]);
  expect(drop).toHaveBeenCalledTimes(2);
});

test('a photo that nobody could load, since the settings do not name its store, never looks sent', async () => {
  const upload = async () => 'https://unlisted.example/full.jpg';
  const session = await openAuthor({ mediaStore: { upload }, files: { uriOf: (name) => name } });
  await publishPost(session, { ...TEXT_POST, photos: [{ keptAs: 'full.jpg', sizeBytes: 9000 }] });
  expect(await failuresOf(session)).toMatchObject([{ error: { code: 'file/no-store' } }]);
  expect(await postsOf(session)).toEqual([]);
});

async function openLiker(parts) {
  const like = vi.fn(reactionSenders.like);
  const session = await openAuthor({ senders: { like }, ...parts });
  const postId = session.newId();
  await context.db.doc(`posts/${postId}`).set(postFields(session.uid, { createdAt: new Date() }));
  const isStored = async () => (await context.db.doc(`likes/${postId}_${session.uid}`).get()).exists;
  return { session, like, postId, isStored };
}

test('a like waits out a pause in the queue', async () => {
  const database = await openTestDatabase();
  const { session, like, postId, isStored } = await openLiker({ database });
  const account = context.db.doc(`accounts/${session.uid}`);
  await account.update({ 'pausedUntil.likes': Date.now() + HOUR });
  await setLike(session, postId, true);
  await vi.waitUntil(() => like.mock.settledResults[0]?.value?.code === 'rate/paused', 30_000);
  await session.close();

  await account.update({ pausedUntil: {} });
  const later = await openTestSession(context, session.uid, { database, senders: reactionSenders });
  onTestFinished(() => later.close());
  expect([await failuresOf(later), await isStored()]).toEqual([[], true]);
});

test('a phone that another has signed out keeps what is unsent for its next sign-in', async () => {
  const [database, onSignedOut] = [await openTestDatabase(), vi.fn()];
  const { session, postId, isStored } = await openLiker({ database, onSignedOut });
  // A sign-in is dated to the second.
  const nextSecond = Math.ceil(Date.now() / 1000) * 1000;
  await vi.waitUntil(() => Date.now() > nextSecond, 30_000);
  await endSignIns(context, session.uid);
  await setLike(session, postId, true);
  await vi.waitUntil(() => onSignedOut.mock.calls.length, 30_000);
  await session.close();
  expect(await isStored()).toBe(false);

  const back = await openTestSession(context, session.uid, { database, senders: reactionSenders });
  onTestFinished(() => back.close());
  expect([await failuresOf(back), await isStored()]).toEqual([[], true]);
});
