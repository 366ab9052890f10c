import { PAGE_SIZE } from '@haatbaat/domain/console/lists.js';
import { useState } from 'react';

/** What usePages gives, for rows that are all at hand. */
export function useLocalPages(rows) {
  const [wanted, setWanted] = useState(1);
  const last = Math.max(1, Math.ceil(rows.length / PAGE_SIZE));
  const number = Math.min(wanted, last);
  return {
    query: { data: rows },
    rows: rows.slice((number - 1) * PAGE_SIZE, number * PAGE_SIZE),
    number,
    onNext: number < last && (() => setWanted(number + 1)),
    onPrevious: number > 1 && (() => setWanted(number - 1)),
  };
}
