// The one way in which an order is written: together with its stock and the day's totals, or not at all.
import { AppError } from '@haatbaat/domain/errors.js';
import { expireIfDue } from '@haatbaat/domain/orders/payment.js';
import { nextRefundTime } from '@haatbaat/domain/orders/refunds.js';
import { listsOf } from '@haatbaat/domain/orders/status.js';
import { retryOnConflict, setIfUnchanged } from '../store/conflicts.js';
import { recordOf } from '../store/plain.js';
import { countSales } from './sales.js';
import { putStockBack } from './stock.js';

export function orderOf(snapshot) {
  const { lists, refundDueAt, ...order } = recordOf(snapshot);
  return order;
}

/** With an `owner`, another member's order is as good as missing. */
function existingOrder(snapshot, owner) {
  if (!snapshot.exists || (owner && snapshot.get('userId') !== owner)) throw new AppError('order/not-found');
  return orderOf(snapshot);
}

export const readOrder = async ({ db }, { orderId, owner }) =>
  existingOrder(await db.doc(`orders/${orderId}`).get(), owner);

export const orderIdOf = async ({ db }, number) =>
  (await db.doc(`orderNumbers/${number}`).get()).get('orderId');

export function writeOrder(context, batch, snapshot, order) {
  const { id, createdAt, ...fields } = order;
  const forQueries = {
    createdAt: new Date(createdAt),
    lists: listsOf(order),
    refundDueAt: nextRefundTime(order),
  };
  setIfUnchanged(batch, snapshot, { ...fields, ...forQueries });
  countSales(context, batch, snapshot.exists ? orderOf(snapshot) : null, order);
}

/** Stores and gives `change(order, now, batch)`, which runs again if somebody else wrote first. */
export function changeOrder(context, { orderId, owner }, change) {
  const { db } = context;
  return retryOnConflict(async () => {
    const snapshot = await db.doc(`orders/${orderId}`).get();
    const [before, now, batch] = [existingOrder(snapshot, owner), context.now(), db.batch()];
    const after = await change(expireIfDue(before, now), now, batch);
    if (after === before) return before;

    writeOrder(context, batch, snapshot, after);
    if (before.stockTaken && !after.stockTaken) await putStockBack(context, batch, after.lines);
    await batch.commit();
    return after;
  });
}
