import { deleteAll, writeEach } from '../store/pages.js';

/** Keeps the sales records without the person. Wait first until `openOrdersOf` finds none. */
export async function eraseMember({ db }, uid) {
  await deleteAll(db.collection('complaints').where('userId', '==', uid));
  await writeEach(db.collection('orders').where('userId', '==', uid), (batch, order) => {
    const { stateId, districtId } = order.get('address');
    // The operator's notes may name the buyer too.
    batch.update(order.ref, {
      userId: null,
      address: { stateId, districtId },
      trackingNote: '',
      endNote: '',
    });
  });
  await db
    .batch()
    .delete(db.doc(`carts/${uid}`))
    .delete(db.doc(`buyers/${uid}`))
    .commit();
}
