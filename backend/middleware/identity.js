import { AppError } from '@haatbaat/domain/errors.js';

/** Who is behind an `Authorization` header, and since when. Without one `uid` is null. */
export async function identify({ auth }, header) {
  if (!header) return { uid: null };
  try {
    const token = await auth.verifyIdToken(header.replace(/^Bearer /, ''));
    return { uid: token.uid, signedInSec: token.auth_time };
  } catch (error) {
    if (!error.code?.startsWith('auth/') || error.code === 'auth/internal-error') throw error;
    throw new AppError('access/signed-out');
  }
}
