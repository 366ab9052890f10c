import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { assembleRules } from '@haatbaat/backend/firestore/assemble.js';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll } from 'vitest';
import { testBackend } from './backend.js';

/** `testBackend` under the real rules. `as(uid)` is that member's client Firestore; `as(null)` a visitor's. */
export function testRules(options) {
  const backend = testBackend(options);
  const clients = new Map();
  let environment;

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: backend.projectId,
      firestore: { rules: assembleRules() },
    });
  });
  afterAll(() => environment.cleanup());

  function as(uid) {
    if (!clients.has(uid)) {
      clients.set(
        uid,
        (uid ? environment.authenticatedContext(uid) : environment.unauthenticatedContext()).firestore(),
      );
    }
    return clients.get(uid);
  }
  return { ...backend, as };
}
