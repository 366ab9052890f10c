// The full Firestore client, for listeners only. It is large: reach this file through import().
import { rememberWeakly } from '@haatbaat/domain/rememberWeakly.js';
import { SECOND } from '@haatbaat/domain/time.js';
import {
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  getFirestore,
  terminate,
} from 'firebase/firestore';

// Starting the listeners again fills GPRS's uplink for seconds, so what waits in the queue goes first.
const QUEUE_HEAD_START = SECOND;

export const liveFirestore = rememberWeakly((session) => {
  const db = getFirestore(session.app);
  const { emulators } = session.settings;
  if (emulators) connectFirestoreEmulator(db, emulators.host, emulators.firestorePort);

  // Left alone, the SDK can take minutes to notice that its socket died.
  let revival;
  const stopFollowing = session.connection.store.subscribe(({ online }, before) => {
    if (online === before.online) return;
    clearTimeout(revival);
    if (online) revival = setTimeout(() => enableNetwork(db), QUEUE_HEAD_START);
    else disableNetwork(db);
  });
  session.onClose(() => {
    clearTimeout(revival);
    stopFollowing();
    return terminate(db);
  });
  return db;
});
