import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { profileSchema } from '@haatbaat/domain/profile/schema.js';
import { deleteField, doc, serverTimestamp, setDoc } from 'firebase/firestore';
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
beforeAll(() =>
  Promise.all(
    [{ uid: 'asha' }, { uid: 'expert', role: 'expert' }].map((member) => addMember(context, member)),
  ),
);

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
