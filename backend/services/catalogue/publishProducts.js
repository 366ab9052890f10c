import { isDeepStrictEqual } from 'node:util';
import {
  doseFitsPack,
  MAX_STEP_PRODUCTS,
  newProductSchema,
  productIdOf,
  productSchema,
  TRANSLATED_FIELDS,
} from '@haatbaat/domain/catalogue/product.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { parse } from '@haatbaat/domain/fields.js';
import { NO_COUNTS } from '@haatbaat/domain/imports/steps.js';
import { retryOnConflict, setIfUnchanged } from '../store/conflicts.js';
import { readAll } from '../store/pages.js';
import { checkRoomFor, creationMarks } from './products.js';
import { changeMark } from './stockFields.js';

/** The fields that a row changes in a stored product. The schema leaves the row's stock out. */
function changesTo(stored, row) {
  const texts = TRANSLATED_FIELDS.map((field) => [field, { ...stored[field], ...row[field] }]);
  const product = productSchema.cast(
    { ...stored, ...row, ...Object.fromEntries(texts) },
    { stripUnknown: true },
  );
  if (!doseFitsPack(product)) throw new AppError('product/stored-dose', { sku: product.sku });
  if (product.images[0] !== stored.images[0]) product.thumbnail = row.thumbnail ?? '';
  return Object.entries(product).filter(([field, value]) => !isDeepStrictEqual(value, stored[field]));
}

/**
 * Publishes one step of an import, whole or not at all, and gives `{ added, changed, unchanged }`.
 * A row's stock counts only for a new product: a file is older than the sales made since it was saved.
 */
export async function publishProducts(context, rows, { dryRun = false } = {}) {
  const { db } = context;
  if (rows.length > MAX_STEP_PRODUCTS) throw new AppError('field/too-many', { max: MAX_STEP_PRODUCTS });
  const asNew = rows.map((row) => parse(newProductSchema, row));
  const paths = asNew.map(({ sku }) => `products/${productIdOf(sku)}`);
  if (new Set(paths).size < paths.length) throw new AppError('product/sku-taken');

  return retryOnConflict(async () => {
    const batch = db.batch();
    const counts = { ...NO_COUNTS };
    for (const [index, stored] of (await readAll(db, paths)).entries()) {
      const changes = stored.exists && changesTo(stored.data(), rows[index]);
      if (!changes) {
        counts.added += 1;
        batch.create(stored.ref, { ...asNew[index], ...creationMarks(context) });
      } else if (changes.length > 0) {
        counts.changed += 1;
        setIfUnchanged(batch, stored, { ...Object.fromEntries(changes), ...changeMark() });
      } else counts.unchanged += 1;
    }
    if (counts.added > 0) await checkRoomFor(context, counts.added);
    if (!dryRun) await batch.commit();
    return counts;
  });
}
