import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitText } from './paging.js';

test('a long text is split into short pages that lose nothing and cut no syllable', () => {
  const texts = fc.array(fc.constantFrom('श्री', 'கொ', 'a', '👨‍🌾', ' ', '\n'), {
    maxLength: 2000,
    size: 'max',
  });
  const check = (parts, hasSpaces) => {
    const text = parts.filter((part) => hasSpaces || part.trim()).join('');
    const pages = splitText(text);
    expect(pages.join('')).toBe(text);
    for (const page of pages) {
      expect(page.length).toBeLessThanOrEqual(800);
      expect(page).toMatch(/^(श्री|கொ|a|👨‍🌾|\s)*$/u);
    }
  };
  fc.assert(fc.property(texts, fc.boolean(), check), { seed: 7, numRuns: 50 });
});
