import { listNewsForOperator, removeNews, saveNews } from '@haatbaat/backend/services/news/manage.js';
import { deleteAll } from '@haatbaat/backend/services/store/pages.js';
import { parse } from '@haatbaat/domain/fields.js';
import { newsSchema } from '@haatbaat/domain/news/schema.js';
import { beforeEach, expect, test } from 'vitest';
import { testBackend } from '../support/backend.js';

const { context, call } = testBackend();
const [PUNJAB, GUJARAT] = ['3', '24'];

const write = (title, fields, on = context) =>
  saveNews(on, parse(newsSchema, { title, body: title, ...fields }));
const list = (language, stateId, after) => call('asha', 'news.list', { language, stateId, after });
const titles = async (...reader) => (await list(...reader)).items.map(({ title }) => title);

beforeEach(() => deleteAll(context.db.collection('news')));

test('a member gets their own state and all of India, in their language or else English', async () => {
  await write({ en: 'Rain', gu: 'વરસાદ' });
  await write({ en: 'Seed' });
  await write({ gu: 'કપાસ' }, { stateIds: [GUJARAT] });

  expect(await titles('gu', GUJARAT)).toEqual(['કપાસ', 'Seed', 'વરસાદ']);
  expect(await titles('gu', PUNJAB)).toEqual(['Seed', 'વરસાદ']);
  expect(await titles('ta', GUJARAT)).toEqual(['Seed', 'Rain']);
  await expect(call(null, 'news.list', { language: 'en', stateId: PUNJAB })).rejects.toThrow(
    'access/signed-out',
  );
});

test('a correction keeps its place, and a removed article is gone', async () => {
  const { id } = await write({ en: 'Rian' });
  await write({ en: 'Seed' });
  await write({ en: 'Rain' }, { id });
  expect(await titles('en', PUNJAB)).toEqual(['Seed', 'Rain']);

  await removeNews(context, id);
  expect((await listNewsForOperator(context)).items).toMatchObject([{ title: { en: 'Seed' } }]);
  await expect(call('asha', 'news.article', { newsId: id, language: 'en' })).rejects.toThrow('item/gone');
});

test('a long article is cut between syllables in the list, and is whole by itself', async () => {
  const body = `अ${'श्री'.repeat(1000)}`;
  const { id } = await write({ hi: 'लंबा' }, { body: { hi: body } });
  const [listed] = (await list('hi', PUNJAB)).items;
  expect(listed).toMatchObject({ partial: true, body: `अ${'श्री'.repeat(299)}` });
  expect((await call('asha', 'news.article', { newsId: id, language: 'hi' })).body).toBe(body);
});

test('pages lose nothing that was published in the same millisecond', async () => {
  const frozen = { ...context, now: () => 1e12 };
  await Promise.all(Array.from({ length: 20 }, (_, index) => write({ en: `Item ${index}` }, {}, frozen)));
  const first = await list('en', PUNJAB);
  const second = await list('en', PUNJAB, first.next);
  expect(new Set([...first.items, ...second.items].map(({ title }) => title)).size).toBe(20);
  expect(second.next).toBeNull();
  await expect(list('en', PUNJAB, 'yesterday')).rejects.toThrow('input/invalid');
});

test('a language needs both its title and its text', () => {
  expect(() => write({ en: 'Rain', hi: 'बारिश' }, { body: { en: 'Soon' } })).toThrow('news/half-written');
});
