import { AppError } from '@haatbaat/domain/errors.js';
import { CART, fillCart, takeFromCart } from './cart.js';

const UNANSWERED_ORDER = 'checkout/orderId';

const keyOf = (orderId) => `orders/${orderId}`;

export const orderList = (language) => ({ key: 'orders', route: 'orders.list', input: { language } });

export const oneOrder = (orderId, language) => ({
  key: keyOf(orderId),
  route: 'orders.get',
  input: { orderId, language },
});

/** Calls a route that changes an order, and saves the order that it answers with. */
export async function actOnOrder(session, action, input, options) {
  const order = await session.call(`orders.${action}`, input, options);
  await session.cache.write(keyOf(order.id), order);
  return order;
}

/** The order's id stays on the phone until an order comes back, so no retry or restart can order twice. */
export async function orderCart(session, { lines, ...request }) {
  const { cache } = session;
  const orderId = (await cache.read(UNANSWERED_ORDER))?.value ?? session.newId();
  await cache.write(UNANSWERED_ORDER, orderId, { keep: true });

  const wanted = lines.map(({ productId, qty }) => ({ productId, qty }));
  const order = await actOnOrder(
    session,
    'place',
    { ...request, orderId, lines: wanted },
    { repeatable: true },
  );
  await takeFromCart(session, order.lines);
  await cache.update(CART, (cart) => ({ ...cart, address: order.address }));
  await cache.remove(UNANSWERED_ORDER);
  return order;
}

/** Fills the cart from a past order at today's prices. The cart marks what is short. */
export async function orderAgain(session, input) {
  const lines = await session.call('orders.reprice', input);
  if (lines.every(({ left }) => left === 0)) throw new AppError('stock/out');
  await fillCart(session, lines);
}
