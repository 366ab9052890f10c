// A pack size or a dose is stored as text in one spelling, such as `45 kg`, `250 ml` or `1 piece`.
import { groupDigits } from '../money.js';
import { toAsciiDigits } from '../text/digits.js';

/** `size` is in the smallest unit of the `measure`. */
const UNITS = {
  kg: { measure: 'weight', size: 1000, spellings: /^(kgs?|kilos?|kilogram(me)?s?)$/ },
  g: { measure: 'weight', size: 1, spellings: /^(g|gms?|grm|gram(me)?s?)$/ },
  l: { measure: 'volume', size: 1000, spellings: /^(l|lt|ltrs?|lit|litres?|liters?)$/ },
  ml: { measure: 'volume', size: 1, spellings: /^(mls?|millilitres?|milliliters?)$/ },
  m: { measure: 'length', size: 1, spellings: /^(m|mtrs?|metres?|meters?)$/ },
  seed: { measure: 'seeds', size: 1, spellings: /^seeds?$/ },
  piece: { measure: 'pieces', size: 1, spellings: /^(pieces?|pcs?|nos?|units?)$/ },
};

const QUANTITY = /^((?:\d{1,6}|\d{1,3},\d{3})(?:\.\d{1,3})?)\s*([a-z]+)\.?$/;

/** `{ amount, unit, measure, size }` for text such as `1.5 Ltr`, or null. */
export function parseQuantity(text) {
  const [, digits, word] = QUANTITY.exec(toAsciiDigits(text).trim().toLowerCase()) ?? [];
  const unit = word && Object.keys(UNITS).find((name) => UNITS[name].spellings.test(word));
  const amount = Number(digits?.replace(',', ''));
  if (!unit || !amount) return null;
  const { measure, size } = UNITS[unit];
  return { amount, unit, measure, size: Math.round(amount * size * 1000) / 1000 };
}

/** The stored spelling. Text that is no quantity is left for the schema to refuse. */
export function tidyQuantity(text) {
  const quantity = parseQuantity(text);
  return quantity ? `${quantity.amount} ${quantity.unit}` : text;
}

/** Weighed or measured out, rather than counted. */
export const isPoured = (measure) => measure === 'weight' || measure === 'volume';

/** The largest unit of a measure: what a price is quoted in. */
export function mainUnit(measure) {
  const unit = Object.keys(UNITS).find((name) => UNITS[name].measure === measure);
  return { unit, size: UNITS[unit].size };
}

function formatAmount(t, amount, unit) {
  const [whole, fraction] = String(amount).split('.');
  const digits = fraction ? `${groupDigits(whole)}.${fraction}` : groupDigits(whole);
  return t(`catalogue.units.${unit}`, { amount: digits, count: amount });
}

/** A stored pack size or dose in the member's language. */
export function formatPack(t, text) {
  const quantity = parseQuantity(text);
  return quantity ? formatAmount(t, quantity.amount, quantity.unit) : text;
}

/** A worked-out quantity in the unit that reads best: 1500 of weight is `1.5 kg`. */
export function formatQuantity(t, size, measure) {
  const units = Object.entries(UNITS).filter(([, unit]) => unit.measure === measure);
  const [name, unit] = units.find(([, one]) => one.size <= size) ?? units[units.length - 1];
  return formatAmount(t, Number((size / unit.size).toFixed(3)), name);
}
