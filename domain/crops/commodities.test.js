import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LANGUAGE_CODES } from '../languages.js';
import english from '../locales/en/commodities.json' with { type: 'json' };
import { englishTranslator, loadTranslator } from '../translator.js';
import { commodityId, commodityName, cropOfCommodity } from './commodities.js';
import spellings from './commoditySpellings.json' with { type: 'json' };
import { CROPS } from './index.js';

test('no spelling is claimed by two commodities', () => {
  for (const [id, names] of [...Object.entries(english), ...Object.entries(spellings)]) {
    for (const name of [id, names].flat()) expect(commodityId(name), name).toBe(id);
  }
});

test('the commodities of a crop are listed, and belong to it alone', () => {
  for (const { id, commodities } of CROPS) {
    expect(commodities, id).not.toHaveLength(0);
    for (const commodity of commodities) expect(cropOfCommodity(commodity), commodity).toBe(id);
  }
});

test.each([
  ['Paddy(Dhan)(Common)', 'Paddy(Common)', 'paddy-common', 'paddy'],
  ['Paddy(Dhan)(Basmati)', 'Paddy(Basmati)', 'paddy-basmati', 'paddy'],
  ['Arhar (Tur/Red Gram)(Whole)', 'Red gram/Arhar/Tur(whole)', 'tur', 'tur'],
  ['Green Gram (Moong)(Whole)', 'Green Gram(Moong)(Whole)', 'moong', 'moong'],
  ['Water Melon', 'WATERMELON', 'watermelon', 'watermelon'],
])('%s and %s are one commodity', (older, newer, id, crop) => {
  expect([older, newer].map(commodityId)).toEqual([id, id]);
  expect([older, newer].map(cropOfCommodity)).toEqual([crop, crop]);
});

test.each([
  'Rice',
  'Rice(Fine/Superfine/Grade A)',
  'Arhar Dal(Tur Dal)',
  'Gur(Jaggery)',
  'Mustard Oil',
  'Wheat Atta',
])("%s is processed, so it is no crop's price", (name) => {
  expect(cropOfCommodity(name)).toBeNull();
});

test('a listed commodity is translated, and any other keeps its source name', () => {
  expect(commodityName(englishTranslator, 'Bhindi(Ladies Finger)')).toBe('Okra');
  expect(commodityName(englishTranslator, 'Rat Tail Radish (Mogari)')).toBe('Rat Tail Radish (Mogari)');
  expect(commodityId('Rat Tail Radish (Mogari)')).toBe('rat-tail-radish-mogari');
});

test('an id is a slug, and is its own id', () => {
  fc.assert(
    fc.property(fc.string(), (name) => {
      const id = commodityId(name);
      expect(id).toMatch(/^[a-z\d-]*$/);
      expect(commodityId(id)).toBe(id);
    }),
    { seed: 1 },
  );
});

test.each(LANGUAGE_CODES)('%s tells every commodity from the others', async (language) => {
  const t = await loadTranslator(language);
  const names = Object.keys(english).map((id) => commodityName(t, id));
  expect([...new Set(names)]).toEqual(names);
});
