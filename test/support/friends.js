import { doc, increment, serverTimestamp, writeBatch } from 'firebase/firestore';
import { storeSides } from '../../dev/seed/friends.js';
import { addMember } from './members.js';

export { makeFriends } from '../../dev/seed/friends.js';

export const storeBlock = (context, blockerId, otherId) =>
  storeSides(context, blockerId, [otherId], ['blocked', null]);

/** Writes under the rules as the app's postDocument does. `db` is `as(uid)`; `turn` alters the turn taken. */
export const postWithTurn = (db, uid, path, fields, turn) =>
  writeBatch(db)
    .set(doc(db, path), { authorId: uid, createdAt: serverTimestamp(), ...fields })
    .set(
      doc(db, `postingTurns/${uid}`),
      { used: increment(1), item: doc(db, path), takenAt: serverTimestamp(), ...turn },
      { merge: true },
    )
    .commit();

/** The ids of `count` new members. */
export const addMembers = (context, count) =>
  Promise.all(Array.from({ length: count }, async () => (await addMember(context)).uid));
