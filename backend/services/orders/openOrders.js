import { AppError } from '@haatbaat/domain/errors.js';
import { MAX_UNPAID_ORDERS } from '@haatbaat/domain/orders/limits.js';
import { awaitsPayment, isCash, isUnderWay } from '@haatbaat/domain/orders/status.js';
import { setIfUnchanged } from '../store/conflicts.js';
import { orderOf } from './store.js';

/** A member's orders that still wait for a payment, a delivery or a refund. */
export async function openOrdersOf({ db }, uid) {
  const open = db.collection('orders').where('userId', '==', uid).where('lists', 'array-contains', 'open');
  return (await open.get()).docs.map(orderOf);
}

/**
 * Refuses an order past the member's caps. It also rewrites their `buyer` document, read beforehand,
 * so that of two orders at once one has to count again.
 */
export async function admitOrder(context, batch, { buyer, shop, order }) {
  const others = (await openOrdersOf(context, order.userId)).filter(({ id }) => id !== order.id);
  const [counts, max, code] = isCash(order)
    ? [(other) => isCash(other) && isUnderWay(other), shop.maxOpenCashOrders, 'order/cash-cap']
    : [awaitsPayment, MAX_UNPAID_ORDERS, 'order/unpaid-cap'];
  if (others.filter(counts).length >= max) throw new AppError(code, { max });
  setIfUnchanged(batch, buyer, { address: order.address, admitted: (buyer.get('admitted') ?? 0) + 1 });
}
