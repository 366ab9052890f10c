// Holds the full Firestore client, so remote.js reaches it through import().
import {
  collection,
  collectionGroup,
  doc,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import { liveFirestore } from '../session/liveFirestore.js';
import { buildQuery, toRecord } from './describeQuery.js';

const SDK = { collection, collectionGroup, limit, orderBy, query, where };

export function watch(session, target, onRecords, onRefused) {
  const db = liveFirestore(session);
  const source = typeof target === 'string' ? doc(db, target) : buildQuery(SDK, db, target);

  function onChange(snapshot) {
    // On a slow link the SDK gives up and reports an empty snapshot from its cache.
    if (snapshot.metadata.fromCache) return;
    onRecords((snapshot.docs ?? [snapshot]).filter((one) => one.exists()).map(toRecord));
  }
  return onSnapshot(source, { includeMetadataChanges: true }, onChange, onRefused);
}
