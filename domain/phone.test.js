import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalisePhone, phoneFault } from './phone.js';

test.each([
  '9876543210',
  '098765 43210',
  '+91 98765-43210',
  '919876543210',
  '0091 9876543210',
  '(+91) 09876543210',
  '९८७६५४३२१०',
  '\u202a+91\u00a098765 43210\u202c',
])('%s is the one number 9876543210', (typed) => expect(normalisePhone(typed)).toBe('9876543210'));

test('a number that itself starts with 91 keeps it', () => {
  expect(normalisePhone('9198765432')).toBe('9198765432');
  expect(phoneFault('9198765432')).toBeNull();
});

test.each([
  ['5876543210', 'phone/first-digit'],
  ['987654321', 'phone/length'],
  ['+91 98765432', 'phone/length'],
  ['98765abcde', 'phone/digits-only'],
])('%s is refused as %s', (typed, code) => expect(phoneFault(normalisePhone(typed))).toBe(code));

test('any mobile number is read the same in every script and with every prefix', () => {
  const zeros = fc.constantFrom('0', '०', '૦', '੦', '௦', '౦', '೦');
  fc.assert(
    fc.property(
      fc.integer({ min: 6e9, max: 1e10 - 1 }),
      fc.constantFrom('', '0', '91', '+91 '),
      zeros,
      (number, prefix, zero) => {
        const typed = `${prefix}${number}`.replace(/\d/g, (digit) =>
          String.fromCharCode(zero.charCodeAt(0) + Number(digit)),
        );
        expect(normalisePhone(typed)).toBe(String(number));
      },
    ),
    { seed: 1 },
  );
});
