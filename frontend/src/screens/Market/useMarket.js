import { arrangeCards } from '@haatbaat/domain/catalogue/arrange.js';
import { useMemo, useState } from 'react';
import { useCatalogue, useProductSearch } from '../../hooks/useCatalogue.js';
import { useMember } from '../../hooks/useMember.js';
import { useSaved } from '../../hooks/useSaved.js';
import { recommendations } from '../../services/catalogue/resources.js';

const NO_CHOICES = { query: '', category: null, crop: null, sort: 'best' };

export function useMarket() {
  const { profile } = useMember();
  const catalogue = useCatalogue();
  const recommended = useSaved(recommendations(profile));
  const [choices, setChoices] = useState(NO_CHOICES);
  const { query, category, crop, sort } = choices;
  const { scores, waiting } = useProductSearch(catalogue, query);

  const cards = useMemo(
    () =>
      waiting ? [] : arrangeCards(catalogue.cards, { scores, category, crop, sort, ownCrops: profile.crops }),
    [catalogue.cards, waiting, scores, category, crop, sort, profile.crops],
  );

  // A saved recommendation may have sold out since.
  const picks = (recommended.data ?? [])
    .map((pick) => ({ ...pick, card: catalogue.cardsById.get(pick.productId) }))
    .filter(({ card }) => card && !card.soldOut);

  return {
    catalogue,
    cards,
    waiting,
    picks: query.trim() || category || crop ? [] : picks,
    choices,
    change: (changes) => setChoices((current) => ({ ...current, ...changes })),
    showAll: () => setChoices(NO_CHOICES),
    refresh: () => Promise.all([catalogue.refresh(), recommended.refresh()]),
  };
}
