import { sumOf } from '@haatbaat/domain/sumOf.js';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { addToCart, cartStore, stepCart } from '../services/orders/cart.js';
import { toastError } from '../stores/feedback.js';
import { useSession } from './useSession.js';

/** Gives whether the change was made. A refusal, such as a full cart, is shown as a toast. */
const reported = (change) =>
  change.then(
    () => true,
    (error) => {
      toastError(error);
      return false;
    },
  );

/**
 * The cart, with unsent changes applied. `add` takes a product as
 * `{ id, name, packSize, pricePaise, mrpPaise, category, image }`, named in the member's language.
 */
export function useCart() {
  const session = useSession();
  const lines = useStore(cartStore(session), (cart) => cart.lines);
  return useMemo(
    () => ({
      lines,
      count: sumOf(lines, ({ qty }) => qty),
      qtyOf: (id) => lines.find(({ productId }) => productId === id)?.qty ?? 0,
      add: (product, qty) => reported(addToCart(session, product, qty)),
      step: (productId, by) => reported(stepCart(session, [{ productId, by }])),
    }),
    [session, lines],
  );
}
