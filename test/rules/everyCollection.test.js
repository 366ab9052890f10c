import { readFileSync } from 'node:fs';
import { assembleRules } from '@haatbaat/backend/firestore/assemble.js';
import { beforeAll, expect, test } from 'vitest';
import { inProject } from '../../dev/environment.js';
import { openWorld } from './table/clients.js';
import { namedCollections } from './table/namedCollections.js';
import { collectionOf, ROWS } from './table/rows.js';
import { surprisesIn } from './table/tryRow.js';

let world;
beforeAll(async () => {
  world = await openWorld(assembleRules());
});

test('the table has a row for each collection that the backend names, and for no other', () => {
  expect([...new Set(ROWS.map(([, row]) => collectionOf(row)))].sort()).toEqual(namedCollections());
});

test('the manual lists the same collections', () => {
  const manual = readFileSync(inProject('docs/data-model.md'), 'utf8');
  const listed = [...manual.matchAll(/^\|[^|]*\| `\S*?(\w+)\/[^/`]+` /gm)].map(([, name]) => name);
  expect(listed.sort()).toEqual(namedCollections());
});

test.each(ROWS)('%s', async (_, row) => {
  const surprises = [];
  for await (const surprise of surprisesIn(world, row)) surprises.push(surprise);
  expect(surprises).toEqual([]);
});
