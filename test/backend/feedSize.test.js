import { randomBytes } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { Firestore, Query } from 'firebase-admin/firestore';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { SAMPLE_POSTS } from '../../dev/seed/samplePosts.js';
import { testBackend } from '../support/backend.js';
import { makeFriends } from '../support/friends.js';
import { addMember } from '../support/members.js';
import { addGroupOf, addPost } from '../support/posts.js';

const { context, call } = testBackend();
const WORDS = Object.values(SAMPLE_POSTS.hi).join(' ').split(' ');
const TEXTS = fc.sample(fc.shuffledSubarray(WORDS, { minLength: 70 }), { seed: 3, numRuns: 30 });

const fileUrl = () => `https://files.example/media/${randomBytes(16).toString('hex')}.jpg`;
const unusedIds = (length) => Array.from({ length }, () => context.db.collection('ids').doc().id);

/** A first page, with its size and the number of documents that it was made from. */
async function measurePage(uid) {
  const spies = [vi.spyOn(Query.prototype, 'get'), vi.spyOn(Firestore.prototype, 'getAll')];
  const page = await call(uid, 'feed.page', { language: 'hi' });
  const reads = spies
    .flatMap(({ mock }) => mock.settledResults)
    .reduce((sum, { value }) => sum + Math.max(value.size ?? value.length, 1), 0);
  spies.forEach((spy) => spy.mockRestore());
  const json = JSON.stringify(page);
  return { page, reads, bytes: Buffer.byteLength(json), sentBytes: gzipSync(json).length };
}

test('a page of long Hindi posts is under 20 KB with 200 friends and 15 groups, and costs the same with 2,000', async () => {
  const { uid } = await addMember(context);
  const authors = await Promise.all(
    TEXTS.map(() => addMember(context, { name: 'रमेश पाटीदार', village: 'सांवेर' })),
  );
  const groupIds = [];
  while (groupIds.length < 15) groupIds.push(await addGroupOf(context, [uid], { hi: 'सोयाबीन किसान' }));
  await makeFriends(context, uid, ...authors.map((author) => author.uid), ...unusedIds(200 - authors.length));
  await Promise.all(
    authors.map((author, index) =>
      addPost(context, author.uid, {
        text: TEXTS[index].join(' '),
        photos: [{ url: fileUrl(), thumbUrl: fileUrl() }],
        groupId: index % 2 ? null : groupIds[index / 2],
        createdAt: new Date(Date.now() - index * 1e6),
      }),
    ),
  );

  const usual = await measurePage(uid);
  expect(usual.page.items.filter(({ more }) => more)).toHaveLength(20);
  expect(usual.bytes).toBeLessThan(20_000);
  expect(usual.sentBytes).toBeLessThan(6_000);
  expect(usual.reads).toBeGreaterThan(20);

  await makeFriends(context, uid, ...unusedIds(1800));
  expect(await measurePage(uid)).toEqual(usual);
});
