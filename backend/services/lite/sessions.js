// A member has one feature-phone session, as they have one key slot for it. Signing in on another
// phone therefore cuts off a lost one.
import { createHash, randomBytes } from 'node:crypto';
import { DAY } from '@haatbaat/domain/time.js';

export const SESSION_LIFETIME = 90 * DAY;

const sessionOf = (db, uid) => db.doc(`liteSessions/${uid}`);
const hashOf = (secret) => createHash('sha256').update(secret).digest('hex');

export const newSecret = () => randomBytes(18).toString('base64url');

/** Gives the secret that the phone keeps. Only its hash is stored. */
export async function startSession({ db, now }, uid) {
  const secret = newSecret();
  await sessionOf(db, uid).set({ hash: hashOf(secret), deleteAt: new Date(now() + SESSION_LIFETIME) });
  return secret;
}

export async function hasSession({ db, now }, { uid, secret }) {
  const session = await sessionOf(db, uid).get();
  return session.get('hash') === hashOf(secret) && session.get('deleteAt').toMillis() > now();
}

export const endSession = ({ db }, uid) => sessionOf(db, uid).delete();
