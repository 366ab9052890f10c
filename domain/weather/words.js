import { formatDay } from '../dates.js';
import { skyOf } from './forecast.js';

export const formatDegrees = (celsius) => `${Math.round(celsius)}°`;

/** A word or two in the member's language. A summary that we cannot place stays as it was written. */
export function skyInWords(t, day) {
  const sky = skyOf(day);
  return sky ? t(`prices.sky.${sky}`) : day.summary;
}

export const rainInWords = (t, { rainMm }) =>
  rainMm === null ? t('prices.rainNotReported') : t('prices.rain', { mm: rainMm });

export function dayInWords(t, day, today) {
  const range = t('prices.degrees', { min: Math.round(day.minC), max: Math.round(day.maxC) });
  const parts = [skyInWords(t, day), range, day.rainMm > 0 && rainInWords(t, day)];
  return `${formatDay(t, day.date, today)}: ${parts.filter(Boolean).join(', ')}`;
}

export const sprayWarning = (t, wetDay, today) =>
  t(wetDay.date === today ? 'prices.noSprayToday' : 'prices.noSprayTomorrow');
