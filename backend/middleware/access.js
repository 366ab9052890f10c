import { AppError } from '@haatbaat/domain/errors.js';

const ROLES_ADMITTED = {
  member: ['member', 'expert', 'operator'],
  expert: ['expert'],
  operator: ['operator'],
};

/**
 * The caller of a route with this `access`, or a refusal.
 * `anyone` needs no sign-in, and `signedIn` (for reading) costs no document. The others read the
 * account on every call, so that a suspension or a lost role counts at once.
 */
export async function admit({ db }, uid, access) {
  if (access === 'anyone') return { uid };
  if (!uid) throw new AppError('access/signed-out');
  if (access === 'signedIn') return { uid };

  const account = (await db.doc(`accounts/${uid}`).get()).data();
  if (!account) throw new AppError('access/signed-out');
  if (account.suspended) throw new AppError('access/suspended');
  if (!ROLES_ADMITTED[access].includes(account.role)) throw new AppError('access/denied');
  return { ...account, uid };
}
