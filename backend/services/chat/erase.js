import { FieldValue } from 'firebase-admin/firestore';
import { deleteAll, pagesOf } from '../store/pages.js';
import { leaveGroup } from './departures.js';
import { groupsOf } from './documents.js';
import { markPersonChanged } from './people.js';

/** Messages stay with the people they were sent to, and so does the nameless key history that opens them. */
export async function eraseMember(context, uid) {
  const { db } = context;
  for await (const memberships of pagesOf(groupsOf(db, uid))) {
    for (const membership of memberships) await leaveGroup(context, uid, membership.data());
  }
  await deleteAll(db.collectionGroup('reads').where('uid', '==', uid));
  await db.doc(`chatMutes/${uid}`).delete();

  const profile = await db.doc(`profiles/${uid}`).get();
  if (profile.exists)
    await profile.ref.update({ publicKey: FieldValue.delete(), litePublicKey: FieldValue.delete() });
  await markPersonChanged(context, uid);
}
