// A list also draws rows that are far out of sight. If each gap that is drawn were fetched, one page
// would lead to the next through the whole history, so every page but the first waits for a scroll.
import { MESSAGES_A_PAGE } from '@haatbaat/domain/chat/limits.js';
import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { useAction } from '../../hooks/useAction.js';
import { useLatest } from '../../hooks/useLatest.js';
import { useOnline } from '../../hooks/useNetwork.js';

/** The list sets `scrolled` as it moves. */
export const createPaging = () => createStore(() => ({ scrolled: false, filledOne: false }));

/** The useAction that fetches the gap at `index` of the list. It runs by itself when the gap is due. */
export function useGapFill({ gap, index, fill, paging }) {
  const online = useOnline();
  const action = useAction(() => fill(gap));
  const isNear = useStore(
    paging,
    ({ scrolled, filledOne }) => scrolled || (!filledOne && index < MESSAGES_A_PAGE),
  );
  const latest = useLatest(action);
  useEffect(() => {
    if (!online || !isNear || latest.current.busy) return;
    paging.setState({ scrolled: false, filledOne: true });
    latest.current.run();
  }, [online, isNear, paging, latest]);
  useEffect(() => {
    if (online && latest.current.error) latest.current.run();
  }, [online, latest]);
  return action;
}
