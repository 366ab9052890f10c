// An order from placing to delivery. Here, in payment.js and in refunds.js, a change takes an order
// and gives the next one, or the very same one if it has been made before. The server puts the goods
// back when `stockTaken` turns false.
import { AppError } from '../errors.js';
import { HOLD_TIME } from './limits.js';
import { refundTheRest } from './refunds.js';
import { isCash, movesFrom } from './status.js';
import { withStatus } from './timeline.js';
import { totalsOf } from './totals.js';

export const newOrder = (sale, now) => ({
  ...sale,
  ...totalsOf(sale.lines),
  status: 'placed',
  timeline: [{ step: 'placed', at: now }],
  createdAt: now,
  stockTaken: true,
  holdUntil: isCash(sale) ? null : now + HOLD_TIME,
  attempt: 0,
  paymentRef: null,
  paidPaise: 0,
  refunds: [],
  trackingNote: '',
  endNote: '',
  complaintCount: 0,
});

const wrongState = ({ status }) => new AppError('order/wrong-state', { status });

export function collectCash(order) {
  if (!isCash(order) || order.status !== 'delivered') throw wrongState(order);
  return order.paidPaise > 0 ? order : { ...order, paidPaise: order.totalPaise };
}

const ended = (order, { reason = '', restock }, now) =>
  refundTheRest({ ...order, endNote: reason, holdUntil: null, stockTaken: !restock }, now);

const ON_REACHING = {
  packed: (order) => order,
  shipped: (order, { trackingNote }) => ({ ...order, trackingNote: trackingNote || order.trackingNote }),
  delivered: (order, { cashCollected }) => (cashCollected && isCash(order) ? collectCash(order) : order),
  cancelled: (order, { reason }, now) => ended(order, { reason, restock: true }, now),
  returned: ended,
};

export function moveTo(order, { status, ...details }, now) {
  if (order.status === status) return order;
  if (!movesFrom(order).includes(status)) {
    throw status === 'cancelled'
      ? new AppError('order/too-late', { status: order.status })
      : wrongState(order);
  }
  return ON_REACHING[status](withStatus(order, status, now), details, now);
}
