// Reads and checks a mandi file. Nothing here touches a server.
import { formatRupees, groupDigits } from '../money.js';
import { MAX_SERIES } from '../prices/limits.js';
import { sameFigures } from '../prices/merge.js';
import { seriesId } from '../prices/series.js';
import { checkDateOrder } from './dateOrder.js';
import { unmatchedProblem, unmatchedSpellings } from './districts.js';
import { PRICE_COLUMNS, quoteReader } from './priceRow.js';
import { byLine, FileError, problem, readRows } from './problems.js';
import { districtDays } from './steps.js';
import { readTable } from './table.js';

const LEAST_LIKELY_PAISE = 100 * 100;

function doubtAbout({ commodity, market, minPaise, maxPaise, modalPaise }) {
  const modalIs = (reason) =>
    `${commodity}, ${market}: The modal price ${formatRupees(modalPaise)} is ${reason}.`;
  if (modalPaise < LEAST_LIKELY_PAISE)
    return modalIs('under ₹100 a quintal, so it may be for a kg or a bunch');
  if (minPaise && modalPaise < minPaise) return modalIs(`below its own minimum of ${formatRupees(minPaise)}`);
  if (maxPaise && modalPaise > maxPaise) return modalIs(`above its own maximum of ${formatRupees(maxPaise)}`);
  return null;
}

function reasonsToHold(line, quote, { today, accepts = () => false }) {
  const doubt = !accepts(line) && doubtAbout(quote);
  return [
    !quote.districtId && unmatchedProblem(line, quote),
    // A mistyped year would stay the newest quote until that year came.
    quote.date > today && problem(line, 'future-date', `The date ${quote.date} is in the future.`),
    doubt && problem(line, 'doubtful', doubt),
  ].filter(Boolean);
}

/** One district's quotes of one day, each series once. Of two rows for a series the later is used. */
function withoutRepeats(rows, problems) {
  const kept = new Map();
  for (const row of rows) {
    const id = seriesId(row.quote);
    const earlier = kept.get(id);
    if (earlier && !sameFigures(earlier.quote, row.quote)) {
      const message = `Line ${row.line} gives other prices for the same quote, and is used.`;
      problems.push(problem(earlier.line, 'replaced', message));
    }
    kept.set(id, row);
  }
  if (kept.size <= MAX_SERIES) return [...kept.values()];
  const { district, date } = rows[0].quote;
  throw new FileError(
    'crowded-day',
    `${district} has more than ${groupDigits(MAX_SERIES)} quotes on ${date}.`,
  );
}

function checkRows({ rows, problems: tableProblems = [], headings = {}, unrecognised = [] }, choices) {
  const { items, problems } = readRows(rows, quoteReader(headings, choices));
  const passed = [];
  for (const { line, item: quote } of items) {
    const reasons = reasonsToHold(line, quote, choices);
    if (reasons.length > 0) problems.push(...reasons);
    else passed.push({ line, quote, districtId: quote.districtId, date: quote.date });
  }
  const ready = districtDays(passed)
    .flat()
    .flatMap((ofDay) => withoutRepeats(ofDay, problems));
  const quotes = items.map(({ item }) => item);
  return {
    quotes,
    ready: ready.map(({ quote }) => quote),
    problems: [...tableProblems, ...problems].sort(byLine),
    unmatched: unmatchedSpellings(quotes),
    unrecognised,
  };
}

/**
 * Gives every readable row in `quotes`, and those that may be published in `ready`. Beside readTable's
 * choices it takes `today`, `monthFirst` or `dayFirst`, the operator's district `matches`, and
 * `accepts(line)`, which lets a doubtful row through.
 */
export function readPrices(bytes, choices) {
  const table = readTable(bytes, PRICE_COLUMNS, choices);
  checkDateOrder(table.rows, 'date', choices);
  return checkRows(table, choices);
}

/** The same for one price typed by hand, as text under the names of PRICE_COLUMNS. */
export const readTypedPrice = (values, choices) => checkRows({ rows: [{ line: 1, values }] }, choices);
