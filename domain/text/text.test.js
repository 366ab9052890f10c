import { expect, test } from 'vitest';
import { foldText, matcherFor } from './fold.js';
import { cutText, firstSyllable } from './length.js';

test('vowel signs belong to the word', () => {
  expect(matcherFor('चूना')('चीनी')).toBe(false);
});

test('nukta, joiners and normal form make no difference', () => {
  expect(matcherFor('प्याज')('प्या\u095b')).toBe(true);
  expect(foldText('ప్యాక్\u200cలు')).toBe(foldText('ప్యాక్లు'));
  expect(foldText('கொ'.normalize('NFD'))).toBe(foldText('கொ'.normalize('NFC')));
});

test.each([
  ['जय श्री राम', 6, 'जय '],
  ['நெல் சாகுபடி', 3, 'நெ'],
  ['ok👨‍🌾', 6, 'ok'],
  ['🇮🇳🇮🇳', 6, '🇮🇳'],
  ['👍🏽👍🏽', 6, '👍🏽'],
  ['short', 5, 'short'],
])('"%s" cut to %i is "%s"', (text, length, start) => expect(cutText(text, length)).toBe(start));

test('an initial is a whole syllable', () => {
  expect(['श्री राम', 'முருகன்', ''].map(firstSyllable)).toEqual(['श्री', 'மு', '']);
});
