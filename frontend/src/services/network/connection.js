// Whether our server can be reached. The phone's own report is not enough: a signal often goes
// and returns with no event, so after a failed request we knock until the server answers.
import { UNREACHABLE } from '@haatbaat/domain/errors.js';
import { SECOND } from '@haatbaat/domain/time.js';
import { createStore } from 'zustand/vanilla';
import { withDeadline } from './deadline.js';

const KNOCK_EVERY = 2 * SECOND;

// With the wait for the first knock, this is longer than a reply takes to begin on busy GPRS.
const DOUBT_AFTER = 3 * SECOND;

// Most knocks give up early, so that dead sockets do not pile up. Some wait out a slow handshake.
const patienceOf = (knock) => (knock % 8 === 0 ? 15 : 4) * SECOND;

/** `pingOthers` goes with each knock, and its answer counts for nothing. */
export function createConnection({ ping, pingOthers }) {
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
  const doubts = new Set();

  function knock() {
    const earlier = [...doubts];
    function onAnswer() {
      const overtaken = earlier.filter((doubt) => doubts.delete(doubt));
      report({ answering: true });
      overtaken.forEach((onOvertaken) => onOvertaken());
    }
    const patience = patienceOf(knocks++);
    if (pingOthers) withDeadline(patience, pingOthers).catch(() => {});
    withDeadline(patience, ping).then(onAnswer, () => {});
  }

  function report(changes) {
    const state = { ...store.getState(), ...changes };
    const shouldKnock = state.hasNetwork && state.inForeground && (!state.answering || doubts.size > 0);
    if (!shouldKnock) clearInterval(knocking);
    knocking = shouldKnock ? (knocking ?? setInterval(knock, KNOCK_EVERY)) : null;
    store.setState({ ...state, online: state.hasNetwork && state.answering });
  }

  async function waitFor(timeoutMs, work) {
    try {
      return await withDeadline(timeoutMs, work);
    } catch (error) {
      if (error.code === UNREACHABLE && store.getState().hasNetwork) report({ answering: false });
      throw error;
    }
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

    /** For a request that starts now: `onOvertaken` is called if a later knock is answered first. Gives its own stop. */
    doubt(onOvertaken) {
      const timer = setTimeout(() => doubts.add(onOvertaken) && report({}), DOUBT_AFTER);
      return () => {
        clearTimeout(timer);
        if (doubts.delete(onOvertaken)) report({});
      };
    },

    /** The link went and came back unseen, so whatever follows its return must start again. */
    reportBreak() {
      report({ answering: false });
      report({ answering: true });
    },

    /** Like `attempt`, for work that can succeed without the network: only its failure tells of the link. */
    waitFor,

    /** Runs a request under a deadline, and learns from how it went. */
    async attempt(timeoutMs, request) {
      const answer = await waitFor(timeoutMs, request);
      report({ answering: true });
      return answer;
    },
  };
}
