import { isPassing } from '@haatbaat/domain/errors.js';
import { SECOND } from '@haatbaat/domain/time.js';
import { sleep } from '../network/sleep.js';

/**
 * Repeats a request over a bad link while it still matters. The queue is no place for it: it is
 * worthless after a restart. A refusal is let go, because it means that the call is over.
 */
export async function insist({ connection }, request, stillMatters) {
  while (stillMatters()) {
    if (!(await request().then(() => false, isPassing))) return;
    await Promise.all([sleep(SECOND), connection.whenOnline()]);
  }
}
