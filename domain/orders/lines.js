// The lines of a cart, or of one person's share.
import { AppError } from '../errors.js';
import { MAX_CART_LINES, MAX_QTY } from './limits.js';

/** A line for a catalogue card. It carries enough of the product to be drawn offline. */
export const lineFor = ({ id, name, packSize, pricePaise, mrpPaise, category, image }, qty) => ({
  productId: id,
  qty,
  name,
  packSize,
  pricePaise,
  mrpPaise,
  category,
  image,
});

/** Each change replaces its product's line, and a quantity of 0 removes it. The order is the server's. */
export function withChanges(lines, changes) {
  const byProduct = new Map([...lines, ...changes].map((line) => [line.productId, line]));
  return [...byProduct.values()]
    .filter(({ qty }) => qty > 0)
    .sort((a, b) => (a.productId < b.productId ? -1 : 1));
}

/** `withChanges`, refused if it asks for more than one order can hold. */
export function checkedLines(lines, changes) {
  if (changes.some(({ qty }) => qty > MAX_QTY)) throw new AppError('cart/too-many', { max: MAX_QTY });
  const changed = withChanges(lines, changes);
  if (changed.length > Math.max(MAX_CART_LINES, lines.length))
    throw new AppError('cart/full', { max: MAX_CART_LINES });
  return changed;
}

/** `left` is known only once the server has seen the line. */
export const isShort = ({ qty, left = qty }) => left < qty;

export const shortageError = (left, details) =>
  new AppError(left > 0 ? 'stock/short' : 'stock/out', { left, ...details });
