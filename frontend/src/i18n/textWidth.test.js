import { expect, test } from 'vitest';
import { scaleThatFits } from './textWidth.js';

const CARD_EMS = 15;

test('a text grows only as far as its longest Tamil word fits', () => {
  expect(scaleThatFits('எண்ணுக்கு அனுப்பியுள்ளோம்', CARD_EMS)).toBe(1.5);
});

test.each(['', 'வயலில் என்ன புதிது?', 'सोयाबीन की पत्तियों पर धब्बे', `https://example.org/${'a'.repeat(80)}`])(
  'short words and addresses do not hold a text back: %s',
  (text) => expect(scaleThatFits(text, CARD_EMS)).toBeGreaterThan(2),
);

test('a text never shrinks below its usual size', () => {
  expect(scaleThatFits('க'.repeat(200), CARD_EMS)).toBe(1);
});
