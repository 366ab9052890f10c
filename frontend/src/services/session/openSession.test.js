import { SECOND } from '@haatbaat/domain/time.js';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openTestDatabase } from '../../../../test/support/sqlite.js';
import { createServer } from '../network/server.js';
import { sleep } from '../network/sleep.js';
import { openSession } from './openSession.js';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers().unstubAllGlobals());

async function writeWithSixSeconds({ tokenMs, writeMs, answering = true }) {
  vi.stubGlobal('fetch', () => new Promise(() => {}));
  const server = createServer({ functionsUrl: 'https://server.test' });
  const auth = { authStateReady() {}, currentUser: { getIdToken: () => sleep(tokenMs) } };
  const session = await openSession({
    uid: 'asha',
    firebase: { auth },
    server,
    database: await openTestDatabase(),
  });
  server.connection.report({ answering });
  const onlineReports = [];
  server.connection.store.subscribe(({ online }) => onlineReports.push(online));

  const write = vi.fn(() => sleep(writeMs).then(() => 'written'));
  const outcome = session.firestore(write, { timeoutMs: 6 * SECOND }).catch(({ code }) => code);
  await vi.advanceTimersByTimeAsync(60 * SECOND);
  return { outcome: await outcome, writes: write.mock.calls.length, onlineReports };
}

test("a slow token takes nothing from a write's own time", async () => {
  expect(await writeWithSixSeconds({ tokenMs: 5 * SECOND, writeMs: 5 * SECOND })).toEqual({
    outcome: 'written',
    writes: 1,
    onlineReports: [true],
  });
});

test('a write that was given up does not start when its token comes', async () => {
  expect(await writeWithSixSeconds({ tokenMs: 40 * SECOND, writeMs: 0 })).toEqual({
    outcome: 'network/unreachable',
    writes: 0,
    onlineReports: [false],
  });
});

test('a saved token is not taken for an answer from the server', async () => {
  expect(await writeWithSixSeconds({ tokenMs: 0, writeMs: 40 * SECOND, answering: false })).toEqual({
    outcome: 'network/unreachable',
    writes: 1,
    onlineReports: [false],
  });
});
