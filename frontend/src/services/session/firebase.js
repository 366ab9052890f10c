import { AppError, UNREACHABLE } from '@haatbaat/domain/errors.js';
import { getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';

const OUR_CODES = {
  'auth/network-request-failed': UNREACHABLE,
  'auth/timeout': UNREACHABLE,
  'auth/invalid-refresh-token': 'access/signed-out',
  'auth/invalid-user-token': 'access/signed-out',
  'auth/user-disabled': 'access/signed-out',
  'auth/user-token-expired': 'access/signed-out',
  'auth/invalid-custom-token': 'sign-in/code-expired',
  'auth/internal-error': 'server/failed',
  'auth/too-many-requests': 'server/busy',
  // The lite client reports a fetch that failed as `unknown`.
  unknown: UNREACHABLE,
  unavailable: UNREACHABLE,
  'deadline-exceeded': UNREACHABLE,
  'permission-denied': 'access/denied',
  unauthenticated: 'server/failed',
  internal: 'server/failed',
  aborted: 'server/busy',
  'resource-exhausted': 'server/busy',
};

export function throwAsAppError(cause) {
  throw Object.hasOwn(OUR_CODES, cause.code) ? new AppError(OUR_CODES[cause.code], {}, { cause }) : cause;
}

export const firestoreUrlOf = ({ emulators }) =>
  emulators ? `http://${emulators.host}:${emulators.firestorePort}` : 'https://firestore.googleapis.com';

const authEmulatorUrlOf = ({ host, authPort }) => `http://${host}:${authPort}`;

// None of these uses anything up: a refresh token and a custom token can both be shown again.
const REPEATABLE_AUTH_ENDPOINTS = [
  'identitytoolkit.googleapis.com/v1/accounts:lookup',
  'identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken',
  'securetoken.googleapis.com/v1/token',
];

export const repeatableAuthUrlsOf = ({ emulators }) =>
  REPEATABLE_AUTH_ENDPOINTS.map((endpoint) =>
    emulators ? `${authEmulatorUrlOf(emulators)}/${endpoint}` : `https://${endpoint}`,
  );

/** Each account has a Firebase app of its own name, so nothing can be sent under another's token. */
export function openFirebase(name, { firebase, emulators }, persistence) {
  const open = getApps().find((app) => app.name === name);
  if (open) return { app: open, auth: getAuth(open), db: getFirestore(open) };

  // The SDK would log each failed request with its content.
  setLogLevel('error');
  const app = initializeApp(firebase, { name, automaticDataCollectionEnabled: false });
  const auth = initializeAuth(app, { persistence });
  const db = getFirestore(app);
  if (emulators) {
    connectAuthEmulator(auth, authEmulatorUrlOf(emulators), { disableWarnings: true });
    connectFirestoreEmulator(db, emulators.host, emulators.firestorePort);
  }
  return { app, auth, db };
}

export async function tokenOf(auth) {
  await auth.authStateReady();
  if (!auth.currentUser) throw new AppError('access/signed-out');
  return auth.currentUser.getIdToken().catch(throwAsAppError);
}
