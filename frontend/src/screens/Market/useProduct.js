import { packSizesOf } from '@haatbaat/domain/catalogue/cards.js';
import { useMemo } from 'react';
import { useCatalogue } from '../../hooks/useCatalogue.js';
import { useRefreshWhile } from '../../hooks/useRefreshWhile.js';
import { useSaved } from '../../hooks/useSaved.js';
import { useT } from '../../i18n/language.js';
import { productDetails } from '../../services/catalogue/resources.js';

const offerOf = (card) =>
  card && card.active !== false ? `${card.pricePaise} ${card.soldOut}` : 'not on sale';

/**
 * A product's `card` from the saved catalogue at once, and its `details` when they come.
 * Where the two differ on price or stock, the one that was fetched later is believed.
 */
export function useProduct(productId) {
  const catalogue = useCatalogue();
  const details = useSaved(productDetails(productId, useT().language));
  const listed = catalogue.cardsById.get(productId);
  const listKnows = Boolean(listed) || catalogue.data?.more === false;
  const current = listKnows && catalogue.savedAt > details.savedAt ? listed : (details.data ?? listed);
  const card = current ?? details.data;
  const retired = !current || current.active === false;

  useRefreshWhile(listKnows && offerOf(current) !== offerOf(listed), catalogue);

  return {
    card,
    details,
    retired,
    onSale: !retired && !card.soldOut,
    sizes: useMemo(() => (card ? packSizesOf(card, catalogue.cards) : []), [card, catalogue.cards]),
  };
}
