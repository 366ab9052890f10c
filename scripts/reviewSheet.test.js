import { expect, test } from 'vitest';
import { readSheet, writeSheet } from './reviewSheet.js';

const hindi = {
  script: 'Devanagari',
  english: { 'shop.left': 'Only {{left}} left', 'shop.buy': 'Buy', 'shop.more': '+{{count}} more' },
  texts: { 'shop.left': 'केवल {{left}} शेष', 'shop.buy': 'ख़रीदें', 'shop.more': '+{{count}} और' },
  checked: { 'shop.more': '+{{count}} और', 'shop.buy': 'an older text' },
};
const readBack = (correction) =>
  readSheet(Buffer.from(writeSheet(hindi).replace('शेष,', `शेष,${correction}`)), hindi);

test('a sheet gives back its corrections and checked texts, and leaves the rest as machine-made', () => {
  expect(readBack('बस {{left}} बचे')).toEqual({
    approved: { 'shop.left': 'बस {{left}} बचे', 'shop.more': '+{{count}} और' },
    problems: [],
  });
});

test('a correction that loses a placeholder is refused by its line', () => {
  expect(readBack('थोड़े बचे').problems).toEqual([{ line: 2, message: expect.stringContaining('{{left}}') }]);
});
