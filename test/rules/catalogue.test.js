import { assertFails } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, setDoc } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { addMember } from '../support/members.js';
import { addProduct } from '../support/products.js';
import { testRules } from '../support/rules.js';

const { context, call, as } = testRules();

test.each(['member', 'operator'])(
  'the catalogue reaches a signed-in %s only through the server',
  async (role) => {
    const [{ uid, districtId }, { id }] = await Promise.all([
      addMember(context, { role }),
      addProduct(context),
    ]);
    expect(await call(uid, 'catalogue.product', { productId: id, language: 'en' })).toMatchObject({
      id,
      stock: 50,
    });

    for (const path of [
      `products/${id}`,
      `products/${id}/adjustments/a`,
      `recommendations/${uid}`,
      `districtFavourites/${districtId}`,
    ]) {
      const target = doc(as(uid), path);
      await Promise.all(
        [getDoc(target), setDoc(target, { stock: 99 }, { merge: true }), deleteDoc(target)].map(assertFails),
      );
    }
  },
);
