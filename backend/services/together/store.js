import { AppError } from '@haatbaat/domain/errors.js';
import { canBePlaced } from '@haatbaat/domain/together/rules.js';
import { refuseOnlyIfCurrent, retryOnConflict, setIfUnchanged } from '../store/conflicts.js';
import { readAll } from '../store/pages.js';
import { recordOf } from '../store/plain.js';

export const sharedPath = (sharedId) => `sharedOrders/${sharedId}`;
export const sharePath = (sharedId, uid) => `${sharedPath(sharedId)}/shares/${uid}`;

export function sharedOf(snapshot) {
  if (!snapshot.exists) throw new AppError('item/gone');
  return recordOf(snapshot);
}

/** One document for each person who joined, in the order of joining. It may be missing. */
export const readShareDocuments = ({ db }, { id, peopleIds }) =>
  readAll(
    db,
    peopleIds.map((uid) => sharePath(id, uid)),
  );

/** Stores the fields that `change(shared, batch)` gives, if any, and gives the shared order as it then stands. */
export const changeShared = ({ db }, sharedId, change) =>
  retryOnConflict(async () => {
    const snapshot = await db.doc(sharedPath(sharedId)).get();
    const [shared, batch] = [sharedOf(snapshot), db.batch()];
    const fields = await refuseOnlyIfCurrent(snapshot, () => change(shared, batch));
    if (fields) await setIfUnchanged(batch, snapshot, fields).commit();
    return { ...shared, ...fields };
  });

export const changeAsHost = (context, uid, sharedId, change) =>
  changeShared(context, sharedId, (shared, batch) => {
    if (shared.hostId !== uid) throw new AppError('access/denied');
    return change(shared, batch);
  });

export function checkNotOver({ now }, shared) {
  if (!canBePlaced(shared, now())) throw new AppError('together/closed');
}
