// Prices in words, for screens, Listen, sharing and alerts alike.
import { commodityName } from '../crops/commodities.js';
import { cropName } from '../crops/index.js';
import { formatDate, formatDay } from '../dates.js';
import { formatRupees } from '../money.js';
import { nameKey } from '../text/nameKey.js';
import { changeInUnit, inUnit } from './units.js';

export const formatPrice = (quintalPaise, unit) => formatRupees(inUnit(quintalPaise, unit));

/** `₹1,500 per 20 kg`. */
export const priceWithUnit = (t, quintalPaise, unit) =>
  t(`prices.priceFor.${unit}`, { price: formatPrice(quintalPaise, unit) });

/** The variety and grade, less the "Other" and the repeated commodity that mandis fill the field with. */
export const kindOf = ({ commodity, variety, grade }) =>
  [variety, grade].filter((name) => !['', 'other', nameKey(commodity)].includes(nameKey(name))).join(' · ');

export function rangeInWords(t, { minPaise, maxPaise }, { unit }) {
  const figure = (paise) => (paise ? formatPrice(paise, unit) : t('prices.notReported'));
  return `${t('prices.min')} ${figure(minPaise)} · ${t('prices.max')} ${figure(maxPaise)}`;
}

/** `Up ₹45 since 22 Sep`, or null for the first quote of a series. */
export function changeInWords(t, quote, { unit, today }) {
  const change = changeInUnit(quote, unit);
  if (change === null) return null;
  const way = ['down', 'same', 'up'][Math.sign(change) + 1];
  return t(`prices.change.${way}`, {
    amount: formatRupees(Math.abs(change)),
    date: formatDate(t, quote.previous.date, today),
  });
}

/** `Cotton, Gondal: ₹7,500 per quintal, Today`. Without `today` the date is in full, for text that is kept. */
export function quoteInWords(t, quote, { unit, today }) {
  const day = today ? formatDay(t, quote.date, today) : formatDate(t, quote.date);
  return `${commodityName(t, quote.commodity)}, ${quote.market}: ${priceWithUnit(t, quote.modalPaise, unit)}, ${day}`;
}

export const cropPriceInWords = (t, { crop, quote }, view) =>
  quote ? quoteInWords(t, quote, view) : `${cropName(t, crop)}: ${t('prices.noPrice')}`;
