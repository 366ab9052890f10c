import { inLanguage } from '@haatbaat/domain/languages.js';
import { MAX_QTY } from '@haatbaat/domain/orders/limits.js';
import { readAll } from '../store/pages.js';
import { productPaths, unitsForSale } from './stock.js';

/** What a line keeps of its product, so that a later edit never changes an order. */
export function lineOf(product, qty) {
  const { name, packSize, pricePaise, mrpPaise, category, images } = product.data();
  return {
    productId: product.id,
    qty,
    name,
    packSize,
    pricePaise,
    mrpPaise,
    category,
    image: images[0] ?? null,
  };
}

/** The lines of a map from product id to quantity, as a member's own documents hold them. */
export const wantedLines = (quantities = {}) =>
  Object.keys(quantities)
    .sort()
    .map((productId) => ({ productId, qty: quantities[productId] }));

export const lineIn = (language) => (line) => ({ ...line, name: inLanguage(line.name, language) });

/**
 * Each `{ productId, qty }` at today's price. `left` is counted only as far as one line can hold,
 * so that an ordinary sale does not change the reply.
 */
export async function priceLines({ db }, wanted, language) {
  const products = await readAll(db, productPaths(wanted));
  return products
    .flatMap((product, index) =>
      product.exists
        ? [{ ...lineOf(product, wanted[index].qty), left: Math.min(unitsForSale(product), MAX_QTY) }]
        : [],
    )
    .map(lineIn(language));
}
