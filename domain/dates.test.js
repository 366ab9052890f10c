import { expect, test } from 'vitest';
import { formatDuration, formatMoment } from './dates.js';
import { indianDay } from './time.js';
import { englishTranslator, loadTranslator } from './translator.js';

const at = (time) => Date.parse(`${time}+05:30`);

test('the day turns at midnight in India', () => {
  expect(indianDay(Date.parse('2024-12-02T18:29:59Z'))).toBe('2024-12-02');
  expect(indianDay(Date.parse('2024-12-02T18:30:00Z'))).toBe('2024-12-03');
});

test.each([
  ['2025-03-10T00:05', '12:05 am'],
  ['2025-03-09T16:30', 'Yesterday, 4:30 pm'],
  ['2025-01-02T12:00', '2 Jan, 12:00 pm'],
  ['2024-12-03T09:00', '3 Dec 2024, 9:00 am'],
])('%s reads as "%s" on 10 March 2025', (time, text) => {
  expect(formatMoment(englishTranslator, at(time), at('2025-03-10T18:00'))).toBe(text);
});

test('Hindi names the part of the day', async () => {
  expect(formatMoment(await loadTranslator('hi'), at('2025-03-10T16:05'), at('2025-03-10T18:00'))).toBe(
    'शाम 4:05',
  );
});

test('a length shows hours only when it has some', () => {
  expect([7, 187, 3787].map(formatDuration)).toEqual(['0:07', '3:07', '1:03:07']);
});
