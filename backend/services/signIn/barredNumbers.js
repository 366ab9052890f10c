// A suspension outlasts the deletion of its account, or signing in again would lift it.
import { createHmac } from 'node:crypto';
import { DAY } from '@haatbaat/domain/time.js';

const BARRED_FOR = 365 * DAY;

// The number itself is not kept.
const markOf = ({ db, settings }, phone) =>
  db.doc(`barredNumbers/${createHmac('sha256', settings.signInSecret).update(phone).digest('hex')}`);

export const barNumber = (context, batch, phone) =>
  batch.set(markOf(context, phone), { deleteAt: new Date(context.now() + BARRED_FOR) });

/** Whether the number's new account starts suspended. `batch` removes the mark, so that an operator can lift it for good. */
export async function takeOverBar(context, batch, phone) {
  const mark = await markOf(context, phone).get();
  if (!mark.exists) return false;
  batch.delete(mark.ref);
  return mark.get('deleteAt').toMillis() > context.now();
}
