import { describe, expect, test } from 'vitest';
import { readTexts } from '../../scripts/localeFiles.js';
import { inLanguage, LANGUAGES } from '../languages.js';
import { createTranslator } from '../translator.js';
import { translationFault } from './check.js';

const english = readTexts('en');

describe.each(LANGUAGES)('$code', ({ code, script }) => {
  const texts = readTexts(code);

  test('has no key that English lacks', () => {
    expect(Object.keys(texts).filter((key) => !(key in english))).toEqual([]);
  });

  test('has every text, with the same placeholders, in its own script', () => {
    const faults = Object.keys(english).map((key) => [
      key,
      translationFault(english[key], texts[key], script),
    ]);
    expect(Object.fromEntries(faults.filter(([, fault]) => fault))).toEqual({});
  });
});

test('no error code is worded in two areas', () => {
  const codes = Object.keys(english).flatMap((key) => /^\w+\.errors\.(.+)/.exec(key)?.[1] ?? []);
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

test.each([
  [undefined, /missing/],
  ['सिर्फ़ {{count}} बचे', /placeholders/],
  ['Only {{left}} left', /script/],
  ['ફક્ત {{left}} બાકી', /script/],
])('the check finds the fault in "%s"', (text, fault) => {
  expect(translationFault('Only {{left}} left', text, 'Devanagari')).toMatch(fault);
});

test('a missing text or product name shows English, and values stay as typed', () => {
  const t = createTranslator('ta', {
    en: { shop: { hello: 'Hello {{name}}, {{place}}' } },
    ta: { shop: {} },
  });
  expect(t('shop.hello', { name: '{{place}} $&', place: 'Erode' })).toBe('Hello {{place}} $&, Erode');
  expect(inLanguage({ en: 'Urea', ta: '' }, 'ta')).toBe('Urea');
});
