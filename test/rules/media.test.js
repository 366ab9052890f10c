import { assertFails } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, setDoc } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { seedMedia } from '../../dev/seed/media.js';
import { seedNews } from '../../dev/seed/news.js';
import { addMember } from '../support/members.js';
import { testRules } from '../support/rules.js';

const { context, call, as } = testRules();

test('news and media reach a client only through routes, and not even an operator writes them directly', async () => {
  const [{ uid }] = await Promise.all([
    addMember(context, { role: 'operator' }),
    seedNews(context),
    seedMedia(context),
  ]);
  expect(await call(uid, 'news.article', { newsId: 'seed-bill', language: 'kn' })).toMatchObject({
    language: 'kn',
  });
  expect((await call(uid, 'media.episodes', { showId: 'show-en', language: 'en' })).items).toHaveLength(3);

  for (const path of ['news/seed-bill', 'media/show-en', 'media/show-en/episodes/soil']) {
    await assertFails(getDoc(doc(as(uid), path)));
    await assertFails(setDoc(doc(as(uid), path), { title: { en: 'Changed' } }));
    await assertFails(setDoc(doc(as(uid), `${path}-new`), { title: { en: 'New' } }));
    await assertFails(deleteDoc(doc(as(uid), path)));
  }
});
