// The cart: the server's copy with the member's unsent changes laid over it. A line carries enough
// of its product to be drawn offline, and `addedPaise`, the price at which it was put in.
import { AppError } from '@haatbaat/domain/errors.js';
import { MAX_CART_LINES, MAX_QTY } from '@haatbaat/domain/orders/limits.js';
import { SECOND } from '@haatbaat/domain/time.js';
import { deleteField, doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';
import { createStore } from 'zustand/vanilla';

const CART = 'cart';

export const savedCart = { key: CART, route: 'orders.cart', keep: true, freshFor: 30 * SECOND };

/** `changes` holds the wanted line for each product. A quantity of 0 removes it. */
function withChanges(lines, changes) {
  const byProduct = new Map(lines.map((line) => [line.productId, line]));
  for (const line of Object.values(changes ?? {})) byProduct.set(line.productId, line);
  return [...byProduct.values()].filter(({ qty }) => qty > 0);
}

const savedLines = (session) => session.cache.peek(CART)?.value.lines ?? [];

const stores = new WeakMap();

export function cartStore(session) {
  if (!stores.has(session)) {
    const current = () => ({ lines: withChanges(savedLines(session), session.queue.find(CART)?.payload) });
    const store = createStore(current);
    const follow = () => store.setState(current());
    const waitingIn = ({ items }) => items.find(({ id }) => id === CART);
    session.cache.subscribe(CART, follow);
    session.queue.store.subscribe((now, before) => waitingIn(now) !== waitingIn(before) && follow());
    session.cache.read(CART);
    stores.set(session, store);
  }
  return stores.get(session);
}

/** `change(lineOf)` gives the wanted lines. It runs in the queue's turn, so quick taps all count. */
async function changeCart(session, change) {
  await session.cache.read(CART);
  await session.queue.add({
    id: CART,
    kind: CART,
    payload(waiting) {
      const lines = withChanges(savedLines(session), waiting);
      const changes = { ...waiting };
      for (const line of change((id) => lines.find(({ productId }) => productId === id))) {
        if (line.qty > MAX_QTY) throw new AppError('cart/too-many', { max: MAX_QTY });
        changes[line.productId] = line;
      }
      const size = withChanges(lines, changes).length;
      if (size > MAX_CART_LINES && size > lines.length)
        throw new AppError('cart/full', { max: MAX_CART_LINES });
      return changes;
    },
  });
}

const lineFor = ({ id, name, packSize, pricePaise, mrpPaise, category, image }, qty) => ({
  productId: id,
  qty,
  name,
  packSize,
  pricePaise,
  addedPaise: pricePaise,
  mrpPaise,
  category,
  image,
});

export const addToCart = (session, product, qty = 1) =>
  changeCart(session, (lineOf) => [lineFor(product, (lineOf(product.id)?.qty ?? 0) + qty)]);

/** Moves quantities by `[{ productId, by }]`. A line that reaches 0 leaves the cart. */
export const stepCart = (session, steps) =>
  changeCart(session, (lineOf) =>
    steps.flatMap(({ productId, by }) => {
      const line = lineOf(productId);
      return line ? [{ ...line, qty: Math.max(0, line.qty + by) }] : [];
    }),
  );

export const takeFromCart = (session, lines) =>
  stepCart(
    session,
    lines.map(({ productId, qty }) => ({ productId, by: -qty })),
  );

/** Makes the cart hold at least these lines, so that doing it twice doubles nothing. */
export const fillCart = (session, lines) =>
  changeCart(session, (lineOf) =>
    lines.map((line) => ({
      ...line,
      qty: Math.max(line.qty, lineOf(line.productId)?.qty ?? 0),
      addedPaise: line.pricePaise,
    })),
  );

async function sendChanges(session, changes) {
  const changed = Object.values(changes);
  // An empty map in a merge would replace the stored one.
  if (changed.length === 0) return;
  const mapOf = (field) =>
    Object.fromEntries(changed.map((line) => [line.productId, line.qty > 0 ? line[field] : deleteField()]));
  const fields = { quantities: mapOf('qty'), addedPaise: mapOf('addedPaise'), updatedAt: serverTimestamp() };
  await session.firestore((db) => setDoc(doc(db, 'carts', session.uid), fields, { merge: true }));

  const saved = await session.cache.read(CART);
  const cart = { ...saved?.value, lines: withChanges(savedLines(session), changes) };
  await session.cache.write(CART, cart, { keep: true, savedAt: saved?.savedAt });
}

export const cartSenders = { [CART]: sendChanges };
