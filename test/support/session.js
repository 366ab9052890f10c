import { randomUUID } from 'node:crypto';
import { createServer } from '@haatbaat/frontend/src/services/network/server.js';
import { openFirebase } from '@haatbaat/frontend/src/services/session/firebase.js';
import { openSession } from '@haatbaat/frontend/src/services/session/openSession.js';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { addresses } from '../../dev/environment.js';
import { appSettingsFor } from '../../dev/frontend/addresses.js';
import { openTestDatabase } from './sqlite.js';

/**
 * The app's real session in Node, with no screens, on the running stack (`context` is an
 * `emulatorContext()`). Pass the same `database` again for a restart. Close it when done.
 */
export async function openTestSession(
  context,
  uid,
  { settings = appSettingsFor(addresses), database, ...parts } = {},
) {
  const firebase = openFirebase(randomUUID(), settings, inMemoryPersistence);
  await signInWithCustomToken(firebase.auth, await context.auth.createCustomToken(uid));
  const server = createServer(settings);
  const session = await openSession({
    uid,
    settings,
    firebase,
    server,
    database: database ?? (await openTestDatabase()),
    ...parts,
  });
  session.onClose(() => server.connection.report({ inForeground: false }));
  session.queue.start();
  return session;
}
