import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { assembleIndexes, assembleRules } from './assemble.js';

const committed = (name) => readFileSync(new URL(`../../${name}`, import.meta.url), 'utf8');

test('the files that are deployed are up to date (`npm run firestore`)', () => {
  expect(committed('firestore.rules')).toBe(assembleRules());
  expect(JSON.parse(committed('firestore.indexes.json'))).toEqual(assembleIndexes());
});
