import { randomUUID } from 'node:crypto';
import { triggers } from '@haatbaat/backend/triggers/index.js';
import { MOST_IN_AN_HOUR } from '@haatbaat/domain/floods.js';
import { HOUR } from '@haatbaat/domain/time.js';
import { beforeAll, expect, test, vi } from 'vitest';
import { testBackend } from '../support/backend.js';
import { testShop } from '../support/shop.js';
import { placesChanged, tracesOf } from './table/traces.js';
import { triggerRows } from './table/triggerRows.js';
import { buildVillage, GROUP_KEY_ID } from './table/village.js';

// These only wake a listener, guard a write or date an expiry, so a repeat may move them.
const HARMLESS_FIELDS = ['changedAt', 'needsAt', 'peopleChangedAt', 'lastDeletedAt', 'revision', 'deleteAt'];

const backend = testShop();
const { context } = backend;
const emptied = testBackend({ log: { error() {} } }).context;
const traces = () => tracesOf(backend, HARMLESS_FIELDS);
const read = async (path) => (await context.db.doc(path).get()).data();

/** With no `work`, the document counts as just created. */
async function happening(path, work) {
  const before = work && (await read(path));
  await work?.();
  return { id: randomUUID(), path, before, after: await read(path) };
}

const paramsOf = ({ created, written }, path) =>
  new RegExp(`^${(created ?? written).replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(path).groups;

const ROWS = triggerRows(backend, happening);
let village;
beforeAll(async () => {
  village = await buildVillage(backend);
});

test('the table has a row for each trigger and schedule', () => {
  expect(new Set(ROWS.map(([name]) => name))).toEqual(new Set(Object.keys(triggers)));
});

test.each(ROWS)(
  '%s %s, changes nothing the second time, and ends quietly if all has gone',
  async (name, _, cause) => {
    const trigger = triggers[name];
    const event = await cause(village);
    const deliver = (to = context) =>
      trigger.run(to, event && { ...event, params: paramsOf(trigger, event.path) });

    const before = await traces();
    await deliver();
    const once = await traces();
    await deliver();
    expect(placesChanged(before, once)).not.toEqual([]);
    expect(placesChanged(once, await traces())).toEqual([]);
    await deliver(emptied);
  },
);

test('a like whose post goes while it is being counted is let go', async () => {
  const post = emptied.db.doc('posts/fleeting');
  await post.set({ authorId: 'owner' });
  const seen = await post.get();
  vi.spyOn(emptied.db, 'getAll').mockResolvedValueOnce([seen]);
  await post.delete();
  await triggers.likeWritten.run(emptied, { id: 'like', after: { postId: post.id, userId: 'friend' } });
  expect((await post.get()).exists).toBe(false);
});

test('keys for a group whose head has gone leave no needs behind', async () => {
  const { db } = emptied;
  for (const path of ['chatMembers/group_friend', 'profiles/friend'])
    await db.doc(path).set(await read(path));
  const event = {
    params: { conversationId: 'group', keyId: GROUP_KEY_ID, uid: 'friend' },
    after: await read('profiles/friend'),
  };
  await triggers.groupKeyMade.run(emptied, event);
  await triggers.deviceKeyPublished.run(emptied, event);
  expect((await db.collection('conversations/group/keyNeeds').get()).empty).toBe(true);
});

test.each([
  ['likeWritten', 'likes', { before: { userId: 'eager' }, after: { userId: 'eager' } }],
  ['deviceKeyPublished', 'keys', { params: { uid: 'eager' }, after: {} }],
  ['groupKeyMade', 'keys', { params: { conversationId: 'none', keyId: '1_eager_kid' } }],
  ['messageWritten', 'messages', { params: { conversationId: 'none' }, after: { senderId: 'eager' } }],
])('%s stores nothing for ordinary use, and pauses %s at the limit', async (name, kind, event) => {
  const [instance, account] = [{ ...emptied, now: () => 7.5 * HOUR }, emptied.db.doc('accounts/eager')];
  const counter = emptied.db.doc(`rateLimits/eager_${kind}_7`);
  const deliver = (length) => Promise.all(Array.from({ length }, () => triggers[name].run(instance, event)));
  const count = MOST_IN_AN_HOUR[kind] - 50;
  await Promise.all([account.set({}), counter.set({ count })]);

  await deliver(24);
  expect((await counter.get()).data()).toEqual({ count });
  await deliver(25);
  expect((await account.get()).data()).toEqual({});
  await deliver(1);
  expect((await account.get()).data()).toEqual({ pausedUntil: { [kind]: 8 * HOUR } });
});
