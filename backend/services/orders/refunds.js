import {
  claimDueRefunds,
  dueRefunds,
  makeFailedRefundsDue,
  settleRefund,
} from '@haatbaat/domain/orders/refunds.js';
import { changeOrder } from './store.js';

async function askGateway({ payments, log }, { id, paymentRef, amountPaise }) {
  if (!payments) return 'failed';
  try {
    const { done } = await payments.refund({ refundId: id, paymentRef, amountPaise });
    return done ? 'done' : 'pending';
  } catch (error) {
    log.error(`The gateway refused refund ${id}`, error);
    return 'failed';
  }
}

async function claimAndSend(context, orderId, prepare) {
  let claimed;
  let order = await changeOrder(context, { orderId }, (stored, now) => {
    const prepared = prepare(stored, now);
    claimed = dueRefunds(prepared, now);
    return claimDueRefunds(prepared, now);
  });
  for (const refund of claimed) {
    const outcome = { id: refund.id, state: await askGateway(context, refund) };
    order = await changeOrder(context, { orderId }, (stored, now) => settleRefund(stored, outcome, now));
  }
  return order;
}

export const sendDueRefunds = (context, orderId) =>
  claimAndSend(context, orderId, (order) => order).catch((error) => {
    if (error.code !== 'order/not-found') throw error;
    context.log.error(`Order ${orderId} has gone with a refund due`);
  });

/** The operator does not want to wait for the next sweep. */
export const retryRefunds = (context, { orderId }) => claimAndSend(context, orderId, makeFailedRefundsDue);
