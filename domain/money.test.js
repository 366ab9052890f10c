import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatRupees, parseRupees } from './money.js';

const paise = fc.integer({ min: 0, max: 1e11 });

test.each([
  [12345600, '₹1,23,456'],
  [215050, '₹2,150.50'],
  [4900, '₹49'],
  [5, '₹0.05'],
  [-120000, '−₹1,200'],
])('%i paise is %s', (amount, text) => expect(formatRupees(amount)).toBe(text));

test('digits are grouped as Indian English groups them', () => {
  fc.assert(
    fc.property(paise, (rupees) => formatRupees(rupees * 100) === `₹${rupees.toLocaleString('en-IN')}`),
    { seed: 2 },
  );
});

test('an amount that was written out reads back to the paisa', () => {
  fc.assert(
    fc.property(paise, (amount) => parseRupees(formatRupees(amount)) === amount),
    { seed: 3 },
  );
});

test.each([
  ['Rs. 600/-', 60000],
  ['१,२५०.५', 125050],
  ['19.99', 1999],
  ['12,50', null],
  ['1.234', null],
  ['-5', null],
  ['', null],
])('"%s" reads as %s', (text, amount) => expect(parseRupees(text)).toBe(amount));
