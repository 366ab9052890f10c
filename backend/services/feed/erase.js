import { FieldValue } from 'firebase-admin/firestore';
import { deleteAll, writeEach } from '../store/pages.js';

/** Leaves the member's posts and comments with no author, and removes every other trace of them. */
export async function eraseMember({ db }, uid) {
  for (const name of ['posts', 'comments']) {
    await writeEach(db.collection(name).where('authorId', '==', uid).select(), (batch, { ref }) =>
      batch.update(ref, { authorId: null }),
    );
  }
  await writeEach(
    db
      .collection('posts')
      .where('readers', 'array-contains', uid)
      .orderBy('createdAt', 'desc')
      .select('createdAt'),
    (batch, { ref }) => batch.update(ref, { readers: FieldValue.arrayRemove(uid) }),
  );
  await deleteAll(db.collection('likes').where('userId', '==', uid));
  await db.doc(`postingTurns/${uid}`).delete();
}
