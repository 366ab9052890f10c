// Indian files put the day first. A file that shows signs of the other order is refused until the
// operator says which it is, since its 1/2/2025 would be misread with no other trace.
import { formatDate, formatDates } from '../dates.js';
import { addDays, daysBetween } from '../time.js';
import { englishTranslator } from '../translator.js';
import { dayAndMonthNumbers, readDay } from './dates.js';
import { FileError, readRows } from './problems.js';

const RECENT_DAYS = 7;

/** Each different date that starts with two numbers, as a row of `{ text, numbers }` at its first line. */
function numericDates(rows, field) {
  const firstLines = new Map();
  for (const { line, values } of rows) {
    if (values[field] && !firstLines.has(values[field])) firstLines.set(values[field], line);
  }
  return [...firstLines]
    .map(([text, line]) => ({ line, values: { text, numbers: dayAndMonthNumbers(text) } }))
    .filter(({ values }) => values.numbers);
}

function readBothWays(dates, near) {
  const read = (text, monthFirst) => readDay('The date', text, { monthFirst, near });
  const { items } = readRows(dates, ({ text }) => ({
    text,
    usual: read(text, false),
    swapped: read(text, true),
  }));
  return items.map(({ line, item }) => ({ line, ...item }));
}

const spanOf = (days) => daysBetween(days[0], days.at(-1));

/** The date that speaks against the day coming first, with its `sign` in words, if one does. */
function findDoubt(dates, today, lastDay) {
  const [usual, swapped] = ['usual', 'swapped'].map((way) => dates.map((date) => date[way]).sort());
  const differing = dates.filter((date) => date.usual !== date.swapped);
  if (differing.length === 0 || spanOf(swapped) > spanOf(usual)) return null;

  const early = differing.find((date) => date.usual > lastDay && date.swapped <= lastDay);
  if (early) return { ...early, sign: `which is ${daysBetween(today, early.usual)} days in the future` };
  if (spanOf(swapped) < Math.min(12, spanOf(usual))) {
    const run = formatDates(englishTranslator, swapped);
    return { ...differing[0], sign: `and the file has one day in each of several months in place of ${run}` };
  }
  const recently = addDays(today, -RECENT_DAYS);
  const fresh =
    usual.at(-1) < recently && differing.find((date) => date.swapped >= recently && date.swapped <= lastDay);
  return fresh ? { ...fresh, sign: `which is ${daysBetween(fresh.usual, today)} days ago` } : null;
}

/** `daysAhead` is how far past `today` the column's dates may lie. `monthFirst` or `dayFirst` is the operator's word. */
export function checkDateOrder(rows, field, { today, monthFirst, dayFirst }, daysAhead = 0) {
  const dates = monthFirst ? [] : numericDates(rows, field);
  const withLarge = (position) => dates.find(({ values }) => values.numbers[position] > 12);
  if (withLarge(0)) return;
  const telling = withLarge(1);
  if (telling) {
    const message = `The date "${telling.values.text}" has its month first, and Indian files put the day first.`;
    throw new FileError('month-first', message, { line: telling.line });
  }

  const doubt = !dayFirst && findDoubt(readBothWays(dates, today), today, addDays(today, daysAhead));
  if (!doubt) return;
  const [usual, swapped] = [doubt.usual, doubt.swapped].map((day) => formatDate(englishTranslator, day));
  const message = `The date "${doubt.text}" seems to have its month first, and to mean ${swapped}. With the day first it is ${usual}, ${doubt.sign}.`;
  throw new FileError('date-order', message, { line: doubt.line });
}
