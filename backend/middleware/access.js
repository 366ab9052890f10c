import { AppError } from '@haatbaat/domain/errors.js';

const ROLES_ADMITTED = {
  member: ['member', 'expert', 'operator'],
  expert: ['expert'],
  operator: ['operator'],
};

/** As in the rules' mayWrite. A feature phone has no such time: its session is deleted instead. */
export function checkSignInStands(account, { signedInSec }) {
  if (signedInSec < account?.signInsFromSec) throw new AppError('access/signed-out');
}

/**
 * The caller of a route with this `access`, or a refusal. `origin` is what the request says of itself.
 * `anyone` needs no sign-in, and `signedIn` (for reading) costs no document. The others read the
 * account on every call, so that a sign-out, a suspension or a lost role counts at once.
 */
export async function admit({ db }, uid, access, origin = {}) {
  const caller = { ...origin, uid };
  if (access === 'anyone') return caller;
  if (!uid) throw new AppError('access/signed-out');
  if (access === 'signedIn') return caller;

  const account = (await db.doc(`accounts/${uid}`).get()).data();
  checkSignInStands(account, caller);
  if (access === 'evenSuspended') return caller;
  if (!account) throw new AppError('access/signed-out');
  if (account.suspended) throw new AppError('access/suspended');
  if (!ROLES_ADMITTED[access].includes(account.role)) throw new AppError('access/denied');
  return { ...account, uid };
}
