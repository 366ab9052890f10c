import { totalsOf } from '@haatbaat/domain/orders/totals.js';
import { useEffect } from 'react';
import { useCart } from '../../hooks/useCart.js';
import { useQueued } from '../../hooks/useQueued.js';
import { useSaved } from '../../hooks/useSaved.js';
import { useT } from '../../i18n/language.js';
import { CART, savedCart } from '../../services/orders/cart.js';

/** useCart with its totals, refreshed to today's prices and stock. */
export function usePricedCart() {
  const cart = useCart();
  const saved = useSaved(savedCart(useT().language));
  const [unsent] = useQueued(CART);

  // A line that reached the server after the last refresh has no stock figure yet.
  const unchecked = !unsent && cart.lines.some(({ left }) => left === undefined);
  const { refresh } = saved;
  useEffect(() => {
    if (unchecked) refresh();
  }, [unchecked, refresh]);

  return { ...cart, ...totalsOf(cart.lines), saved, unsent };
}
