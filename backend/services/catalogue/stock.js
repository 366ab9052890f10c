import { adjustmentSchema } from '@haatbaat/domain/catalogue/product.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { parse } from '@haatbaat/domain/fields.js';
import { retryOnConflict, setIfUnchanged } from '../store/conflicts.js';
import { readAll } from '../store/pages.js';
import { recordOf } from '../store/plain.js';
import { stockFields } from './stockFields.js';

const HISTORY_LENGTH = 50;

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
    .limit(HISTORY_LENGTH)
    .get();
  return docs.map(recordOf);
}
