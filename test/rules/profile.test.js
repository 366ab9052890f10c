import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { profileSchema } from '@haatbaat/domain/profile/schema.js';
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
import { beforeAll, expect, test } from 'vitest';
import { addMember } from '../support/members.js';
import { testRules } from '../support/rules.js';

const { context, as } = testRules();

const PROFILE = {
  name: 'Asha',
  village: 'Ozar',
  stateId: '27',
  districtId: '487',
  crops: ['onion'],
  language: 'en',
};
const write = (uid, path, fields) =>
  setDoc(doc(as(uid), path), { updatedAt: serverTimestamp(), ...fields }, { merge: true });
const read = (uid, path) => getDoc(doc(as(uid), path));

beforeAll(async () => {
  const members = [
    { uid: 'asha', phone: '9876500001' },
    { uid: 'other' },
    { uid: 'new' },
    { uid: 'expert', role: 'expert' },
    { uid: 'barred', suspended: true },
  ];
  await Promise.all(members.map((member) => addMember(context, member)));
  await context.db.doc('profiles/new').delete();
});

test('only its owner writes a profile, and not while suspended or after deletion', async () => {
  await assertFails(write('other', 'profiles/new', PROFILE));
  await assertSucceeds(write('new', 'profiles/new', PROFILE));
  await assertSucceeds(write('asha', 'profiles/asha', { photoUrl: 'https://media.example/a.jpg' }));
  await assertFails(write('other', 'profiles/asha', PROFILE));
  await assertFails(write(null, 'profiles/asha', PROFILE));
  await assertFails(write('barred', 'profiles/barred', PROFILE));
  await assertFails(write('deleted', 'profiles/deleted', PROFILE));
  await assertFails(deleteDoc(doc(as('asha'), 'profiles/asha')));
});

test.each([
  { expert: true },
  { role: 'operator' },
  { updatedAt: new Date(0) },
  { village: 'v'.repeat(61) },
  { stateId: 'Punjab' },
  { districtId: 487 },
  { language: 'English' },
  { crops: [{ long: 'x' }] },
  { crops: [7] },
  { crops: Array(21).fill('wheat') },
  { photoUrl: 'u'.repeat(1001) },
  { name: 'two\nlines' },
])('a profile cannot be given %j', (fields) => assertFails(write('asha', 'profiles/asha', fields)));

test("an expert's own edits leave the badge to the server", async () => {
  await assertSucceeds(write('expert', 'profiles/expert', PROFILE));
  await assertFails(write('expert', 'profiles/expert', { expert: deleteField() }));
});

test.each([
  ['श्री', true],
  ['அ'.repeat(40), true],
  ['அ'.repeat(41), false],
  ['🌾'.repeat(20), true],
  [`${'🌾'.repeat(20)}a`, false],
  ['🌾', false],
])('the form and the rule agree on the name %s', async (name, fits) => {
  expect(profileSchema.isValidSync({ ...PROFILE, name })).toBe(fits);
  await (fits ? assertSucceeds : assertFails)(write('asha', 'profiles/asha', { name }));
});

test('members can look up a profile, but cannot list them', async () => {
  await assertSucceeds(read('other', 'profiles/asha'));
  await assertFails(read(null, 'profiles/asha'));
  await assertFails(getDocs(collection(as('other'), 'profiles')));
});

test('nobody else reads a number, and nobody writes a role', async () => {
  await assertSucceeds(read('asha', 'accounts/asha'));
  await assertFails(read('other', 'accounts/asha'));
  await assertFails(read('other', 'phoneNumbers/9876500001'));
  await assertFails(read('asha', 'signInCodes/9876500001'));
  await assertFails(write('asha', 'accounts/asha', { role: 'operator' }));
  await assertFails(write('barred', 'accounts/barred', { suspended: false }));
});

test("preferences are their owner's alone", async () => {
  await assertSucceeds(write('asha', 'preferences/asha', { mutedKinds: ['orders'], market: 'Lasalgaon' }));
  await assertSucceeds(read('asha', 'preferences/asha'));
  await assertFails(read('other', 'preferences/asha'));
  await assertFails(write('other', 'preferences/asha', { mutedKinds: [] }));
  await assertFails(write('asha', 'preferences/asha', { note: 'extra' }));
});
