import { eraseMember } from '@haatbaat/backend/services/prices/erase.js';
import { publishPrices } from '@haatbaat/backend/services/prices/publishPrices.js';
import triggers from '@haatbaat/backend/triggers/prices.js';
import { districtsOf } from '@haatbaat/domain/places/index.js';
import { addDays, indianDay } from '@haatbaat/domain/time.js';
import { FieldValue } from 'firebase-admin/firestore';
import { expect, it } from 'vitest';
import { testBackend } from '../support/backend.js';
import { addMember } from '../support/members.js';

const { context, call, sent } = testBackend();
const { db } = context;
const unusedDistricts = [...districtsOf('24')];

/** Delivers each waiting event twice at once, as Firestore may. */
async function runTrigger() {
  for (const event of (await db.collection('priceMoves').get()).docs) {
    const deliver = () =>
      triggers.pricesMoved.run(context, { params: { movesId: event.id }, after: event.data() });
    await Promise.all([deliver(), deliver()]);
  }
}

/** A member who watches cotton in Gondal, in a district that no other test uses. */
async function watcher(details) {
  const { uid } = await addMember(context, details);
  const subject = { districtId: unusedDistricts.pop().id, market: 'Gondal', commodity: 'Cotton' };
  const publishOnly = (rupees, age, changes) =>
    publishPrices(context, [
      {
        ...subject,
        variety: 'Other',
        grade: 'FAQ',
        date: addDays(indianDay(context.now()), -age),
        minPaise: null,
        maxPaise: null,
        modalPaise: rupees * 100,
        ...changes,
      },
    ]);
  return {
    uid,
    publishOnly,
    publish: (...quote) => publishOnly(...quote).then(runTrigger),
    setAlert: (direction, rupees) =>
      db.doc(`preferences/${uid}/priceAlerts/0`).set({
        ...subject,
        direction,
        targetPaise: rupees * 100,
        setAt: FieldValue.serverTimestamp(),
        firedAt: null,
      }),
    pushes: () => sent.pushes.filter(({ userId }) => userId === uid).map(({ payload }) => payload),
  };
}

it('fires once when the price is passed, and rests until it is set again', async () => {
  const { uid, setAlert, publish, pushes } = await watcher();
  await setAlert('above', 7500);
  await publish(7400, 3);
  await publish(7900, 3, { market: 'Jasdan' });
  await publish(7900, 3, { commodity: 'Groundnut' });
  expect(pushes()).toEqual([]);

  await publish(7600, 2, { market: 'Gondal APMC' });
  await publish(7700, 1);
  expect(pushes()).toMatchObject([
    { title: 'Cotton has reached ₹7,500 per quintal', body: expect.stringContaining('Gondal: ₹7,600') },
  ]);
  expect(await call(uid, 'prices.alerts')).toMatchObject([{ slot: '0', firedAt: expect.any(Number) }]);

  await setAlert('above', 7500);
  await publish(7700, 1);
  expect(pushes()).toHaveLength(1);
  await publish(7800, 0);
  expect(pushes()).toHaveLength(2);
});

it('never fires for an old file, an overtaken one, or one from before it was set', async () => {
  const { setAlert, publish, publishOnly, pushes } = await watcher();
  await setAlert('above', 7500);
  await publish(9000, 4);
  await publish(7000, 1);
  await publish(9000, 2);
  await publishOnly(9000, 0);
  await setAlert('above', 8000);
  await runTrigger();
  expect(pushes()).toEqual([]);
});

it('fires for a later figure of the same day, but not for another market’s', async () => {
  const { setAlert, publish, pushes } = await watcher();
  await publish(7600, 0);
  await setAlert('above', 7500);
  await publish(7900, 0, { market: 'Jasdan' });
  expect(pushes()).toEqual([]);
  await publish(7650, 0);
  expect(pushes()).toMatchObject([{ body: expect.stringContaining('Gondal: ₹7,650') }]);
});

it('does not fire for a slip that was corrected before its turn came', async () => {
  const { setAlert, publish, publishOnly, pushes } = await watcher();
  await setAlert('above', 7500);
  await publishOnly(74_000, 0);
  await publish(7400, 0);
  expect(pushes()).toEqual([]);
});

it('tells of a fall in the language and unit of the member, until they are erased', async () => {
  const { uid, setAlert, publish, pushes } = await watcher({ language: 'gu' });
  await db.doc(`preferences/${uid}`).set({ priceUnit: 'kg20' });
  await setAlert('below', 7000);
  await publish(6900, 0);
  expect(pushes()).toMatchObject([
    { title: 'કપાસનો ભાવ 20 કિલોના ₹1,400 સુધી ઘટ્યો', body: expect.stringContaining('₹1,380') },
  ]);

  await eraseMember(context, uid);
  expect(await call(uid, 'prices.alerts')).toEqual([]);
});
