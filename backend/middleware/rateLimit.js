import { AppError } from '@haatbaat/domain/errors.js';
import { MINUTE } from '@haatbaat/domain/time.js';
import { retryOnConflict, setIfUnchanged } from '../services/store/conflicts.js';

/** Counts one use of `key`, and refuses it past `max` uses in a window of `per` milliseconds. */
export function takeTurn({ db, now }, key, { max, per }) {
  return retryOnConflict(async () => {
    const window = await db.doc(`rateLimits/${key}`).get();
    const timeLeft = window.exists ? window.get('deleteAt').toMillis() - now() : 0;
    if (timeLeft > 0 && window.get('count') >= max) {
      throw new AppError('rate/limited', { minutes: Math.ceil(timeLeft / MINUTE) });
    }
    const next =
      timeLeft > 0 ? { count: window.get('count') + 1 } : { count: 1, deleteAt: new Date(now() + per) };
    await setIfUnchanged(db.batch(), window, next).commit();
  });
}
