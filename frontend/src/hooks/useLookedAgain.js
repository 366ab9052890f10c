import { useEffect, useState } from 'react';

/** Refreshes once for what a saved copy lacks, named by `sought`, and says when that is done. */
export function useLookedAgain(refresh, sought) {
  const [lookedFor, setLookedFor] = useState(null);
  useEffect(() => {
    if (sought) refresh().then(() => setLookedFor(sought));
  }, [refresh, sought]);
  return Boolean(sought) && lookedFor === sought;
}
