import { shortageError } from '@haatbaat/domain/orders/lines.js';
import { stockFields } from '../catalogue/stockFields.js';
import { setIfUnchanged } from '../store/conflicts.js';
import { readAll } from '../store/pages.js';

export const productPaths = (lines) => lines.map(({ productId }) => `products/${productId}`);

export const unitsForSale = (product) => (product.get('active') ? product.get('stock') : 0);

function moveStock(batch, product, by) {
  const stock = product.get('stock');
  setIfUnchanged(batch, product, stockFields(stock, stock + by));
}

/** `products` are the lines' documents, in order. A refusal lists every short line in `shortages`. */
export function takeStock(batch, products, lines) {
  const shortages = lines
    .map(({ productId, qty }, index) => ({ productId, qty, left: unitsForSale(products[index]) }))
    .filter(({ qty, left }) => left < qty);
  if (shortages.length > 0) {
    const [{ left }] = shortages;
    throw shortageError(left, { shortages });
  }
  lines.forEach(({ qty }, index) => moveStock(batch, products[index], -qty));
}

export async function putStockBack({ db }, batch, lines) {
  const products = await readAll(db, productPaths(lines));
  lines.forEach(({ qty }, index) => moveStock(batch, products[index], qty));
}
