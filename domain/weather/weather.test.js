import { describe, expect, it } from 'vitest';
import { addDays } from '../time.js';
import { daysAhead, noSprayDay, skyOf } from './forecast.js';
import { mergeForecast } from './merge.js';

const TODAY = '2026-08-01';
const day = (offset, changes) => ({
  date: addDays(TODAY, offset),
  minC: 24,
  maxC: 31,
  rainMm: null,
  summary: 'Clear sky',
  issuedAt: 100,
  ...changes,
});

it.each([
  ['Generally cloudy sky with Light Rain or Drizzle', 'lightRain'],
  ['Generally cloudy sky with modera35te rain', 'rain'],
  ['Partly cloudy sky with one or two spells of rain or thundershowers', 'thunder'],
  ['Fog/mist in the morning and mainly clear sky later', 'fog'],
  ['Partly cloudy sky with haze', 'partlyCloudy'],
  ['Sunny, no chance of rain or thunderstorms', 'clear'],
  ['No rain in the morning, showers later', 'rain'],
  ['Rain not expected', 'dry'],
  ['हल्की बारिश', 'rain'],
  ['बारिश की संभावना नहीं', 'dry'],
  ['Pleasant', null],
])('"%s" is %s', (summary, sky) => {
  expect(skyOf({ summary, rainMm: null })).toBe(sky);
});

it('shows five days from today, and never a past one', () => {
  const days = [-1, 0, 1, 3, 4, 5].map((offset) => day(offset));
  expect(daysAhead(days, TODAY)).toEqual(days.slice(1, 5));
  expect(daysAhead(days, addDays(TODAY, 6))).toEqual([]);
});

it('warns against spraying for rain today or tomorrow, in mm or in words', () => {
  const warned = (...days) => noSprayDay(days, TODAY)?.date ?? null;
  expect(warned(day(0), day(1, { rainMm: 0.4 }))).toBe('2026-08-02');
  expect(warned(day(0, { summary: 'Drizzle', rainMm: 0 }))).toBe(TODAY);
  expect(warned(day(-1, { rainMm: 9 }), day(0, { rainMm: 0 }), day(2, { rainMm: 9 }))).toBeNull();
});

describe('revisions', () => {
  const merge = (changes) => mergeForecast([day(0)], [day(0, changes)], 500);

  it('let a later one replace an earlier, but not the other way round', () => {
    expect(merge({ maxC: 35, issuedAt: 200 })).toMatchObject({
      days: [{ maxC: 35 }],
      counts: { changed: 1 },
    });
    expect(merge({ maxC: 35, issuedAt: 50 })).toMatchObject({
      days: [{ maxC: 31 }],
      counts: { unchanged: 1 },
    });
  });

  it('count one with no issue time as issued now', () => {
    expect(merge({ maxC: 35, issuedAt: null }).days).toMatchObject([{ maxC: 35, issuedAt: 500 }]);
    expect(merge({ issuedAt: null }).days).toEqual([day(0)]);
  });
});
