import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { MAX_ALERTS, MAX_NAME_LENGTH, MAX_PRICE_PAISE } from '@haatbaat/domain/prices/limits.js';
import { deleteDoc, doc, getDoc, serverTimestamp, setDoc } from 'firebase/firestore';
import { beforeAll, expect, it } from 'vitest';
import { addMember } from '../support/members.js';
import { testRules } from '../support/rules.js';

const { as, context, call } = testRules();

const ALERT = {
  districtId: '457',
  market: 'Gondal',
  commodity: 'Cotton',
  direction: 'above',
  targetPaise: 750000,
  setAt: serverTimestamp(),
  firedAt: null,
};
const alertOf = (owner, by = owner, slot = 0) => doc(as(by), `preferences/${owner}/priceAlerts/${slot}`);

beforeAll(() =>
  Promise.all(
    [{ uid: 'asha' }, { uid: 'meera', role: 'operator' }, { uid: 'barred', suspended: true }].map((member) =>
      addMember(context, member),
    ),
  ),
);

it('lets a member set an alert, wake it after it fired, and remove it', async () => {
  await assertSucceeds(setDoc(alertOf('asha'), ALERT));
  await context.db.doc('preferences/asha/priceAlerts/0').update({ firedAt: new Date() });
  await assertSucceeds(
    setDoc(alertOf('asha'), { ...ALERT, market: 'ம'.repeat(MAX_NAME_LENGTH), targetPaise: MAX_PRICE_PAISE }),
  );
  expect(await call('asha', 'prices.alerts')).toMatchObject([{ firedAt: null }]);
  await assertSucceeds(deleteDoc(alertOf('asha')));
});

it('caps the number of alerts', async () => {
  await assertSucceeds(setDoc(alertOf('asha', 'asha', MAX_ALERTS - 1), ALERT));
  await assertFails(setDoc(alertOf('asha', 'asha', MAX_ALERTS), ALERT));
});

it('keeps everyone else away from an alert, and a suspended member from setting one', async () => {
  for (const other of ['meera', null]) {
    await assertFails(setDoc(alertOf('asha', other), ALERT));
    await assertFails(getDoc(alertOf('asha', other)));
    await assertFails(deleteDoc(alertOf('asha', other)));
  }
  await assertFails(setDoc(alertOf('barred'), ALERT));
});

it.each([
  { firedAt: new Date(0) },
  { setAt: new Date(0) },
  { districtId: 'Rajkot' },
  { market: 'x'.repeat(MAX_NAME_LENGTH + 1) },
  { commodity: '' },
  { direction: 'sideways' },
  { targetPaise: 0 },
  { targetPaise: 7500.5 },
  { targetPaise: MAX_PRICE_PAISE + 1 },
  { note: 'more' },
])('refuses an alert with %o', async (changes) => {
  await assertFails(setDoc(alertOf('asha'), { ...ALERT, ...changes }));
});

it.each([
  'districtDigests/457',
  'districtDigests/457/priceDays/2025-09-23',
  'priceMoves/one',
  'imports/districtMatches',
])('leaves %s to the server', async (path) => {
  for (const uid of ['asha', 'meera']) await assertFails(setDoc(doc(as(uid), path), { quotes: '' }));
});
