import fc from 'fast-check';
import { expect, test } from 'vitest';
import { totalsOf } from '../orders/totals.js';
import { sumOf } from '../sumOf.js';
import { pooledLines, priceShares, whoChanged } from './shares.js';

const prices = fc.array(fc.oneof(fc.integer({ min: 1, max: 20_00 }), fc.integer({ min: 1, max: 400_00 })), {
  minLength: 1,
  maxLength: 3,
});
const wishes = fc.array(fc.array(fc.nat(3), { maxLength: 3 }), { maxLength: 12 });

const sharesOf = (priceList, quantities) =>
  quantities.map((own, person) => ({
    uid: `person-${person}`,
    lines: priceList
      .map((pricePaise, index) => ({ productId: `P-${index}`, pricePaise, qty: own[index] }))
      .filter(({ qty }) => qty > 0),
  }));

test('the shares always add up to the order’s total, and each is within a paisa of fair', () => {
  let withFee = 0;
  const property = fc.property(prices, wishes, (priceList, quantities) => {
    const shares = priceShares(sharesOf(priceList, quantities));
    const order = totalsOf(pooledLines(shares));
    if (order.deliveryPaise > 0 && shares.length > 1) withFee += 1;

    expect(sumOf(shares, ({ totalPaise }) => totalPaise)).toBe(order.totalPaise);
    for (const { subtotalPaise, deliveryPaise } of shares) {
      expect(Number.isInteger(deliveryPaise)).toBe(true);
      expect(
        Math.abs(deliveryPaise - (order.deliveryPaise * subtotalPaise) / order.subtotalPaise),
      ).toBeLessThan(1);
    }
  });
  fc.assert(property, { seed: 20250923, numRuns: 2000 });
  expect(withFee).toBeGreaterThan(500);
});

test('a changed, a dropped and a new share are named, and a reordered one is not', () => {
  const before = sharesOf([100, 200], [[1, 1], [1, 1], [2]]);
  const [same, changed, , added] = sharesOf([100, 200], [[1, 1], [1, 2], [], [1]]);
  same.lines.reverse();
  expect(whoChanged(before, [same, changed, added])).toEqual(['person-1', 'person-2', 'person-3']);
});
