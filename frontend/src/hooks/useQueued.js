import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from './useSession.js';

/** The unsent items of these kinds, oldest first: `{ id, kind, payload, state, error, createdAt }`. */
export function useQueued(...kinds) {
  const ofKinds = useShallow(({ items }) => items.filter(({ kind }) => kinds.includes(kind)));
  return useStore(useSession().queue.store, ofKinds);
}
