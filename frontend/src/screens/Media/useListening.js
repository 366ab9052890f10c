import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useCached } from '../../hooks/useCached.js';
import { useSession } from '../../hooks/useSession.js';
import { BOOKMARKS, listeningOf } from '../../services/media/listening.js';

/** `{ track, player, toggle, close }`. */
export function useListening() {
  const listening = listeningOf(useSession());
  return { ...listening, ...useStore(listening.store) };
}

/** One row's part in the listening. It is `idle` unless it is the track that is on. */
export function useTrack(track) {
  const listening = useListening();
  const store = listening.track?.id === track.id ? listening.player.store : null;
  const subscribe = useCallback((onChange) => store?.subscribe(onChange), [store]);
  const phase = useSyncExternalStore(subscribe, () => store?.getState().phase ?? 'idle');
  return { phase, toggle: () => listening.toggle(track) };
}

export const useBookmark = (id) => useCached(BOOKMARKS)?.value.find((bookmark) => bookmark.id === id);
