import { SECOND } from '@haatbaat/domain/time.js';

const BEAT_AFTER = 20 * SECOND;

/** A dead listener reports nothing, so this calls `beat` whenever the server has long been silent. Gives its own stop. */
export function startHeartbeat({ store }, beat) {
  let timer;
  // Every answer passes through the store.
  function wait({ online, inForeground }) {
    clearTimeout(timer);
    if (online && inForeground) timer = setTimeout(() => beat().catch(() => {}), BEAT_AFTER);
  }
  const stopFollowing = store.subscribe(wait);
  wait(store.getState());
  return () => {
    clearTimeout(timer);
    stopFollowing();
  };
}
