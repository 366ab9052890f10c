import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { routes } from '@haatbaat/backend/routes/index.js';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { beforeAll, expect, test } from 'vitest';
import { addMember } from '../support/members.js';
import { testRules } from '../support/rules.js';

const { context, call, as } = testRules();
const consoleRoutes = [...routes.keys()].filter((name) => name.startsWith('console.'));

beforeAll(async () => {
  const roles = { member: 'member', expert: 'expert', operator: 'operator', demoted: 'operator' };
  await Promise.all(Object.entries(roles).map(([uid, role]) => addMember(context, { uid, role })));
});

test('an operator who has just lost the role is refused everywhere, and cannot write it back', async () => {
  await call('demoted', 'console.me');
  await call('operator', 'console.setRole', { uid: 'demoted', role: 'member' });

  const refusals = await Promise.all(
    consoleRoutes.map((route) => call('demoted', route).catch(({ code }) => code)),
  );
  expect(new Set(refusals)).toEqual(new Set(['access/denied']));
  await assertFails(setDoc(doc(as('demoted'), 'accounts/demoted'), { role: 'operator' }, { merge: true }));
});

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
