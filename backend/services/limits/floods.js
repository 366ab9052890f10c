// Each instance tallies in memory and stores only whole lots, so ordinary use costs no read or write.
// The stored count is therefore short by up to a lot for each instance, and a pause can come a little late.
import { MOST_IN_AN_HOUR } from '@haatbaat/domain/floods.js';
import { rememberWeakly } from '@haatbaat/domain/rememberWeakly.js';
import { HOUR } from '@haatbaat/domain/time.js';
import { FieldValue } from 'firebase-admin/firestore';
import { unlessGone } from '../store/conflicts.js';

const LOT = 25;

const tallyOf = rememberWeakly(() => ({ hour: null, counts: null }));

function completesLot(context, hour, key) {
  const tally = tallyOf(context);
  if (tally.hour !== hour) Object.assign(tally, { hour, counts: new Map() });
  const count = (tally.counts.get(key) ?? 0) + 1;
  tally.counts.set(key, count);
  return count % LOT === 0;
}

/** Counts one write of a `kind` in MOST_IN_AN_HOUR. At the limit the rules refuse more until the hour ends. */
export async function countTowardsPause(context, uid, kind) {
  const { db, now } = context;
  const hour = Math.floor(now() / HOUR);
  if (!completesLot(context, hour, `${uid}_${kind}`)) return;

  const endsAt = (hour + 1) * HOUR;
  const counter = db.doc(`rateLimits/${uid}_${kind}_${hour}`);
  await counter.set({ count: FieldValue.increment(LOT), deleteAt: new Date(endsAt) }, { merge: true });
  if ((await counter.get()).get('count') >= MOST_IN_AN_HOUR[kind])
    await unlessGone(db.doc(`accounts/${uid}`).update({ [`pausedUntil.${kind}`]: endsAt }));
}
