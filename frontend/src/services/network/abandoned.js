// Firebase Auth and Firestore's lite client take no abort signal. A request that a lost link leaves hanging would
// hold its socket for good, and after five or six such no other could start until the app was closed.
import { withDeadline } from './deadline.js';
import { resendIfOvertaken } from './resend.js';
import { USUAL_TIMEOUT } from './server.js';

const handlers = new Map();
let current = new AbortController();
let waiting = 0;

/** Both call the global `fetch`, so that is the only place to hand them a signal. */
function wrapFetch() {
  const send = globalThis.fetch;
  globalThis.fetch = (url, options) => {
    const [, handle] = [...handlers].find(([prefix]) => String(url).startsWith(prefix)) ?? [];
    return handle ? handle((signal) => send(url, { ...options, signal })) : send(url, options);
  };
}

function handleRequestsTo(prefix, handle) {
  if (handlers.size === 0) wrapFetch();
  handlers.set(prefix, handle);
}

export const followRequestsTo = (firestoreUrl) =>
  handleRequestsTo(`${firestoreUrl}/v1/`, (send) => send(current.signal));

// Auth's own timeout ends with the headers, so it would wait for good on half a reply.
const readWhole = async (response) => new Response(await response.text(), { status: response.status });

/** For requests that are safe to repeat: one that hangs is sent again, and at last ended. */
export const repeatRequestsTo = (url, connection) =>
  handleRequestsTo(url, (send) =>
    withDeadline(USUAL_TIMEOUT, (deadline) =>
      resendIfOvertaken(connection, deadline, (signal) => send(signal).then(readWhole)),
    ),
  );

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
