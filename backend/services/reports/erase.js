import { deleteAll, writeEach } from '../store/pages.js';
import { reportPath } from './targets.js';

/** Reports of what the member wrote stay, as the writing does, with no author. */
export async function eraseMember({ db }, uid) {
  await db.doc(reportPath({ kind: 'member', targetId: uid })).delete();
  await writeEach(db.collection('reports').where('authorId', '==', uid), (batch, { ref }) =>
    batch.update(ref, { authorId: null }),
  );
  for (const field of ['userId', 'targetId'])
    await deleteAll(db.collection('reporters').where(field, '==', uid));
}
