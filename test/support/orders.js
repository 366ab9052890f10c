import { randomUUID } from 'node:crypto';
import { priceLines } from '@haatbaat/backend/services/orders/lines.js';
import { placeOrder } from '@haatbaat/backend/services/orders/place.js';
import { totalsOf } from '@haatbaat/domain/orders/totals.js';
import { findDistrict } from '@haatbaat/domain/places/index.js';
import { HOMES } from '../../dev/seed/members.js';

const { districtId } = HOMES.en;

export const ADDRESS = {
  name: 'Asha More',
  mobile: '9822012345',
  village: 'Ozar',
  landmark: 'Behind the school',
  stateId: findDistrict(districtId).stateId,
  districtId,
  pin: '422206',
};

/** What Checkout would send for `[[product, qty], …]`, at the prices that the products now have. */
export async function orderRequest(context, items, details) {
  const lines = items.map(([{ id }, qty = 1]) => ({ productId: id, qty }));
  const { totalPaise } = totalsOf(await priceLines(context, lines));
  return { orderId: randomUUID(), lines, address: ADDRESS, payMethod: 'cod', totalPaise, ...details };
}

export const addOrder = async (context, uid, items, details) =>
  placeOrder(context, uid, await orderRequest(context, items, details));

export const stockOf = async ({ db }, product) => (await db.doc(`products/${product.id}`).get()).get('stock');

/** Stores a member's cart as their phone would have, and an address as an earlier order would have. */
export function storeCart({ db }, uid, items) {
  const mapOf = (valueOf) =>
    Object.fromEntries(items.map(([product, qty = 1]) => [product.id, valueOf(product, qty)]));
  const cart = { quantities: mapOf((_, qty) => qty), addedPaise: mapOf(({ pricePaise }) => pricePaise) };
  return db
    .batch()
    .set(db.doc(`carts/${uid}`), cart)
    .set(db.doc(`buyers/${uid}`), { address: ADDRESS })
    .commit();
}

/** A row such as `Total: ₹649` on a page of the app. */
export const amount = (page, name) => page.getByRole('group', { name, exact: true });
