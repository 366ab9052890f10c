// Firestore's lite client takes no abort signal. A request that a lost link leaves hanging would hold its
// socket for good, and after five or six such no other could start until the app was closed.
import { remember } from '@haatbaat/domain/remember.js';

let current = new AbortController();
let waiting = 0;

/** The client calls the global `fetch`, so that is the only place to hand it a signal. */
export const followRequestsTo = remember((firestoreUrl) => {
  const send = globalThis.fetch;
  const isFollowed = (url) => String(url).startsWith(`${firestoreUrl}/v1/`);
  globalThis.fetch = (url, options) =>
    send(url, isFollowed(url) ? { ...options, signal: current.signal } : options);
});

/** Awaits `outcome`. Once nobody waits for any, the followed requests that still hang are ended. */
export function endingAbandoned(outcome) {
  waiting += 1;
  return outcome.finally(() => {
    waiting -= 1;
    if (waiting > 0) return;
    current.abort();
    current = new AbortController();
  });
}
