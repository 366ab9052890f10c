import { addDays } from '../time.js';
import { CHART_DAYS } from './limits.js';

/**
 * The chart of a series from its `figures`, one for each of the 30 days up to `until`. The `latest` quote
 * overrides them, since it may have been fetched later. A point's `across` and `up` run from 0 to 1.
 * Only neighbouring days share one of the `runs`, so no line is drawn through a day with no price.
 */
export function trendOf(figures, latest, until) {
  const from = addDays(until, 1 - CHART_DAYS);
  const quoted = Array.from({ length: CHART_DAYS }, (_, index) => {
    const date = addDays(from, index);
    return {
      date,
      across: index / (CHART_DAYS - 1),
      paise: date === latest.date ? latest.modalPaise : figures?.[index],
    };
  }).filter(({ paise }) => paise);

  const [lowPaise, highPaise] = [Math.min, Math.max].map((extreme) =>
    extreme(...quoted.map(({ paise }) => paise)),
  );
  const height = (paise) => (highPaise === lowPaise ? 0.5 : (paise - lowPaise) / (highPaise - lowPaise));
  const points = quoted.map((day) => ({ ...day, up: height(day.paise) }));

  const runs = [];
  for (const point of points) {
    if (runs.at(-1)?.at(-1).date === addDays(point.date, -1)) runs.at(-1).push(point);
    else runs.push([point]);
  }
  return { from, until, lowPaise, highPaise, points, runs, hasGaps: points.length < CHART_DAYS };
}
