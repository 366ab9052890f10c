import assert from 'node:assert/strict';
import { PROJECT_ID } from '../../dev/frontend/addresses.js';
import { ensureWebBuild } from '../../dev/stack/webBuild.js';
import { missingIndexes } from './indexes.js';

export default async function setUp() {
  await ensureWebBuild();
  return async function checkIndexes() {
    const missing = await missingIndexes(PROJECT_ID);
    assert.deepEqual(missing, [], `Add these under backend/firestore/indexes:\n${JSON.stringify(missing)}`);
  };
}
