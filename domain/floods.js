// What a phone writes straight to Firestore is counted afterwards, and paused once there is far too much.
import { AppError, PAUSED } from './errors.js';
import { MINUTE } from './time.js';

/** For one member in one hour of the clock. */
export const MOST_IN_AN_HOUR = { messages: 3000, likes: 1000, keys: 300 };

/** As isUnpaused in the rules. */
export function checkUnpaused({ pausedUntil = {} }, now, kinds = Object.keys(MOST_IN_AN_HOUR)) {
  const waitMs = Math.max(...kinds.map((kind) => pausedUntil[kind] ?? 0)) - now;
  if (waitMs > 0) throw new AppError(PAUSED, { waitMs, minutes: Math.ceil(waitMs / MINUTE) });
}
