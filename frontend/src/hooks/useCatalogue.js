import { cardsIn, EMPTY_COPY, searchIn } from '@haatbaat/domain/catalogue/copy.js';
import { useEffect, useMemo, useState } from 'react';
import { useT } from '../i18n/language.js';
import { catalogueCopy } from '../services/catalogue/resources.js';
import { useRefreshWhile } from './useRefreshWhile.js';
import { useSaved } from './useSaved.js';

/** useSaved for the catalogue, with its `cards` in the shop's order and in `cardsById`. */
export function useCatalogue() {
  const { language } = useT();
  const saved = useSaved(catalogueCopy(language));
  const copy = saved.data;

  // A large catalogue comes in several replies, each of which is saved and shown as it arrives.
  useRefreshWhile(Boolean(copy) && (copy.more || copy.language !== language), saved);

  return { ...saved, ...cardsIn(copy ?? EMPTY_COPY) };
}

/** The `scores` of what matches a query, or null for an empty one. It is `waiting` until there is an index. */
export function useProductSearch(catalogue, typed) {
  const query = typed.trim();
  const pages = catalogue.data?.pages;
  const [search, setSearch] = useState(null);

  useEffect(() => {
    let current = true;
    if (pages) searchIn(pages).then((built) => current && setSearch(() => built));
    return () => {
      current = false;
    };
  }, [pages]);

  const scores = useMemo(() => (query && search ? search(query) : null), [query, search]);
  return { scores, waiting: Boolean(query) && !search };
}
