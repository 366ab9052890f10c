// What an operator does to orders. Each change gives the order as it then stands, and is safe to repeat.
import { AppError } from '@haatbaat/domain/errors.js';
import { collectCash, moveTo } from '@haatbaat/domain/orders/lifecycle.js';
import { refundDamaged } from '@haatbaat/domain/orders/refunds.js';
import pMap from 'p-map';
import { changeOrder } from './store.js';

export const moveOrder = (context, { orderId, ...move }) =>
  changeOrder(context, { orderId }, (order, now) => moveTo(order, move, now));

/** Gives `{ orderId, order }` or `{ orderId, error }` for each. One refusal does not stop the others. */
export function moveOrders(context, { orderIds, ...move }) {
  async function resultFor(orderId) {
    try {
      return { orderId, order: await moveOrder(context, { orderId, ...move }) };
    } catch (error) {
      if (error instanceof AppError) return { orderId, error: { code: error.code, values: error.values } };
      context.log.error(`Order ${orderId} was not moved`, error);
      return { orderId, error: { code: 'server/failed', values: {} } };
    }
  }
  return pMap(new Set(orderIds), resultFor, { concurrency: 10 });
}

export const setTrackingNote = (context, { orderId, trackingNote }) =>
  changeOrder(context, { orderId }, (order) => ({ ...order, trackingNote }));

export const markCashCollected = (context, { orderId }) => changeOrder(context, { orderId }, collectCash);

export const refundLine = (context, { orderId, ...damage }) =>
  changeOrder(context, { orderId }, (order, now) => refundDamaged(order, damage, now));
