import { formatRupees } from '@haatbaat/domain/money.js';
import { formatOrderNumber, isCash } from '@haatbaat/domain/orders/status.js';
import { notifyMember } from '../notices/notify.js';

/** The steps that a write added, each with an id for its notice. An unpaid order is no news yet. */
export const newSteps = (orderId, before, after) =>
  after.timeline
    .map((entry, index) => ({ ...entry, id: `order-${orderId}-${index}` }))
    .slice(before?.timeline.length ?? 0)
    .filter(({ step }) => step !== 'placed' || isCash(after));

export async function announceSteps(context, orderId, before, after) {
  if (!after.userId) return;
  for (const { id, step, amountPaise = after.totalPaise } of newSteps(orderId, before, after)) {
    await notifyMember(context, after.userId, {
      id,
      kind: 'orders',
      text: `orders.steps.${step}`,
      values: { number: formatOrderNumber(after.number), amount: formatRupees(amountPaise) },
      link: `/orders/${orderId}`,
    });
  }
}
