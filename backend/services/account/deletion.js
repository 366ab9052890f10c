// Deleting an account closes it at once, then erases it area by area. The `deletions` document
// stays until the last step is done, so an interrupted deletion is taken up again.
import { AppError } from '@haatbaat/domain/errors.js';
import { HOUR } from '@haatbaat/domain/time.js';
import { openOrdersOf } from '../orders/openOrders.js';
import { barNumber } from '../signIn/barredNumbers.js';
import { ERASERS } from './erasers.js';

export async function closeAccount(context, uid) {
  const { db, now } = context;
  const account = await db.doc(`accounts/${uid}`).get();
  if (!account.exists) return;
  // Giving up the role first goes through the rule that keeps one operator.
  if (account.get('role') === 'operator') throw new AppError('account/operator');
  if ((await openOrdersOf(context, uid)).length > 0) throw new AppError('account/open-orders');

  const batch = db.batch();
  if (account.get('suspended')) barNumber(context, batch, account.get('phone'));
  // With the account gone, the rules and the routes refuse every write in its name.
  await batch
    .set(db.doc(`deletions/${uid}`), { startedAt: new Date(now()) })
    .delete(account.ref)
    .delete(db.doc(`phoneNumbers/${account.get('phone')}`))
    .delete(db.doc(`signInCodes/${account.get('phone')}`))
    .commit();
}

export async function finishDeletion(context, uid) {
  for (const erase of ERASERS) await erase(context, uid);
  await context.db.doc(`deletions/${uid}`).delete();
}

export async function resumeDeletions(context) {
  const stalled = context.db.collection('deletions').where('startedAt', '<', new Date(context.now() - HOUR));
  for (const { id } of (await stalled.limit(50).get()).docs) {
    await finishDeletion(context, id).catch((error) => context.log.error('A deletion failed again', error));
  }
}
