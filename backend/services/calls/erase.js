import { deleteAll, pagesOf } from '../store/pages.js';
import { endCall } from './progress.js';

export async function eraseMember(context, uid) {
  const { db } = context;
  async function eraseCall({ id, ref }) {
    await endCall(context, uid, { callId: id });
    await deleteAll(ref.collection('signals'));
    await ref.delete();
  }
  for await (const calls of pagesOf(db.collection('calls').where('memberIds', 'array-contains', uid), 50)) {
    await Promise.all(calls.map(eraseCall));
  }
  await db.doc(`callLines/${uid}`).delete();
}
