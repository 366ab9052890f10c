import { pagesOf } from '../store/pages.js';
import { changeShared, sharePath } from './store.js';

/** A frozen share stays, nameless, so that the others' shares still add up to the order. */
const leave = (context, uid, sharedId) =>
  changeShared(context, sharedId, ({ hostId, peopleIds, shares }, batch) => {
    batch.delete(context.db.doc(sharePath(sharedId, uid)));
    return {
      ...(hostId === uid && { hostId: null, sentTo: [] }),
      peopleIds: peopleIds.filter((id) => id !== uid),
      shares: shares.map((share) => (share.uid === uid ? { ...share, uid: null } : share)),
    };
  });

export async function eraseMember(context, uid) {
  const { db } = context;
  for await (const page of pagesOf(db.collection('sharedOrders').where('peopleIds', 'array-contains', uid))) {
    for (const shared of page) {
      const neverPlaced = shared.get('hostId') === uid && !shared.get('orderId');
      await (neverPlaced ? db.recursiveDelete(shared.ref) : leave(context, uid, shared.id));
    }
  }
}
