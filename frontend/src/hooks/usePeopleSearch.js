import { foldText, searchWords } from '@haatbaat/domain/text/fold.js';
import { useDeferredValue, useMemo, useState } from 'react';

/** Narrows people by name or village. Each is folded once, not at every letter typed. */
export function usePeopleSearch(people) {
  const [query, setQuery] = useState('');
  const typed = useDeferredValue(query);
  const searching = typed !== '';
  const texts = useMemo(
    () => searching && people.map(({ name, village }) => foldText(`${name} ${village}`)),
    [people, searching],
  );
  const found = useMemo(() => {
    if (!texts) return people;
    const words = searchWords(typed);
    return people.filter((_, index) => words.every((word) => texts[index].includes(word)));
  }, [people, texts, typed]);
  return { query, setQuery, found };
}
