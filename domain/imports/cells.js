// Values as spreadsheets and people write them. `label` names the column in a refusal.
import { parseRupees } from '../money.js';
import { toAsciiDigits } from '../text/digits.js';
import { RowError } from './problems.js';

const NOT_REPORTED = /^(|[-–—]+|n\.?\/?a\.?|nr|null|nan|not reported)$/i;
const THOUSANDS_SPACE = /(\d) (?=\d)/g;
const BARE_RUPEES = /^\d{1,9}$/;
const EXPONENT = /^-?\d+(\.\d+)?e[+-]?\d{1,2}$/i;

/** One line of plain text: no control characters, full-width letters or runs of spaces. */
export const cleanLine = (text) =>
  text
    .normalize('NFKC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

export const badValue = (label, text, wanted) =>
  new RowError('bad-value', `${label} "${text.slice(0, 60)}" is not ${wanted}.`);

export function required(label, value) {
  if (value === null || value === '') throw new RowError('missing-value', `${label} is missing.`);
  return value;
}

export function readLine(label, text, maxLength) {
  const line = cleanLine(text);
  if (line.length > maxLength) throw badValue(label, line, `within ${maxLength} characters`);
  return line;
}

function figure(text, unit) {
  const bare = toAsciiDigits(cleanLine(text))
    .replace(unit, '')
    .replace('−', '-')
    .replace(THOUSANDS_SPACE, '$1,')
    .trim();
  return EXPONENT.test(bare) ? String(Number(bare)) : bare;
}

/** Rupees in paise, or null for an empty cell or "N/A". `unit` matches what may stand beside the figure. */
export function readPaise(label, text, unit = '') {
  // Nearly every cell is bare rupees, and tidying them all would take a third of a file's time.
  if (BARE_RUPEES.test(text)) return text * 100;
  const amount = figure(text, unit);
  if (NOT_REPORTED.test(amount)) return null;
  // 2.500 is two and a half rupees to some and 2,500 to others.
  const paise = /^[1-9]\d{0,2}\.\d{3}$/.test(amount) ? null : parseRupees(amount);
  if (paise === null) throw badValue(label, text, 'an amount in rupees such as 2,150.50');
  return paise;
}

/** A decimal number, or null for an empty cell or "N/A". */
export function readNumber(label, text, unit = '') {
  const number = figure(text, unit);
  if (NOT_REPORTED.test(number)) return null;
  if (!/^[+-]?(\d+|\d{1,3}(,\d{2,3})*,\d{3}|(?=\.))(\.\d+)?$/.test(number)) {
    throw badValue(label, text, 'a number such as 12.5');
  }
  return Number(number.replaceAll(',', ''));
}
