import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { routes } from '@haatbaat/backend/routes/index.js';
import { doc, getDoc, serverTimestamp, setDoc } from 'firebase/firestore';
import { beforeAll, expect, test } from 'vitest';
import { addMember } from '../support/members.js';
import { testRules } from '../support/rules.js';

const { context, call, as } = testRules();
const consoleRoutes = [...routes.keys()].filter((name) => name.startsWith('console.'));
const auditSize = async () => (await context.db.collection('auditLog').get()).size;

beforeAll(async () => {
  const roles = { member: 'member', expert: 'expert', operator: 'operator', demoted: 'operator' };
  await Promise.all(Object.entries(roles).map(([uid, role]) => addMember(context, { uid, role })));
  await call('demoted', 'console.me');
  await call('operator', 'console.setRole', { uid: 'demoted', role: 'member' });
});

test.each([
  ['member', 'access/denied'],
  ['expert', 'access/denied'],
  ['demoted', 'access/denied'],
  [null, 'access/signed-out'],
])('every console Function refuses %s', async (uid, code) => {
  const before = await auditSize();
  const refusals = await Promise.all(
    consoleRoutes.map((route) => call(uid, route).catch((error) => [route, error.code])),
  );
  expect(refusals).toEqual(consoleRoutes.map((route) => [route, code]));
  expect(consoleRoutes).toContain('console.moveOrders');
  expect(await auditSize()).toBe(before);
});

test.each(['member', 'expert', 'demoted', 'operator'])(
  "the rules keep %s from the server's documents",
  async (uid) => {
    const writes = {
      [`accounts/${uid}`]: { role: 'operator' },
      [`profiles/${uid}`]: { expert: 'yes', updatedAt: serverTimestamp() },
      'products/UREA': { stock: 5 },
      'orders/one': { status: 'delivered' },
      'complaints/one': { status: 'closed' },
      'shop/settings': { maxOpenCashOrders: 99 },
      'districtDigests/487': { quotes: '' },
      'imports/districtMatches': { '27:nasik': '487' },
      'news/one': { title: { en: 'Rain' } },
      'groups/one': { name: { en: 'Onion' } },
      'reports/one': { status: 'closed' },
      'auditLog/one': { action: 'setRole' },
    };
    await Promise.all(
      Object.entries(writes).map(([path, fields]) =>
        assertFails(setDoc(doc(as(uid), path), fields, { merge: true })),
      ),
    );
    const [entry] = await context.db.collection('auditLog').listDocuments();
    await assertFails(getDoc(doc(as(uid), entry.path)));
  },
);

test('a suspended member cannot write, under the rules or through a Function, until it is lifted', async () => {
  const rename = () =>
    setDoc(
      doc(as('member'), 'profiles/member'),
      { name: 'Asha', updatedAt: serverTimestamp() },
      { merge: true },
    );
  const befriend = () => call('member', 'friends.request', { uid: 'expert' });

  await call('operator', 'console.suspend', { uid: 'member' });
  await assertFails(rename());
  await expect(befriend()).rejects.toThrow('access/suspended');

  await call('operator', 'console.reinstate', { uid: 'member' });
  await assertSucceeds(rename());
  await befriend();
});
