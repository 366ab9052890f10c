import { randomInt } from 'node:crypto';
import { AppError } from '@haatbaat/domain/errors.js';
import { newOrder } from '@haatbaat/domain/orders/lifecycle.js';
import { arrivalDay, deliveryTo } from '@haatbaat/domain/orders/shop.js';
import { priceChanged } from '@haatbaat/domain/orders/totals.js';
import { retryOnConflict } from '../store/conflicts.js';
import { readAll } from '../store/pages.js';
import { lineOf } from './lines.js';
import { admitOrder } from './openOrders.js';
import { readShop } from './shop.js';
import { productPaths, takeStock } from './stock.js';
import { orderOf, writeOrder } from './store.js';
import { inTurn } from './turns.js';

// Random, because a counter would be one document that every order waits for. A number that is
// taken fails the batch, and the next try draws another.
const drawNumber = () => String(randomInt(1e7, 1e8));

/** Prices a clean `placeOrderSchema` request and adds its writes to `batch`. A repeated one adds none. */
export async function addOrder(
  context,
  batch,
  uid,
  { orderId, lines, address, payMethod, totalPaise, sharedId = null },
) {
  const { db, payments } = context;
  const [shop, [stored, buyer, ...products]] = await Promise.all([
    readShop(context),
    readAll(db, [`orders/${orderId}`, `buyers/${uid}`, ...productPaths(lines)]),
  ]);
  if (stored.exists) {
    if (stored.get('userId') !== uid) throw new AppError('access/denied');
    return { ...orderOf(stored), repeated: true };
  }

  const delivery = deliveryTo(shop, address.districtId);
  if (!delivery.served) throw new AppError('order/not-served');
  if (payMethod === 'online' && !payments) throw new AppError('payment/off');
  takeStock(batch, products, lines);

  const now = context.now();
  const sale = {
    id: orderId,
    number: drawNumber(),
    userId: uid,
    lines: lines.map(({ qty }, index) => lineOf(products[index], qty)),
    address,
    payMethod,
    arrivesOn: arrivalDay(delivery, now),
    seller: shop.seller,
    sharedId,
  };
  const order = newOrder(sale, now);
  if (order.totalPaise !== totalPaise) throw priceChanged(order.totalPaise);

  await admitOrder(context, batch, { buyer, shop, order });
  batch.create(db.doc(`orderNumbers/${order.number}`), { orderId });
  writeOrder(context, batch, stored, order);
  return order;
}

export function placeOrder(context, uid, request) {
  async function attempt() {
    const batch = context.db.batch();
    const order = await addOrder(context, batch, uid, request);
    if (!order.repeated) await batch.commit();
    return order;
  }
  const productIds = request.lines.map(({ productId }) => productId);
  return retryOnConflict(() => inTurn(context, productIds, attempt));
}
