// What an order's fields mean. These work on a stored order and on a member's copy alike.
import { sumOf } from '../sumOf.js';

export const STATUSES = [
  'placed',
  'paid',
  'packed',
  'shipped',
  'delivered',
  'cancelled',
  'payment_failed',
  'returned',
];

export const PAY_METHODS = ['cod', 'online'];

export const isCash = ({ payMethod }) => payMethod === 'cod';

/** An online order that is unpaid and still has its stock. */
export const awaitsPayment = ({ holdUntil }) => holdUntil !== null;

export const canCancel = ({ status }) => status === 'placed' || status === 'paid';

const isReadyToPack = (order) => order.status === (isCash(order) ? 'placed' : 'paid');

export const isUnderWay = (order) => isReadyToPack(order) || ['packed', 'shipped'].includes(order.status);

/** Bought and kept. */
export const isSale = (order) => isUnderWay(order) || order.status === 'delivered';

export const unsettledRefunds = ({ refunds }) => refunds.filter(({ state }) => state !== 'done');

/** How much of the order's own payment is refunded or on its way back. A stray payment was never part of it. */
export const refundedPaise = ({ refunds }) =>
  sumOf(refunds, ({ reason, amountPaise }) => (reason === 'stray' ? 0 : amountPaise));

export const refundableQty = ({ refunds }, line) =>
  line.qty - sumOf(refunds, ({ productId, qty }) => (productId === line.productId ? qty : 0));

export const canRefundLines = (order) =>
  order.status === 'delivered' &&
  order.paidPaise > 0 &&
  order.lines.some((line) => refundableQty(order, line) > 0);

/** The statuses that an order passes through when all goes well. */
export const usualPath = (order) => [
  'placed',
  ...(isCash(order) ? [] : ['paid']),
  'packed',
  'shipped',
  'delivered',
];

/** The statuses that an operator can move an order to. */
export function movesFrom(order) {
  if (canCancel(order)) return isReadyToPack(order) ? ['packed', 'cancelled'] : ['cancelled'];
  return { packed: ['shipped'], shipped: ['delivered', 'returned'] }[order.status] ?? [];
}

const WORK_LISTS = {
  open: (order) => awaitsPayment(order) || isUnderWay(order) || unsettledRefunds(order).length > 0,
  toPack: isReadyToPack,
  cashDue: (order) => isCash(order) && order.status === 'delivered' && order.paidPaise === 0,
  refundFailed: ({ refunds }) => refunds.some(({ state }) => state === 'failed'),
};

export const ORDER_LISTS = [...Object.keys(WORK_LISTS), ...STATUSES];

/** The lists that an order is in. They are stored on it, so that one index serves every list. */
export const listsOf = (order) => [
  order.status,
  ...Object.keys(WORK_LISTS).filter((name) => WORK_LISTS[name](order)),
];

/** Two groups of four are easy to read out over the phone. */
export const formatOrderNumber = (number) => `${number.slice(0, 4)} ${number.slice(4)}`;
