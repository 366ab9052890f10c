import { AppError } from '../errors.js';
import { formatRupees } from '../money.js';
import { sumOf } from '../sumOf.js';
import { DELIVERY_PAISE, FREE_DELIVERY_FROM_PAISE } from './limits.js';

export const linePaise = ({ qty, pricePaise }) => qty * pricePaise;

export const shortOfFreeDelivery = (subtotalPaise) => Math.max(0, FREE_DELIVERY_FROM_PAISE - subtotalPaise);

export function totalsOf(lines) {
  const subtotalPaise = sumOf(lines, linePaise);
  const deliveryPaise = lines.length > 0 && shortOfFreeDelivery(subtotalPaise) > 0 ? DELIVERY_PAISE : 0;
  return { subtotalPaise, deliveryPaise, totalPaise: subtotalPaise + deliveryPaise };
}

/** What the lines cost below their printed price. */
export const savingsOf = (lines) =>
  sumOf(lines, ({ qty, mrpPaise, pricePaise }) => qty * (mrpPaise - pricePaise));

export const priceChanged = (totalPaise) =>
  new AppError('order/price-changed', { totalPaise, total: formatRupees(totalPaise) });
