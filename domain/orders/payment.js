// Paying for an online order.
import { AppError } from '../errors.js';
import { HOLD_TIME, MAX_PAYMENT_ATTEMPTS } from './limits.js';
import { addRefund } from './refunds.js';
import { awaitsPayment, isCash } from './status.js';
import { withStatus, withStep } from './timeline.js';

/** Comes before every other change, so that minute 31 is too late whether or not the sweep has run. */
export function expireIfDue(order, now) {
  if (!awaitsPayment(order) || now < order.holdUntil) return order;
  const released = { ...order, status: 'payment_failed', holdUntil: null, stockTaken: false };
  return withStep(released, 'expired', order.holdUntil);
}

function checkUnpaid(order) {
  if (!awaitsPayment(order)) throw new AppError(order.paymentRef ? 'payment/already-paid' : 'payment/closed');
}

export function startAttempt(order) {
  checkUnpaid(order);
  if (order.attempt >= MAX_PAYMENT_ATTEMPTS) throw new AppError('payment/too-many');
  return { ...order, status: 'placed', attempt: order.attempt + 1 };
}

export function switchToCash(order, now) {
  if (isCash(order)) return order;
  checkUnpaid(order);
  return withStep({ ...order, status: 'placed', payMethod: 'cod', holdUntil: null }, 'cash', now);
}

function takeFailure(order, { attempt }, now) {
  if (!awaitsPayment(order) || order.status !== 'placed' || attempt !== order.attempt) return order;
  // Only the first failure restarts the hold, or failing on purpose would keep the stock for ever.
  const failedBefore = order.timeline.some(({ step }) => step === 'payment_failed');
  return withStatus(
    { ...order, holdUntil: failedBefore ? order.holdUntil : now + HOLD_TIME },
    'payment_failed',
    now,
  );
}

function takeMoney(order, { paymentRef, amountPaise }, now) {
  if ([order, ...order.refunds].some((known) => known.paymentRef === paymentRef)) return order;
  if (awaitsPayment(order) && amountPaise === order.totalPaise) {
    return withStatus({ ...order, paymentRef, paidPaise: amountPaise, holdUntil: null }, 'paid', now);
  }
  // Too late, a second payment, or the wrong amount: all of it goes back.
  return addRefund(order, { reason: 'stray', paymentRef, amountPaise }, now);
}

/** Applies the gateway's verified answer to one attempt. */
export const takeAnswer = (order, answer, now) => (answer.paid ? takeMoney : takeFailure)(order, answer, now);
