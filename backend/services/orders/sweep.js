import pMap from 'p-map';
import { pagesOf } from '../store/pages.js';
import { sendDueRefunds } from './refunds.js';
import { changeOrder } from './store.js';

// Every change of an order first ends a hold that has run out.
const endHold = (context, orderId) => changeOrder(context, { orderId }, (order) => order);

async function forEachDue(context, field, work) {
  const { db, now, log } = context;
  for await (const orders of pagesOf(db.collection('orders').where(field, '<=', now()).orderBy(field))) {
    // One order's trouble must not hold up the rest. It stays due, so the next sweep meets it again.
    const sweepOne = ({ id }) =>
      work(context, id).catch((error) => log.error(`Order ${id} was not swept`, error));
    await pMap(orders, sweepOne, { concurrency: 10 });
  }
}

/** Releases the stock of orders that were not paid in time, and sends the refunds that are due. */
export async function sweepOrders(context) {
  await forEachDue(context, 'holdUntil', endHold);
  await forEachDue(context, 'refundDueAt', sendDueRefunds);
}
