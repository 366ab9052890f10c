// One account's calls: it listens for them, and holds the one that is on screen.
import { isOpen } from '@haatbaat/domain/calls/rules.js';
import { rememberWeakly } from '@haatbaat/domain/rememberWeakly.js';
import { SECOND } from '@haatbaat/domain/time.js';
import { createStore } from 'zustand/vanilla';
import { chatOf } from '../chat/index.js';
import { loadPeople } from '../chat/people.js';
import { letPass, listen } from '../chat/remote.js';
import { loadCallKit } from '../device/loadCallKit.js';
import { createCall } from './call.js';
import { noteFinishedCall, noteHeard, resumeHearing } from './history.js';
import { noteLastCall } from './lastCall.js';
import { createLine } from './line.js';

const SHOW_END_FOR = 3 * SECOND;

/** An unanswered call and a fault wait to be read. One that the member declined needs no word. */
function timeOnScreen({ outcome, outgoing, error }) {
  if (outcome === 'refused' || (outcome === 'declined' && !outgoing)) return 0;
  return error || (outgoing && outcome !== 'ended') ? Infinity : SHOW_END_FOR;
}

function createSwitchboard(session) {
  const chat = chatOf(session);
  const line = createLine(chat);
  const store = createStore(() => ({ call: null, inCall: false, minimised: false }));
  const [taken, noted] = [new Set(), new Set()];
  let records = [];
  let going = null;

  const dismiss = (call) => store.getState().call === call && store.setState({ call: null });

  function show(call, state, before) {
    if (state.callId) taken.add(state.callId);
    if (state.phase === before.phase) return;
    if (before.phase === 'preparing') store.setState({ call, inCall: true, minimised: false });
    if (state.phase === 'over') {
      going = null;
      store.setState({ inCall: false });
      const time = timeOnScreen(state);
      if (time === 0) dismiss(call);
      else if (time < Infinity) setTimeout(() => dismiss(call), time);
    }
    // The listener may have spoken before the reply that brought this phase.
    queueMicrotask(review);
  }

  function begin(details) {
    const call = createCall({ session, line, loadKit: loadCallKit }, details);
    call.store.subscribe((state, before) => show(call, state, before));
    going = call;
    return call;
  }

  function takeUp(record) {
    const { id, callerId, video } = record;
    const outgoing = callerId === session.uid;
    if ((outgoing ? record.callerKey : record.calleeKey) !== chat.device.publicKey) return;
    taken.add(id);
    // The app was closed in the middle of this one.
    if (outgoing || record.state === 'connected') return void line.end(id);
    loadPeople(chat, [callerId]).catch(letPass);
    begin({ peerId: callerId, video }).ring(record);
  }

  function review() {
    for (const record of records) {
      going?.follow(record);
      if (isOpen(record)) {
        if (!going && !taken.has(record.id) && session.now() < record.expiresAt) takeUp(record);
      } else if (!noted.has(record.id)) {
        noted.add(record.id);
        noteFinishedCall(session, record);
        noteLastCall(chat, record);
      }
    }
  }

  function listenFrom(time) {
    const filters = [
      ['memberIds', 'array-contains', session.uid],
      ['expiresAt', '>', time],
    ];
    return listen(session, { path: 'calls', filters }, async (latest) => {
      await chat.ready;
      records = latest;
      review();
      await noteHeard(session, latest);
    });
  }

  const restore = () => store.setState({ minimised: false });
  return {
    store,
    restore,
    minimise: () => store.setState(going ? { minimised: true } : { call: null }),
    dismiss: () => store.setState({ call: null }),

    /** Takes `{ peerId, video }`. It fails if no call could start, as without the microphone. */
    async dial(details) {
      if (going) return restore();
      const call = begin(details);
      await call.dial();
      const { outcome, error } = call.store.getState();
      if (outcome === 'refused') throw error;
    },

    start() {
      let stopListening;
      let stopped = false;
      resumeHearing(session).then((from) => (stopListening = !stopped && listenFrom(from)));
      return () => {
        stopped = true;
        if (stopListening) stopListening();
        records = [];
        going?.hangUp();
        store.setState({ call: null });
      };
    },
  };
}

export const switchboardOf = rememberWeakly(createSwitchboard);
