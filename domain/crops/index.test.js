import { expect, test } from 'vitest';
import { CROPS, CROP_IDS, cropName, cropWords, cropsForWord } from './index.js';

test('every crop has its own id and a season', () => {
  expect(new Set(CROP_IDS).size).toBe(CROPS.length);
  for (const { id, seasons } of CROPS) {
    expect(seasons, id).not.toHaveLength(0);
    expect(['kharif', 'rabi', 'zaid'], id).toEqual(expect.arrayContaining(seasons));
  }
});

test.each([
  ['en', 'Latin'],
  ['hi', 'Devanagari'],
  ['gu', 'Gujarati'],
  ['pa', 'Gurmukhi'],
  ['ta', 'Tamil'],
  ['te', 'Telugu'],
  ['kn', 'Kannada'],
])('in %s every crop has its own name, written in %s', (language, script) => {
  const names = CROP_IDS.map((id) => cropName({ language }, id));
  expect(new Set(names).size).toBe(names.length);
  for (const name of names) expect(name).toMatch(new RegExp(`^[\\p{Script=${script}} ()]+$`, 'u'));
});

test('a language that the table lacks shows English, and an unknown crop its id', () => {
  expect(cropName({ language: 'mr' }, 'wheat')).toBe('Wheat');
  expect(cropName({ language: 'hi' }, 'saffron')).toBe('saffron');
  expect(cropWords('saffron')).toEqual([]);
});

test.each([
  ['cotton', ['cotton']],
  [' Kapas ', ['cotton']],
  ['કપાસ', ['cotton']],
  ['narma', ['cotton']],
  ['gehu', ['wheat']],
  ['गेहूं', ['wheat']],
  ['nel', ['paddy']],
  ['vari', ['paddy']],
  ['प्याज', ['onion']],
  ['pearl millet', ['bajra']],
  ['gobhi', ['cabbage', 'cauliflower']],
  ['चूना', []],
  ['urea', []],
  ['', []],
])('the word "%s" means %j', (word, crops) => {
  expect(cropsForWord(word)).toEqual(crops);
});

test('every word of a crop finds it', () => {
  for (const id of CROP_IDS) {
    for (const word of cropWords(id)) expect(cropsForWord(word), word).toContain(id);
  }
});
