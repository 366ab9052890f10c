// A refund is `{ id, reason, paymentRef, amountPaise, state, at, tries, dueAt }`. Its state is
// `pending`, `failed` (it will be tried again) or `done`. One with no `paymentRef` was paid in cash.
import { AppError } from '../errors.js';
import { HOUR, MINUTE } from '../time.js';
import { refundableQty, refundedPaise, unsettledRefunds } from './status.js';
import { withStep } from './timeline.js';

const pauseAfter = (tries) => Math.min(5 * MINUTE * 2 ** (tries - 1), HOUR);

const changeRefunds = (order, which, change) =>
  which.length === 0
    ? order
    : {
        ...order,
        refunds: order.refunds.map((one) => (which.includes(one) ? { ...one, ...change(one) } : one)),
      };

export function settleRefund(order, { id, state }, now) {
  const refund = unsettledRefunds(order).find((one) => one.id === id);
  if (!refund || refund.state === state) return order;
  const next = changeRefunds(order, [refund], () => ({ state }));
  return state === 'done' ? withStep(next, 'refunded', now, { amountPaise: refund.amountPaise }) : next;
}

export function addRefund(order, details, now) {
  const id = `${order.number}-R${order.refunds.length + 1}`;
  const refund = {
    id,
    paymentRef: order.paymentRef,
    ...details,
    state: 'pending',
    at: now,
    tries: 0,
    dueAt: now,
  };
  const next = { ...order, refunds: [...order.refunds, refund] };
  return refund.paymentRef ? next : settleRefund(next, { id, state: 'done' }, now);
}

/** For an order that has just been cancelled or returned. */
export function refundTheRest(order, now) {
  const amountPaise = order.paidPaise - refundedPaise(order);
  return amountPaise > 0 ? addRefund(order, { reason: order.status, amountPaise }, now) : order;
}

/** `requestId` is the operator's own id for this refund, so that a repeated request pays once. */
export function refundDamaged(order, { requestId, productId, qty }, now) {
  if (order.refunds.some((refund) => refund.requestId === requestId)) return order;
  if (order.status !== 'delivered') throw new AppError('order/wrong-state', { status: order.status });
  if (order.paidPaise === 0) throw new AppError('refund/not-paid');
  const line = order.lines.find((one) => one.productId === productId);
  const left = line ? refundableQty(order, line) : 0;
  if (qty > left) throw new AppError('refund/too-much', { left });
  return addRefund(
    order,
    { reason: 'damaged', amountPaise: qty * line.pricePaise, requestId, productId, qty },
    now,
  );
}

export const dueRefunds = (order, now) => unsettledRefunds(order).filter(({ dueAt }) => dueAt <= now);

/** Whoever stores this change may send the due refunds. Nobody else finds them due until the pause is over. */
export const claimDueRefunds = (order, now) =>
  changeRefunds(order, dueRefunds(order, now), ({ tries }) => ({
    tries: tries + 1,
    dueAt: now + pauseAfter(tries + 1),
  }));

export function makeFailedRefundsDue(order, now) {
  const failed = order.refunds.filter(({ state }) => state === 'failed');
  return changeRefunds(order, failed, () => ({ dueAt: now }));
}

export function nextRefundTime(order) {
  const times = unsettledRefunds(order).map(({ dueAt }) => dueAt);
  return times.length > 0 ? Math.min(...times) : null;
}
