import { SECOND } from '@haatbaat/domain/time.js';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useSession } from './useSession.js';

const pauseBefore = (turn) => Math.min(3 * 1.3 ** turn, 20) * SECOND;

/** Keeps a useSaved result fresh while it is `wanted` and on screen, asking less often while nothing changes. */
export function usePolling({ data, refresh }, wanted) {
  const focused = useIsFocused();
  const reachable = useStore(
    useSession().connection.store,
    ({ online, inForeground }) => online && inForeground,
  );
  const active = Boolean(wanted) && focused && reachable;

  useEffect(() => {
    if (!active) return undefined;
    let timer;
    let stopped = false;
    function askLater(turn) {
      if (!stopped) timer = setTimeout(() => refresh().then(() => askLater(turn + 1)), pauseBefore(turn));
    }
    askLater(0);
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [active, refresh, data]);
}
