import { districtName } from '../places/index.js';
import { daysAhead, noSprayDay } from '../weather/forecast.js';
import { dayInWords, sprayWarning } from '../weather/words.js';
import { cropPriceInWords } from './words.js';

/** What Listen reads out: the day's weather and the member's prices, each a `{ crop, quote }`. */
export function spokenBulletin(t, { districtId, days, prices }, view) {
  const [day] = daysAhead(days, view.today);
  const wetDay = noSprayDay(days, view.today);
  const sentences = [
    districtName(t, districtId),
    day ? dayInWords(t, day, view.today) : t('prices.noForecast'),
    wetDay && sprayWarning(t, wetDay, view.today),
    ...prices.map((price) => cropPriceInWords(t, price, view)),
  ];
  return sentences.filter(Boolean).join('.\n');
}

/** Prices to send on. A message is read days later too, so it never says "today". */
export const sharedBulletin = (t, { districtId, prices }, { unit }) =>
  [
    t('prices.sharedTitle', { district: districtName(t, districtId) }),
    ...prices.filter(({ quote }) => quote).map((price) => cropPriceInWords(t, price, { unit })),
    `– ${t('common.appName')}`,
  ].join('\n');
