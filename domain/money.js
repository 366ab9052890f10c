import { toAsciiDigits } from './text/digits.js';

/** Lakh and crore grouping. Intl would group Kannada the Western way, and Hermes lacks parts of it. */
export const groupDigits = (whole) => String(whole).replace(/\B(?=(\d{2})*\d{3}$)/g, ',');

/** `₹1,23,456`, with paise only when there are some. */
export function formatRupees(paise) {
  const size = Math.abs(paise);
  const fraction = size % 100 === 0 ? '' : `.${String(size % 100).padStart(2, '0')}`;
  return `${paise < 0 ? '−' : ''}₹${groupDigits(Math.floor(size / 100))}${fraction}`;
}

const AMOUNT = /^(?:₹|rs\.?|inr)?\s*(\d{1,12}|\d{1,3}(?:,\d{2,3}){0,3},\d{3})(?:\.(\d{1,2})0*)?\s*(?:\/-)?$/i;

/** Rupees as people write them (`₹1,250.50`, `Rs. 600/-`) in paise, or null. No float is involved. */
export function parseRupees(text) {
  const match = AMOUNT.exec(toAsciiDigits(text).trim());
  if (!match) return null;
  const [, whole, fraction = ''] = match;
  return Number(whole.replaceAll(',', '')) * 100 + Number(fraction.padEnd(2, '0'));
}
