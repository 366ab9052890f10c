import { useCached } from './useCached.js';
import { useSession } from './useSession.js';

/** Something half written that survives a restart. Wait for `loaded` before drawing the form. */
export function useDraft(name) {
  const { cache } = useSession();
  const key = `draft/${name}`;
  const entry = useCached(key);
  return {
    loaded: entry !== undefined,
    value: entry?.value,
    save: (value) => cache.write(key, value, { keep: true }),
    clear: () => cache.remove(key),
  };
}
