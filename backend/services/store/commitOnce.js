import { DAY } from '@haatbaat/domain/time.js';
import { createdFirst } from './conflicts.js';

/** Commits `batch` unless this event already did: a trigger can be delivered twice. */
export function commitOnce({ db, now }, eventKey, batch) {
  batch.create(db.doc(`handledEvents/${eventKey}`), { deleteAt: new Date(now() + 7 * DAY) });
  return createdFirst(batch.commit());
}
