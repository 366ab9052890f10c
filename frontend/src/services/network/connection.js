// Whether our server can be reached. The phone's own report is not enough: a signal often goes
// and returns with no event, so after a failed request we knock until the server answers.
import { UNREACHABLE } from '@haatbaat/domain/errors.js';
import { SECOND } from '@haatbaat/domain/time.js';
import { createStore } from 'zustand/vanilla';
import { withDeadline } from './deadline.js';

const KNOCK_EVERY = 2 * SECOND;

// Most knocks give up early, so that dead sockets do not pile up. Some wait out a slow handshake.
const patienceOf = (knock) => (knock % 8 === 0 ? 15 : 4) * SECOND;

export function createConnection({ ping }) {
  const store = createStore(() => ({
    online: true,
    hasNetwork: true,
    answering: true,
    inForeground: true,
    on2g: false,
  }));
  const isOnline = () => store.getState().online;
  let knocking = null;
  let knocks = 0;

  const knock = () =>
    withDeadline(patienceOf(knocks++), ping).then(
      () => report({ answering: true }),
      () => {},
    );

  function report(changes) {
    const state = { ...store.getState(), ...changes };
    const shouldKnock = state.hasNetwork && state.inForeground && !state.answering;
    if (!shouldKnock) clearInterval(knocking);
    knocking = shouldKnock ? (knocking ?? setInterval(knock, KNOCK_EVERY)) : null;
    store.setState({ ...state, online: state.hasNetwork && state.answering });
  }

  /** Calls `listener` each time the link comes back. */
  const onReturn = (listener) =>
    store.subscribe((state, before) => state.online && !before.online && listener());

  return {
    store,
    isOnline,
    onReturn,
    /** Takes the device's `hasNetwork`, `inForeground` and `on2g`. */
    report,

    whenOnline: () =>
      new Promise((resolve) => {
        if (isOnline()) return resolve();
        const stop = onReturn(() => resolve(stop()));
      }),

    /** Runs a request under a deadline, and learns from how it went. */
    async attempt(timeoutMs, request) {
      try {
        const answer = await withDeadline(timeoutMs, request);
        report({ answering: true });
        return answer;
      } catch (error) {
        if (error.code === UNREACHABLE && store.getState().hasNetwork) report({ answering: false });
        throw error;
      }
    },
  };
}
