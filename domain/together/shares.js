// A share is one person's part of a shared order: `{ uid, lines }`.
import { groupBy } from '../groupBy.js';
import { linePaise, totalsOf } from '../orders/totals.js';
import { sumOf } from '../sumOf.js';

/** Whole parts in proportion to `weights`. The paise left over go to those who lost most by rounding. */
function splitInProportion(paise, weights) {
  const whole = sumOf(weights, Number);
  const parts = weights.map((weight) => ({
    paise: Math.floor((paise * weight) / whole),
    lost: (paise * weight) % whole,
  }));
  const leftOver = paise - sumOf(parts, (part) => part.paise);
  const roundedUp = [...parts].sort((a, b) => b.lost - a.lost).slice(0, leftOver);
  return parts.map((part) => part.paise + (roundedUp.includes(part) ? 1 : 0));
}

/** The shares that hold something, each with what it comes to. Together they make the order's total. */
export function priceShares(all) {
  const shares = all.filter(({ lines }) => lines.length > 0);
  const goods = shares.map(({ lines }) => sumOf(lines, linePaise));
  const fees = splitInProportion(totalsOf(shares.flatMap(({ lines }) => lines)).deliveryPaise, goods);
  return shares.map((share, index) => ({
    ...share,
    subtotalPaise: goods[index],
    deliveryPaise: fees[index],
    totalPaise: goods[index] + fees[index],
  }));
}

/** The order's lines: one for each product, with the `uids` of those who want it. */
export function pooledLines(shares) {
  const wishes = shares.flatMap(({ uid, lines }) => lines.map((line) => ({ uid, line })));
  return [...groupBy(wishes, ({ line }) => line.productId).values()].map((same) => ({
    ...same[0].line,
    qty: sumOf(same, ({ line }) => line.qty),
    uids: same.map(({ uid }) => uid),
  }));
}

/** Equal for two shares only if the same person wants the same things at the same prices. */
export const shareKey = ({ uid, lines }) =>
  [uid, ...lines.map(({ productId, qty, pricePaise }) => `${productId}:${qty}:${pricePaise}`).sort()].join();

/** Whose share was added, changed or dropped. */
export function whoChanged(before, after) {
  const missingFrom = (others) => (share) => !others.some((other) => shareKey(other) === shareKey(share));
  return [
    ...new Set(
      [...before.filter(missingFrom(after)), ...after.filter(missingFrom(before))].map(({ uid }) => uid),
    ),
  ];
}
