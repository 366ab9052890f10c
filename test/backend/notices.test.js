import { notifyMember } from '@haatbaat/backend/services/notices/notify.js';
import { loadTranslator } from '@haatbaat/domain/translator.js';
import { expect, test } from 'vitest';
import { testBackend } from '../support/backend.js';
import { addMember } from '../support/members.js';

const { context, call, sent } = testBackend();

const notice = (id, kind = 'orders') => ({ id, kind, text: 'account.terms.buying', link: '/terms' });
const pushesTo = (uid) => sent.pushes.filter(({ userId }) => userId === uid).map(({ payload }) => payload);

test("a notice is pushed once, in the member's language, and a muted kind is only listed", async () => {
  const { uid } = await addMember(context, { language: 'ta' });
  await context.db.doc(`preferences/${uid}`).set({ mutedKinds: ['alerts'] });
  for (const one of [notice('a'), notice('a'), notice('b', 'alerts')]) await notifyMember(context, uid, one);

  expect(pushesTo(uid)).toMatchObject([
    { kind: 'orders', title: (await loadTranslator('ta'))('account.terms.buying.title') },
  ]);
  expect((await call(uid, 'account.notices')).items.map(({ id }) => id)).toEqual(['b', 'a']);
});

test('a failing Notifier loses no notice, and pages hold each one once', async () => {
  const { uid } = await addMember(context);
  const failing = {
    ...context,
    now: () => 5000,
    log: { warn() {} },
    notifier: { notify: () => Promise.reject(new Error('down')) },
  };
  await Promise.all(
    Array.from({ length: 25 }, (_, index) => notifyMember(failing, uid, notice(`n${index}`))),
  );

  const first = await call(uid, 'account.notices');
  const second = await call(uid, 'account.notices', { after: first.next });
  expect([first.items.length, second.items.length, second.next]).toEqual([20, 5, null]);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(25);
  expect(await call(uid, 'account.countNotices', { since: 0 })).toMatchObject({ count: 25 });
  expect(await call(uid, 'account.countNotices', { since: 5000 })).toMatchObject({ count: 0 });
});
