import { LOW_STOCK } from '@haatbaat/domain/catalogue/product.js';
import { PAGE_SIZE } from '@haatbaat/domain/console/lists.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { matcherFor } from '@haatbaat/domain/text/fold.js';
import { readShelf } from '../catalogue/shelf.js';
import { listAdjustments } from '../catalogue/stock.js';
import { readAll } from '../store/pages.js';
import { recordOf } from '../store/plain.js';
import { cappedCount, readPage } from './lists.js';

const runningOut = (products) =>
  products.where('active', '==', true).where('stock', '<=', LOW_STOCK).orderBy('stock');

export const countLowStock = ({ db }) => cappedCount(runningOut(db.collection('products')));

/** The shelf picks the page, so a search reads only what it shows. A search looks past the view. */
export async function findProducts(context, { view, search, after = '' }) {
  const { db } = context;
  if (view === 'low' && !search) return readPage(db.collection('products'), after, runningOut);

  const matches = matcherFor(search);
  const wanted = ({ id, name, brand, active }) =>
    search ? matches([id, brand, ...Object.values(name)].join(' ')) : active === (view === 'onSale');
  const ids = (await readShelf(context)).products
    .filter(wanted)
    .map(({ id }) => id)
    .filter((id) => id > after)
    .sort();
  const page = await readAll(
    db,
    ids.slice(0, PAGE_SIZE).map((id) => `products/${id}`),
  );
  return {
    items: page.filter(({ exists }) => exists).map(recordOf),
    next: ids.length > PAGE_SIZE ? page.at(-1).id : null,
  };
}

export async function readWholeProduct(context, { productId }) {
  const [product, adjustments] = await Promise.all([
    context.db.doc(`products/${productId}`).get(),
    listAdjustments(context, { productId }),
  ]);
  if (!product.exists) throw new AppError('item/gone');
  return { ...recordOf(product), adjustments };
}
