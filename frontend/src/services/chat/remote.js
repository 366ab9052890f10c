// Chat's reads from Firestore: once over plain HTTP, or for as long as a listener stands.
import { AppError, isPassing } from '@haatbaat/domain/errors.js';
import { SECOND } from '@haatbaat/domain/time.js';
import {
  collection,
  collectionGroup,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore/lite';
import { buildQuery, toRecord } from './describeQuery.js';

const SDK = { collection, collectionGroup, limit, orderBy, query, startAfter, where };
const RELOAD_AFTER = 5 * SECOND;

/** For work in the background, which is tried again later. Anything but a refusal or a lost link is a bug. */
export function letPass(error) {
  if (!(error instanceof AppError)) throw error;
}

/** For a step whose refusal settles it, but which must be tried again after a lost link. */
export function acceptRefusal(error) {
  if (isPassing(error)) throw error;
  letPass(error);
}

export const wasAllowed = (write) =>
  write.then(
    () => true,
    (error) => (error.code === 'access/denied' ? false : Promise.reject(error)),
  );

export async function readOne(session, path) {
  const snapshot = await session.firestore((db) => getDoc(doc(db, path)));
  return snapshot.exists() ? toRecord(snapshot) : null;
}

export async function readMany(session, description) {
  return (await session.firestore((db) => getDocs(buildQuery(SDK, db, description)))).docs.map(toRecord);
}

/** Hands `onRecords` each answer of the server for a query or a document's path. Gives its own stop. */
export function listen(session, target, onRecords, onRefused = () => {}) {
  let stopped = false;
  let stop;
  const handle = (records) => Promise.resolve(onRecords(records)).catch(letPass);

  async function start() {
    await session.connection.whenOnline();
    // In a browser this is a download, which can fail.
    const client = await import('./snapshots.js').catch(() => null);
    if (stopped) return;
    if (client) stop = client.watch(session, target, handle, onRefused);
    else setTimeout(start, RELOAD_AFTER);
  }
  start();

  return () => {
    stopped = true;
    stop?.();
  };
}
