import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { MAX_CART_LINES, MAX_QTY } from '@haatbaat/domain/orders/limits.js';
import { HOUR } from '@haatbaat/domain/time.js';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';
import { beforeAll, describe, test } from 'vitest';
import { addMember } from '../support/members.js';
import { testRules } from '../support/rules.js';

const { context, as } = testRules();

const write = (uid, path, fields, options = {}) =>
  setDoc(doc(as(uid), path), { updatedAt: serverTimestamp(), ...fields }, options);
const manyLines = (count, value) =>
  Object.fromEntries(Array.from({ length: count }, (_, index) => [`P-${index}`, value]));

beforeAll(() =>
  Promise.all(
    [
      { uid: 'asha' },
      { uid: 'other' },
      { uid: 'barred', suspended: true },
      { uid: 'staff', role: 'operator' },
    ].map((member) => addMember(context, member)),
  ),
);

describe('a cart', () => {
  const cartOf = (count) => ({
    quantities: manyLines(count, MAX_QTY),
    addedPaise: manyLines(count, 10_00_000_00),
  });
  const cart = cartOf(1);

  test('is filled, read and emptied by its owner', async () => {
    await assertSucceeds(write('asha', 'carts/asha', cartOf(MAX_CART_LINES)));
    await assertSucceeds(getDoc(doc(as('asha'), 'carts/asha')));
    const gone = manyLines(MAX_CART_LINES, deleteField());
    await assertSucceeds(
      write('asha', 'carts/asha', { quantities: gone, addedPaise: gone }, { merge: true }),
    );
    await assertSucceeds(
      write('other', 'carts/other', { quantities: gone, addedPaise: gone }, { merge: true }),
    );
  });

  test('is closed to everybody else, and to a suspended owner', async () => {
    for (const uid of [null, 'other', 'staff']) {
      await assertFails(write(uid, 'carts/asha', cart));
      await assertFails(getDoc(doc(as(uid), 'carts/asha')));
    }
    await assertFails(getDocs(collection(as('asha'), 'carts')));
    await assertFails(write('barred', 'carts/barred', cart));
  });

  test.each([
    ['too many lines', cartOf(MAX_CART_LINES + 1)],
    ...[0, MAX_QTY + 1, 1.5, '2'].map((qty) => [
      `a quantity of ${JSON.stringify(qty)}`,
      { quantities: { 'P-0': qty } },
    ]),
    ['a path for an id', { quantities: { 'a/b': 1 }, addedPaise: { 'a/b': 1 } }],
    ['words for a price', { addedPaise: { 'P-0': 'cheap' } }],
    ['a line with no price', { addedPaise: {} }],
    ['an extra field', { totalPaise: 1 }],
    ['the phone’s time', { updatedAt: new Date(0) }],
  ])('refuses %s', (_, fields) => assertFails(write('asha', 'carts/asha', { ...cart, ...fields })));
});

describe('a share of a shared order', () => {
  const share = { quantities: { 'P-0': 2 } };
  const pathOf = (id, uid = 'asha') => `sharedOrders/${id}/shares/${uid}`;

  beforeAll(() => {
    const open = {
      hostId: 'other',
      status: 'open',
      closesAt: Date.now() + HOUR,
      peopleIds: ['other', 'asha', 'barred'],
    };
    const all = {
      open,
      closed: { ...open, closesAt: Date.now() - HOUR },
      placed: { ...open, status: 'placed' },
    };
    return Promise.all(
      Object.entries(all).map(([id, shared]) => context.db.doc(`sharedOrders/${id}`).set(shared)),
    );
  });

  test('is written and read by its owner, and not even by the host', async () => {
    await assertSucceeds(write('asha', pathOf('open'), share));
    await assertSucceeds(write('asha', pathOf('open'), { quantities: {} }));
    await assertSucceeds(getDoc(doc(as('asha'), pathOf('open'))));
    await assertFails(write('other', pathOf('open'), share));
    await assertFails(getDoc(doc(as('other'), pathOf('open'))));
    await assertFails(deleteDoc(doc(as('other'), pathOf('open'))));
  });

  test.each([
    ['by somebody who has not joined', 'staff', 'open', share],
    ['by a suspended member', 'barred', 'open', share],
    ['after closing time', 'asha', 'closed', share],
    ['once the order is placed', 'asha', 'placed', share],
    ['with a price of its own', 'asha', 'open', { ...share, totalPaise: 1 }],
    ['with too large a quantity', 'asha', 'open', { quantities: { 'P-0': MAX_QTY + 1 } }],
    ['with the phone’s time', 'asha', 'open', { ...share, updatedAt: new Date(0) }],
  ])('is refused %s', (_, uid, id, fields) => assertFails(write(uid, pathOf(id, uid), fields)));
});

test.each([
  'orders/one',
  'orderNumbers/12345678',
  'buyers/asha',
  'complaints/one',
  'sales/2025-09_0',
  'shop/settings',
  'sharedOrders/one',
])('%s is the server’s alone', async (path) => {
  const fields = { userId: 'asha', hostId: 'asha', status: 'paid' };
  await assertFails(write('asha', path, fields));
  await context.db.doc(path).set(fields);
  for (const uid of ['asha', 'staff']) {
    await assertFails(getDoc(doc(as(uid), path)));
    await assertFails(write(uid, path, fields));
    await assertFails(deleteDoc(doc(as(uid), path)));
  }
});
