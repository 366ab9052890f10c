import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { DAY } from '@haatbaat/domain/time.js';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { beforeEach, test } from 'vitest';
import { callersOn } from '../support/callers.js';
import { testRules } from '../support/rules.js';

const rules = testRules();
const { as, context } = rules;
const { friends, ring } = callersOn(rules);
let asha, bala, outsider, call;

const signal = (uid, id, fields) =>
  setDoc(doc(as(uid), `calls/${call.id}/signals/${id}`), {
    from: uid,
    cipherText: 'sealed',
    deleteAt: new Date(call.startedAt + DAY),
    ...fields,
  });

beforeEach(async () => {
  [asha, bala, outsider] = await friends(3);
  ({ call } = await ring(asha, bala));
});

test('only its two members read a call, and only the server writes it', async () => {
  const callsOf = (reader, uid) =>
    getDocs(query(collection(as(reader), 'calls'), where('memberIds', 'array-contains', uid)));
  await assertSucceeds(callsOf(bala, bala));
  await assertFails(callsOf(outsider, bala));
  await assertFails(getDoc(doc(as(null), `calls/${call.id}`)));
  await assertSucceeds(getDocs(collection(as(bala), `calls/${call.id}/signals`)));
  await assertFails(getDocs(collection(as(outsider), `calls/${call.id}/signals`)));
  await assertFails(updateDoc(doc(as(bala), `calls/${call.id}`), { state: 'connected' }));
  await assertFails(setDoc(doc(as(asha), 'calls/own'), call));
  await assertFails(deleteDoc(doc(as(asha), `callLines/${asha}`)));
});

test('each side writes only its own signals, once, in the set shape', async () => {
  await assertSucceeds(signal(asha, `${asha}_0`));
  await assertSucceeds(signal(bala, `${bala}_0`));
  await assertFails(signal(asha, `${asha}_0`, { cipherText: 'other' }));
  await assertFails(deleteDoc(doc(as(asha), `calls/${call.id}/signals/${asha}_0`)));
  await assertFails(signal(outsider, `${outsider}_0`));
  await assertFails(signal(asha, `${bala}_1`));
  await assertFails(signal(asha, `${asha}_1000`));
  for (const fields of [
    { from: bala },
    { sdp: 'v=0' },
    { cipherText: 'x'.repeat(60001) },
    { deleteAt: new Date(call.startedAt + 2 * DAY) },
  ]) {
    await assertFails(signal(asha, `${asha}_1`, fields));
  }
});

test('a suspended member and a finished call take no signals', async () => {
  await context.db.doc(`accounts/${bala}`).update({ suspended: true });
  await assertFails(signal(bala, `${bala}_0`));
  await rules.call(asha, 'calls.end', { callId: call.id });
  await assertFails(signal(asha, `${asha}_0`));
});
