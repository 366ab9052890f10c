import { adjustmentSchema, LOW_STOCK } from '@haatbaat/domain/catalogue/product.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { parse } from '@haatbaat/domain/fields.js';
import { retryOnConflict, setIfUnchanged } from '../store/conflicts.js';
import { readAll } from '../store/pages.js';
import { plain } from '../store/plain.js';
import { productOf } from './products.js';
import { stockFields } from './stockFields.js';

const LIST_LENGTH = 50;

/** Adds `delta` to whatever the stock is by now, so a sale made meanwhile still counts. Gives `{ stock }`. */
export async function adjustStock({ db, now }, operatorId, input) {
  const { id, productId, delta, reason } = parse(adjustmentSchema, input);
  return retryOnConflict(async () => {
    const [product, adjustment] = await readAll(db, [
      `products/${productId}`,
      `products/${productId}/adjustments/${id}`,
    ]);
    if (!product.exists) throw new AppError('item/gone');
    const before = product.get('stock');
    if (adjustment.exists) return { stock: before };
    const stock = before + delta;
    if (stock < 0) throw new AppError('product/below-zero', { left: before, field: 'delta' });

    const batch = db
      .batch()
      .create(adjustment.ref, { delta, reason, stock, operatorId, createdAt: new Date(now()) });
    await setIfUnchanged(batch, product, stockFields(before, stock)).commit();
    return { stock };
  });
}

/** A product's latest adjustments, each with the `stock` that it left. */
export async function listAdjustments({ db }, { productId }) {
  const { docs } = await db
    .collection(`products/${productId}/adjustments`)
    .orderBy('createdAt', 'desc')
    .limit(LIST_LENGTH)
    .get();
  return docs.map((adjustment) => ({ id: adjustment.id, ...plain(adjustment.data()) }));
}

/** How many products on sale are running out, and the emptiest of them. */
export async function listLowStock({ db }) {
  const low = db
    .collection('products')
    .where('active', '==', true)
    .where('stock', '<=', LOW_STOCK)
    .orderBy('stock');
  const [total, { docs }] = await Promise.all([
    low.count().get(),
    low.select('sku', 'name', 'brand', 'packSize', 'stock').limit(LIST_LENGTH).get(),
  ]);
  return { count: total.data().count, products: docs.map(productOf) };
}
