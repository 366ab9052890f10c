import { SECOND } from '../time.js';

export const RING_TIME = 45 * SECOND;

/** Both phones renew a connected call's lease. If both vanish, it lapses and frees their lines. */
export const RENEW_EVERY = 45 * SECOND;
export const LEASE = 120 * SECOND;

/** A call leaves these for `ended`, `missed`, `declined` or `busy`, and then never changes. */
export const OPEN_STATES = ['ringing', 'connected'];

export const isOpen = ({ state }) => OPEN_STATES.includes(state);

export const CALLS_IN_HISTORY = 50;

export const historyRow = ({ id, callerId, calleeId, video, state, startedAt, durationSec }) => ({
  id,
  callerId,
  calleeId,
  video,
  state,
  startedAt,
  durationSec,
});
