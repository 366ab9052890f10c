import { isPassing } from '@haatbaat/domain/errors.js';
import { SECOND } from '@haatbaat/domain/time.js';

export const pause = (time) => new Promise((resolve) => setTimeout(resolve, time));

/**
 * Repeats a request over a bad link while it still matters. The queue is no place for it: it is
 * worthless after a restart. A refusal is let go, because it means that the call is over.
 */
export async function insist({ connection }, request, stillMatters) {
  while (stillMatters()) {
    if (!(await request().then(() => false, isPassing))) return;
    await Promise.all([pause(SECOND), connection.whenOnline()]);
  }
}
