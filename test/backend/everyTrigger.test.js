import { randomUUID } from 'node:crypto';
import { triggers } from '@haatbaat/backend/triggers/index.js';
import { beforeAll, expect, test } from 'vitest';
import { testShop } from '../support/shop.js';
import { placesChanged, tracesOf } from './table/traces.js';
import { triggerRows } from './table/triggerRows.js';
import { buildVillage } from './table/village.js';

// These only wake a listener, guard a write or date an expiry, so a repeat may move them.
const HARMLESS_FIELDS = ['changedAt', 'needsAt', 'peopleChangedAt', 'lastDeletedAt', 'revision', 'deleteAt'];

const backend = testShop();
const { context } = backend;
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

test.each(ROWS)('%s %s, and the same event again changes nothing', async (name, _, cause) => {
  const trigger = triggers[name];
  const event = await cause(village);
  const deliver = () => trigger.run(context, event && { ...event, params: paramsOf(trigger, event.path) });

  const before = await traces();
  await deliver();
  const once = await traces();
  await deliver();
  expect(placesChanged(before, once)).not.toEqual([]);
  expect(placesChanged(once, await traces())).toEqual([]);
});
