// Reads and checks a mandi file. Nothing here touches a server.
import { groupBy } from '../groupBy.js';
import { formatRupees, groupDigits } from '../money.js';
import { MAX_SERIES } from '../prices/limits.js';
import { sameFigures } from '../prices/merge.js';
import { seriesId } from '../prices/series.js';
import { checkDateOrder } from './dateOrder.js';
import { unmatchedProblem, unmatchedSpellings } from './districts.js';
import { PRICE_COLUMNS, quoteReader } from './priceRow.js';
import { byLine, FileError, problem, readRows } from './problems.js';
import { districtDay } from './steps.js';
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

function checkCrowding(quotes) {
  const [crowded] = [...groupBy(quotes, districtDay).values()].find((day) => day.length > MAX_SERIES) ?? [];
  if (!crowded) return quotes;
  const limit = groupDigits(MAX_SERIES);
  throw new FileError('crowded-day', `${crowded.district} has more than ${limit} quotes on ${crowded.date}.`);
}

function checkRows({ rows, problems: tableProblems = [], headings = {}, unrecognised = [] }, choices) {
  const { items, problems } = readRows(rows, quoteReader(headings, choices));
  const ready = new Map();
  for (const { line, item: quote } of items) {
    const reasons = reasonsToHold(line, quote, choices);
    problems.push(...reasons);
    if (reasons.length > 0) continue;
    const key = `${quote.districtId}|${quote.date}|${seriesId(quote)}`;
    const earlier = ready.get(key);
    if (earlier && !sameFigures(earlier.quote, quote)) {
      problems.push(
        problem(earlier.line, 'replaced', `Line ${line} gives other prices for the same quote, and is used.`),
      );
    }
    ready.set(key, { line, quote });
  }
  const quotes = items.map(({ item }) => item);
  return {
    quotes,
    ready: checkCrowding([...ready.values()].map(({ quote }) => quote)),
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
