import { useEffect } from 'react';
import { useOnline } from './useNetwork.js';

/** Refreshes a useSaved result for as long as that is `needed`. After a failure it waits for the link to come back. */
export function useRefreshWhile(needed, { refreshing, error, refresh }) {
  const online = useOnline();
  useEffect(() => {
    if (needed && !refreshing && !error) refresh();
  }, [needed, refreshing, error, refresh]);
  useEffect(() => {
    if (needed && online) refresh();
  }, [needed, online, refresh]);
}
