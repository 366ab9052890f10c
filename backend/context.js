import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

/** What every service is handed first: the database, the clock, the settings and the adapters. */
export function createContext(app, { log = console, now = Date.now, ...settingsAndAdapters } = {}) {
  return { db: getFirestore(app), auth: getAuth(app), log, now, ...settingsAndAdapters };
}
