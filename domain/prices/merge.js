// How published quotes join those already kept. Neither the order of files nor a repeat changes the result.
import { commodityId } from '../crops/commodities.js';
import { groupBy } from '../groupBy.js';
import { daysBetween } from '../time.js';
import { CHART_DAYS, MAX_SERIES } from './limits.js';
import { seriesId } from './series.js';

export const sameFigures = (a, b) =>
  a.modalPaise === b.modalPaise && a.minPaise === b.minPaise && a.maxPaise === b.maxPaise;

export const latestDateFirst = (a, b) => Number(a.date < b.date) - Number(a.date > b.date);

const bySeries = (quotes) => quotes.reduce((all, quote) => all.set(seriesId(quote), quote), new Map());

/** One district's quotes of one day with `incoming` laid over them, and which of those are news. */
export function mergeDay(kept, incoming) {
  const quotes = bySeries(kept);
  const added = [];
  const changed = [];
  for (const quote of incoming) {
    const id = seriesId(quote);
    const earlier = quotes.get(id);
    if (earlier && sameFigures(earlier, quote)) continue;
    (earlier ? changed : added).push(quote);
    quotes.set(id, quote);
  }
  return { quotes: [...quotes.values()], added, changed };
}

// Written out, because spreading a quote is several times slower.
const withPrevious = (quote, previous) => ({
  market: quote.market,
  commodity: quote.commodity,
  variety: quote.variety,
  grade: quote.grade,
  date: quote.date,
  minPaise: quote.minPaise,
  maxPaise: quote.maxPaise,
  modalPaise: quote.modalPaise,
  previous: previous ? { date: previous.date, modalPaise: previous.modalPaise } : null,
});

function advance(latest, quote) {
  if (!latest || quote.date > latest.date) return withPrevious(quote, latest);
  if (quote.date === latest.date) return withPrevious(quote, latest.previous);
  return quote.date >= (latest.previous?.date ?? '') ? withPrevious(latest, quote) : latest;
}

/** The latest quote of each series with the one before it, newest first. */
export function mergeLatest(kept, incoming) {
  const latest = bySeries(kept);
  for (const quote of incoming) {
    const id = seriesId(quote);
    latest.set(id, advance(latest.get(id), quote));
  }
  return [...latest.values()].sort(latestDateFirst).slice(0, MAX_SERIES);
}

/** The last day in `latest` for each `keyOf(commodity)`. */
export function lastDatesBy(latest, keyOf) {
  const dates = new Map();
  for (const { commodity, date } of latest) {
    const key = keyOf(commodity);
    if (!dates.has(key)) dates.set(key, date);
  }
  return dates;
}

/**
 * Parts `latest` into what members see and the series that have been silent for a month while their
 * commodity traded on. A commodity's last known price stays current however old it is.
 */
export function splitDormant(latest) {
  const lastTraded = lastDatesBy(latest, commodityId);
  const isCurrent = groupBy(latest, ({ commodity, date }) => {
    const last = lastTraded.get(commodityId(commodity));
    return date === last || daysBetween(date, last) < CHART_DAYS;
  });
  return { current: isCurrent.get(true) ?? [], dormant: isCurrent.get(false) ?? [] };
}
