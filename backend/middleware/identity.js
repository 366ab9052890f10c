import { AppError } from '@haatbaat/domain/errors.js';

/** The user id behind an `Authorization` header, or null when there is none. */
export async function identify({ auth }, header) {
  if (!header) return null;
  try {
    return (await auth.verifyIdToken(header.replace(/^Bearer /, ''))).uid;
  } catch (error) {
    if (!error.code?.startsWith('auth/') || error.code === 'auth/internal-error') throw error;
    throw new AppError('access/signed-out');
  }
}
