import { SECOND } from '@haatbaat/domain/time.js';
import { endSession } from '../lite/sessions.js';

/**
 * Ends every sign-in made so far. The mark on the account stops their writes at once, since the rules
 * and the routes read it anyway. Their reads stop with their last ID token, within an hour.
 */
export async function endSignIns(context, uid) {
  const { db, auth, now } = context;
  await db.doc(`accounts/${uid}`).update({ signInsFromSec: Math.floor(now() / SECOND) });
  await endSession(context, uid);
  await auth.revokeRefreshTokens(uid).catch((error) => {
    // Auth has never seen a member who has only a feature phone.
    if (error.code !== 'auth/user-not-found') throw error;
  });
}
