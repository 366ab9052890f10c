import { useEffect } from 'react';
import { useLatest } from '../../hooks/useLatest.js';
import { useSession } from '../../hooks/useSession.js';

/** Calls `onSent(payload)` when a waiting item of this kind leaves the queue. */
export function useOnSent(kind, onSent) {
  const { queue } = useSession();
  const latest = useLatest(onSent);
  useEffect(
    () =>
      queue.store.subscribe((_, before) => {
        for (const item of before.items) {
          if (item.kind === kind && item.state === 'pending' && !queue.find(item.id))
            latest.current(item.payload);
        }
      }),
    [queue, kind, latest],
  );
}
