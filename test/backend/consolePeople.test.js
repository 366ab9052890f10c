import { consoleRoutes } from '@haatbaat/backend/routes/console.js';
import { audited } from '@haatbaat/backend/services/console/audit.js';
import { AUDITED_ACTIONS } from '@haatbaat/domain/console/audit.js';
import { PAGE_SIZE } from '@haatbaat/domain/console/lists.js';
import texts from '@haatbaat/domain/locales/en/console.json' with { type: 'json' };
import { beforeAll, describe, expect, test } from 'vitest';
import { testBackend } from '../support/backend.js';
import { runFirstOperator } from '../support/console.js';
import { addMember } from '../support/members.js';

describe('operators', () => {
  const { context, call, projectId } = testBackend();
  const operators = async () =>
    (await context.db.collection('accounts').where('role', '==', 'operator').get()).docs;
  const demote = (by, uid) => call(by, 'console.setRole', { uid, role: 'member' });

  test('the script makes the first, and the last cannot be removed, even by two at once', async () => {
    const env = { GCLOUD_PROJECT: projectId };
    const [bad, good] = await Promise.all([
      runFirstOperator('5876543210', env),
      runFirstOperator('+91 98765-43210', env),
    ]);
    expect([bad.exitCode, good.exitCode]).toEqual([1, 0]);
    expect(bad.stderr).toContain('starts with 6, 7, 8 or 9');

    const [first] = await operators();
    expect(first.get('phone')).toBe('9876543210');
    expect((await call(first.id, 'console.audit')).names).toEqual({ [first.id]: '+91 98765 43210' });
    await expect(demote(first.id, first.id)).rejects.toThrow('people/last-operator');
    await expect(call(first.id, 'console.suspend', { uid: first.id })).rejects.toThrow('people/is-operator');

    const { uid: second } = await addMember(context);
    await call(first.id, 'console.setRole', { uid: second, role: 'operator' });
    await Promise.allSettled([demote(first.id, second), demote(second, first.id)]);
    expect(await operators()).toHaveLength(1);
  });
});

describe('experts and the audit log', () => {
  const { context, call } = testBackend();
  const operate = (route, input) => call('operator', `console.${route}`, input);
  beforeAll(() => addMember(context, { uid: 'operator', role: 'operator', name: 'Meera' }));

  test('an expert is told once, and has tags and a badge for as long as they have the role', async () => {
    const { uid, phone } = await addMember(context);
    const find = async () => (await operate('people', { view: 'experts', phone: `0${phone}` })).items[0];
    await expect(operate('setRole', { uid, role: 'expert' })).rejects.toThrow('field/choose');

    await operate('setRole', { uid, role: 'expert', expertTags: ['onion', 'pest'], expertLanguages: ['hi'] });
    expect(await find()).toMatchObject({
      expert: true,
      expertTags: ['onion', 'pest'],
      expertLanguages: ['hi'],
    });

    await operate('setRole', { uid, role: 'expert', expertTags: ['wheat'] });
    const { docs: notices } = await context.db.collection(`accounts/${uid}/notices`).get();
    expect(notices.map((notice) => notice.get('link'))).toEqual(['/queue']);

    await operate('setRole', { uid, role: 'member', expertTags: ['onion'] });
    expect(await find()).toMatchObject({ role: 'member', expertTags: [] });
    expect(await find()).not.toHaveProperty('expert');
  });

  test('a mobile number finds what was done to its member, refusals too, and the log holds no name or number', async () => {
    const { uid, phone, name } = await addMember(context);
    await operate('suspend', { uid });
    await expect(operate('setRole', { uid, role: 'operator' })).rejects.toThrow('people/suspended');

    const { items, names } = await operate('audit', { search: phone });
    expect(items).toMatchObject([
      { action: 'setRole', outcome: 'refused', operatorId: 'operator', memberId: uid },
      { action: 'suspend', outcome: 'done' },
    ]);
    expect(names.operator).toBe('Meera');
    expect((await operate('audit', { search: phone, action: 'suspend' })).items).toHaveLength(1);

    const stored = JSON.stringify(
      (await context.db.collection('auditLog').get()).docs.map((entry) => entry.data()),
    );
    expect(stored).not.toMatch(new RegExp(`${phone}|${name}`));
  });

  test('a search needs every word, in any script, and pages with no gap or repeat', async () => {
    const note = (subject) =>
      audited(
        context,
        () => ({ action: 'saveNews', subject }),
        async () => {},
      );
    await Promise.all([
      note('चीनी भाव'),
      ...Array.from({ length: PAGE_SIZE + 2 }, (_, index) => note(`चूना भाव ${index}`)),
    ]);

    const first = await operate('audit', { search: 'भाव चूना' });
    const second = await operate('audit', { search: 'भाव चूना', after: first.next });
    expect(new Set([...first.items, ...second.items].map(({ subject }) => subject)).size).toBe(PAGE_SIZE + 2);
    expect([second.items.length, second.next]).toEqual([2, null]);
  });

  test('work that breaks off stays on the record', async () => {
    const work = () => Promise.reject(new Error('lost'));
    await expect(audited(context, () => ({ action: 'saveShop' }), work)).rejects.toThrow('lost');
    expect((await operate('audit', { action: 'saveShop' })).items).toMatchObject([{ outcome: 'unknown' }]);
  });

  test('every action can be picked in the log, and has a name there', () => {
    const actions = Object.keys(consoleRoutes).filter(
      (name) => consoleRoutes[name].describe && name !== 'moveOrders',
    );
    expect(AUDITED_ACTIONS).toEqual(expect.arrayContaining(actions));
    expect(Object.keys(texts.actions).sort()).toEqual([...AUDITED_ACTIONS].sort());
  });
});
