// An alert watches one commodity in one market. It has one of a member's numbered slots, and the
// security rules know only those numbers, which is what caps a member's alerts.
import { number, object } from 'yup';
import { choice, fault } from '../fields.js';
import { commodityId } from '../crops/commodities.js';
import { parseRupees } from '../money.js';
import { MAX_ALERTS, MAX_PRICE_PAISE } from './limits.js';
import { marketId } from './series.js';

export const DIRECTIONS = ['above', 'below'];

const NOT_AN_AMOUNT = fault('alert/amount');

/** `amount` is typed in rupees for the member's unit, which may be a kg, and comes out in paise. */
export const alertFormSchema = object({
  direction: choice(DIRECTIONS),
  amount: number()
    .transform((_, typed) => parseRupees(String(typed)) ?? 0)
    .min(1, NOT_AN_AMOUNT)
    .max(MAX_PRICE_PAISE / 100, NOT_AN_AMOUNT),
});

/** The same for an alert and for the quotes that it watches. */
export const watchKey = ({ districtId, commodity, market }) =>
  `${districtId}|${commodityId(commodity)}|${marketId(market)}`;

export const isReached = ({ direction, targetPaise }, { modalPaise }) =>
  direction === 'above' ? modalPaise >= targetPaise : modalPaise <= targetPaise;

/** The slot of the alert that `wanted` replaces, or else a free one, or undefined when all are taken. */
export function slotFor(alerts, wanted) {
  const slots = Array.from({ length: MAX_ALERTS }, (_, index) => String(index));
  const replaced = alerts.find((alert) => watchKey(alert) === watchKey(wanted));
  return replaced?.slot ?? slots.find((slot) => alerts.every((alert) => alert.slot !== slot));
}
