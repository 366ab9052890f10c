// The profile and the cart, which the app writes for itself under the rules.
import { checkedLines } from '@haatbaat/domain/orders/lines.js';
import { FieldValue } from 'firebase-admin/firestore';
import { wantedLines } from '../orders/lines.js';
import { retryOnConflict, setIfUnchanged } from '../store/conflicts.js';

/** `profile` is a clean `profileSchema` value with a `language`. */
export const saveProfile = ({ db }, uid, profile) =>
  db.doc(`profiles/${uid}`).set({ ...profile, updatedAt: FieldValue.serverTimestamp() }, { merge: true });

/** Each change is `{ productId, qty, pricePaise }`, and a quantity of 0 removes its line. */
export function changeCart({ db }, uid, changes) {
  return retryOnConflict(async () => {
    const cart = await db.doc(`carts/${uid}`).get();
    const { quantities, addedPaise } = cart.data() ?? {};
    const kept = wantedLines(quantities).map((line) => ({ ...line, pricePaise: addedPaise[line.productId] }));
    const lines = checkedLines(kept, changes);
    const byProduct = (field) => Object.fromEntries(lines.map((line) => [line.productId, line[field]]));
    await setIfUnchanged(db.batch(), cart, {
      quantities: byProduct('qty'),
      addedPaise: byProduct('pricePaise'),
      updatedAt: FieldValue.serverTimestamp(),
    }).commit();
  });
}

/** The cart as a map from product id to quantity. */
export const readQuantities = async ({ db }, uid) =>
  (await db.doc(`carts/${uid}`).get()).get('quantities') ?? {};
