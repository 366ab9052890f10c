import { expect, test } from 'vitest';
import { parse } from '../fields.js';
import { englishTranslator as t } from '../translator.js';
import { moveTo, newOrder } from './lifecycle.js';
import { MAX_CART_LINES } from './limits.js';
import { checkedLines } from './lines.js';
import { takeAnswer } from './payment.js';
import { receiptOf, receiptText } from './receipt.js';
import { moveOrdersSchema } from './schemas.js';
import { shopSchema } from './shop.js';
import { totalsOf } from './totals.js';

const NOW = Date.parse('2025-09-23T20:00:00Z');
const seller = {
  name: 'Kisan Stores',
  address: 'Market Yard, Nashik',
  licence: 'F-12',
  gstin: '27AAAAA0000A1Z5',
};
const sale = {
  number: '48217730',
  seller,
  address: { name: 'Asha', village: 'Ozar' },
  lines: [{ productId: 'UREA', name: 'Urea', packSize: '45 kg', qty: 3, pricePaise: 266_50 }],
};

test.each([
  [998_99, 49_00],
  [999_00, 0],
])('a subtotal of %i paise pays %i for delivery', (pricePaise, deliveryPaise) => {
  expect(totalsOf([{ qty: 1, pricePaise }])).toEqual({
    subtotalPaise: pricePaise,
    deliveryPaise,
    totalPaise: pricePaise + deliveryPaise,
  });
});

test('an empty cart costs nothing', () => {
  expect(totalsOf([]).totalPaise).toBe(0);
});

test('a cart refuses a 21st unit and a line too many, but can always shrink', () => {
  const full = Array.from({ length: MAX_CART_LINES }, (_, index) => ({ productId: `P-${index}`, qty: 1 }));
  expect(() => checkedLines([], [{ productId: 'P-0', qty: 21 }])).toThrow('cart/too-many');
  expect(() => checkedLines(full, [{ productId: 'NEW', qty: 1 }])).toThrow('cart/full');
  expect(checkedLines(full, [{ productId: 'P-0', qty: 0 }])).toHaveLength(MAX_CART_LINES - 1);
});

test('a receipt names the seller and never calls unpaid cash paid', () => {
  expect(receiptText(receiptOf(t, newOrder({ ...sale, payMethod: 'cod' }, NOW))).split('\n\n')).toEqual([
    'Kisan Stores\nMarket Yard, Nashik\nLicence F-12\nGSTIN 27AAAAA0000A1Z5',
    'Order: 4821 7730\nDate: 24 Sep 2025, 1:30 am\nBuyer: Asha, Ozar',
    'Urea (45 kg · 3 × ₹266.50): ₹799.50',
    'Subtotal: ₹799.50\nDelivery: ₹49\nTotal: ₹848.50',
    'Status: Order placed\nPayment: Cash on delivery\nTo pay: ₹848.50',
  ]);
});

test('the receipt of a cancelled order shows the payment and its refund', () => {
  const paid = takeAnswer(
    newOrder({ ...sale, payMethod: 'online' }, NOW),
    { paid: true, paymentRef: 'pay_1', amountPaise: 848_50 },
    NOW,
  );
  expect(receiptText(receiptOf(t, moveTo(paid, { status: 'cancelled' }, NOW)))).toContain(
    'Status: Cancelled\nPayment (pay_1): Online payment\nAmount paid: ₹848.50\nRefund of ₹848.50 is pending',
  );
});

test('an operator gives a reason to cancel, and a well-formed tax number', () => {
  expect(() => parse(moveOrdersSchema, { orderIds: ['one'], status: 'cancelled' })).toThrow('field/required');
  expect(parse(shopSchema, { seller: { ...seller, gstin: ' 27aaaaa0000a1z5' } })).toStrictEqual({ seller });
  expect(() => parse(shopSchema, { seller: { ...seller, gstin: '27AAAAA' } })).toThrow('shop/gstin');
});
