// The full Firestore client, for listeners only. It is large: reach this file through import().
import { rememberWeakly } from '@haatbaat/domain/rememberWeakly.js';
import {
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  getFirestore,
  terminate,
} from 'firebase/firestore';

export const liveFirestore = rememberWeakly((session) => {
  const db = getFirestore(session.app);
  const { emulators } = session.settings;
  if (emulators) connectFirestoreEmulator(db, emulators.host, emulators.firestorePort);

  // Left alone, the SDK can take minutes to notice that its socket died.
  const stopFollowing = session.connection.store.subscribe(({ online }, before) => {
    if (online !== before.online) (online ? enableNetwork : disableNetwork)(db);
  });
  session.onClose(() => {
    stopFollowing();
    return terminate(db);
  });
  return db;
});
