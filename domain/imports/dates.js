// Dates as Indian files write them. Everything is calendar arithmetic, so no time zone can move a day.
import { toAsciiDigits } from '../text/digits.js';
import { addDays, daysBetween, HOUR, indianDay, MINUTE, SECOND, startOfIndianDay } from '../time.js';
import { badValue, cleanLine, required } from './cells.js';

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const CLOCK = /[t ,]+(\d{1,2}):(\d\d)(?::(\d\d(?:\.\d+)?))? ?(am|pm)? ?(z|utc|gmt|ist|[+-]\d\d:?\d\d)?$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const SPREADSHEET_DAY_ZERO = '1899-12-30';

const monthNumber = (word) => (word.length < 3 ? 0 : MONTHS.findIndex((name) => name.startsWith(word)) + 1);
const plainly = (text) => toAsciiDigits(cleanLine(text)).toLowerCase();
const isWord = (part) => /^[a-z]/.test(part);

function dayIfReal(year, month, date) {
  const moment = new Date(Date.UTC(year, month - 1, date));
  const exists = moment.getUTCMonth() === month - 1 && moment.getUTCDate() === date;
  return exists && year >= 1990 && year < 2100 ? moment.toISOString().slice(0, 10) : null;
}

function nearestDay(near, month, date) {
  const distance = (day) => Math.abs(daysBetween(near, day));
  const days = [-1, 0, 1].map((step) => dayIfReal(Number(near.slice(0, 4)) + step, month, date));
  return days.filter(Boolean).sort((a, b) => distance(a) - distance(b))[0] ?? null;
}

function parseDay(text, { monthFirst, near }) {
  if (/^\d{5}(\.\d+)?$/.test(text)) return parseDay(addDays(SPREADSHEET_DAY_ZERO, Math.floor(text)), {});
  const spaced = text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3').replace(/(\d)(st|nd|rd|th)\b/, '$1');
  const parts = spaced.replace(WEEKDAY, '').match(/\d+|\p{L}+/gu) ?? [];
  if (parts.length < 2 || parts.length > 3) return null;

  const [first, second, third] = parts;
  let [date, month, year] = parts;
  if (/^\d{4}$/.test(first)) [year, month, date] = [first, second, third];
  else if (isWord(first) || (monthFirst && !isWord(second))) [month, date] = [first, second];

  const monthAndDate = [isWord(month) ? monthNumber(month) : Number(month), Number(date)];
  if (!year) return near ? nearestDay(near, ...monthAndDate) : null;
  return dayIfReal(Number(year.length === 2 ? `20${year}` : year), ...monthAndDate);
}

function timeOn(day, [, hour, minute, second = 0, half, zone = 'ist']) {
  const hours = half ? (hour % 12) + (half === 'pm' ? 12 : 0) : Number(hour);
  const offset = /^[+-]/.test(zone) ? `${zone.slice(0, 3)}:${zone.slice(-2)}` : 'Z';
  const midnight = zone === 'ist' ? startOfIndianDay(day) : Date.parse(`${day}T00:00:00${offset}`);
  return hours < 24 ? midnight + hours * HOUR + minute * MINUTE + Math.floor(second * SECOND) : NaN;
}

/**
 * A date, with or without a clock time, in epoch milliseconds. It is Indian time unless it names a zone.
 * The day comes before the month unless `monthFirst`. A date with no year is the one nearest to `near`.
 */
export function readTime(label, text, options = {}) {
  const written = required(label, plainly(text));
  const clock = CLOCK.exec(written);
  const day = parseDay(written.replace(CLOCK, ''), options);
  const time = day && (clock ? timeOn(day, clock) : startOfIndianDay(day));
  if (!time) throw badValue(label, text, 'a date such as 23/09/2025');
  return time;
}

/** The two numbers that a date such as `03/12/2024` starts with, or null if its form tells day from month. */
export function dayAndMonthNumbers(text) {
  const written = plainly(text).replace(WEEKDAY, '');
  return /^\W*(\d{1,2})\W+(\d{1,2})\b/.exec(written)?.slice(1).map(Number) ?? null;
}

export const readDay = (label, text, options) => indianDay(readTime(label, text, options));
