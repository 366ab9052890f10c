import { AppError, UNREACHABLE } from '@haatbaat/domain/errors.js';
import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useState } from 'react';
import { useCached } from './useCached.js';
import { useLatest } from './useLatest.js';
import { useInForeground, useOnline } from './useNetwork.js';
import { useSession } from './useSession.js';

const OFFLINE = new AppError(UNREACHABLE);

/**
 * A resource's saved copy at once, refreshed behind it: once after each launch, and then, when it
 * is older than its `freshFor`, whenever its screen, the app or the link comes back.
 * Pass null to wait. Draw the result with SavedView.
 */
export function useSaved(resource) {
  const session = useSession();
  const navigation = useContext(NavigationContext);
  const online = useOnline();
  const inForeground = useInForeground();
  const key = resource?.key;
  const entry = useCached(key);
  const latest = useLatest(resource);
  const [lastFetch, setLastFetch] = useState({});

  const refresh = useCallback(async () => {
    if (!latest.current) return;
    setLastFetch({ key, refreshing: true });
    const error = await session.refresh(latest.current).then(
      () => null,
      (failure) => failure,
    );
    setLastFetch((fetch) => (fetch.key === key ? { key, error } : fetch));
  }, [session, latest, key]);

  useEffect(() => {
    if (!key || !online || !inForeground) return undefined;
    const refreshIfStale = () => session.isFresh(latest.current) || refresh();
    if (navigation?.isFocused() ?? true) refreshIfStale();
    return navigation?.addListener('focus', refreshIfStale);
  }, [session, navigation, latest, key, online, inForeground, refresh]);

  const { refreshing = false, error: failure = null } = lastFetch.key === key ? lastFetch : {};
  const error = online || entry === undefined ? failure : OFFLINE;
  return {
    data: entry?.value,
    savedAt: entry?.savedAt,
    loading: !entry && !error,
    refreshing,
    error,
    refresh,
  };
}
