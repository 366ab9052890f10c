import { randomUUID } from 'node:crypto';
import { runRoute } from '@haatbaat/backend/runRoute.js';
import { afterAll, expect } from 'vitest';
import { devSettings } from '../../dev/backend/settings.js';
import { emulatorContext } from '../../dev/emulatorContext.js';
import { missingIndexes } from './indexes.js';

/**
 * A backend for one test file, in an empty Firestore project of its own, where no trigger fires
 * unless the test runs it. Its adapters record into `sent`, and `clock.advance` moves its time.
 * The file fails if one of its queries lacks an index.
 */
export function testBackend({ settings, ...adapters } = {}) {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const sent = { sms: [], mail: [], pushes: [], removedFiles: [] };
  let ahead = 0;

  const context = emulatorContext({
    projectId,
    settings: { ...devSettings, ...settings },
    now: () => Date.now() + ahead,
    sms: { send: async (message) => void sent.sms.push(message) },
    mailer: { send: async (mail) => void sent.mail.push(mail) },
    notifier: { notify: async (userId, payload) => void sent.pushes.push({ userId, payload }) },
    mediaStore: { remove: async (url, { userId }) => void sent.removedFiles.push({ url, userId }) },
    ...adapters,
  });

  afterAll(async () => {
    await context.db.terminate();
    expect(await missingIndexes(projectId), 'indexes to add under backend/firestore/indexes').toEqual([]);
  });

  return {
    projectId,
    context,
    sent,
    clock: { advance: (time) => void (ahead += time) },
    /** Calls a route as `uid` (null for a visitor), and gives the result as the app would receive it. */
    call: async (uid, route, input, origin) =>
      JSON.parse(JSON.stringify((await runRoute(context, uid, route, input, origin)) ?? null)),
  };
}
