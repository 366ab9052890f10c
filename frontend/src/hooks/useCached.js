import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useSession } from './useSession.js';

/** A cache entry as it changes: undefined while it is being read, null if there is none. */
export function useCached(key) {
  const { cache } = useSession();
  useEffect(() => {
    if (key) cache.read(key);
  }, [cache, key]);
  const subscribe = useCallback((onChange) => cache.subscribe(key, onChange), [cache, key]);
  return useSyncExternalStore(subscribe, () => cache.peek(key));
}
