// The cart: the server's copy with the member's unsent changes laid over it. A line also has
// `addedPaise`, the price at which it was put in.
import { checkedLines, lineFor, withChanges } from '@haatbaat/domain/orders/lines.js';
import { rememberWeakly } from '@haatbaat/domain/rememberWeakly.js';
import { deleteField, doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';
import { createStore } from 'zustand/vanilla';

export const CART = 'cart';

/** `{ lines, address }`, at today's prices. `address` is that of the last order. */
export const savedCart = (language) => ({ key: CART, route: 'orders.cart', input: { language }, keep: true });

const linesWith = (session, changes = {}) =>
  withChanges(session.cache.peek(CART)?.value.lines ?? [], Object.values(changes));

export const cartStore = rememberWeakly((session) => {
  const current = () => ({ lines: linesWith(session, session.queue.find(CART)?.payload) });
  const store = createStore(current);
  const follow = () => store.setState(current());
  const waitingIn = ({ items }) => items.find(({ id }) => id === CART);
  session.cache.subscribe(CART, follow);
  session.queue.store.subscribe((now, before) => waitingIn(now) !== waitingIn(before) && follow());
  session.cache.read(CART);
  return store;
});

/** `change(lineOf)` gives the wanted lines. It runs in the queue's turn, so quick taps all count. */
async function changeCart(session, change) {
  await session.cache.read(CART);
  await session.queue.add({
    id: CART,
    kind: CART,
    payload(waiting) {
      const lines = linesWith(session, waiting);
      const wanted = change((id) => lines.find(({ productId }) => productId === id));
      checkedLines(lines, wanted);
      return { ...waiting, ...Object.fromEntries(wanted.map((line) => [line.productId, line])) };
    },
  });
}

export const addToCart = (session, product, qty = 1) =>
  changeCart(session, (lineOf) => [
    { ...lineFor(product, (lineOf(product.id)?.qty ?? 0) + qty), addedPaise: product.pricePaise },
  ]);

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
  const cart = { ...saved?.value, lines: linesWith(session, changes) };
  await session.cache.write(CART, cart, { keep: true, savedAt: saved?.savedAt });
}

export const cartSenders = { [CART]: sendChanges };
