import {
  listEpisodesForOperator,
  listMediaForOperator,
  removeEpisode,
  removeMediaItem,
  saveEpisode,
  saveMediaItem,
} from '@haatbaat/backend/services/media/manage.js';
import { parse } from '@haatbaat/domain/fields.js';
import { episodeSchema, mediaItemSchema } from '@haatbaat/domain/media/schema.js';
import { expect, test } from 'vitest';
import { testBackend } from '../support/backend.js';

const { context, call } = testBackend();
const streamUrl = 'https://streams.example/a.mp3';

const addItem = (fields) =>
  saveMediaItem(context, parse(mediaItemSchema, { language: 'hi', streamUrl, ...fields }));
const addEpisode = (fields) => saveEpisode(context, parse(episodeSchema, { streamUrl, ...fields }));
const titles = ({ items }) => items.map(({ title }) => title);

test('lists one kind, by the language spoken, in the best wording that there is', async () => {
  await addItem({ kind: 'radio', title: { hi: 'गाँव रेडियो' }, kbps: '३२' });
  await addItem({
    kind: 'radio',
    language: 'ta',
    title: { en: 'Village Radio', ta: 'கிராம வானொலி' },
    kbps: '',
  });
  await addItem({ kind: 'tv', language: 'ta', title: { en: 'Harvest TV' } });
  const stations = (input) => call('asha', 'media.list', { kind: 'radio', ...input });

  expect(titles(await stations({ language: 'ta', spoken: 'ta' }))).toEqual(['கிராம வானொலி']);
  const all = await stations({ language: 'gu', spoken: null });
  expect(titles(all)).toEqual(['Village Radio', 'गाँव रेडियो']);
  expect(all.items.map(({ kbps }) => kbps)).toEqual([undefined, 32]);
  expect((await listMediaForOperator(context, { kind: 'tv' })).items[0].title).toEqual({ en: 'Harvest TV' });
});

test('a show holds its episodes, newest first, and takes them with it', async () => {
  const { id: showId } = await addItem({ kind: 'podcast', title: { en: 'Field Talk' }, streamUrl: '' });
  const episodes = () => call('asha', 'media.episodes', { showId, language: 'en' });
  const { id } = await addEpisode({ showId, title: { en: 'Soil' } });
  await addEpisode({ showId, title: { en: 'Seed' } });
  expect(await episodes()).toMatchObject({
    show: { title: 'Field Talk' },
    items: [{ title: 'Seed' }, { title: 'Soil' }],
  });

  await removeEpisode(context, { showId, id });
  expect(titles(await episodes())).toEqual(['Seed']);
  await removeMediaItem(context, showId);
  await expect(episodes()).rejects.toThrow('item/gone');
  expect((await listEpisodesForOperator(context, { showId })).items).toEqual([]);
  await expect(addEpisode({ showId, title: { en: 'Late' } })).rejects.toThrow('item/gone');
});

test.each([
  [{ streamUrl: '' }, 'field/required'],
  [{ streamUrl: 'streams.example/a.mp3' }, 'media/address'],
  [{ thumbUrl: 'file:///photo.jpg' }, 'media/address'],
  [{ title: { en: ' ' } }, 'field/required'],
  [{ kbps: 0 }, 'field/range'],
])('refuses %j', (fields, code) => {
  expect(() => addItem({ kind: 'video', title: { en: 'Compost' }, ...fields })).toThrow(code);
});
