import { MINUTE } from '@haatbaat/domain/time.js';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { repeatRequestsTo } from '../network/abandoned.js';
import { createConnection } from '../network/connection.js';
import { repeatableAuthUrlsOf } from './firebase.js';

const LOOKUP = 'https://identitytoolkit.googleapis.com/v1/accounts:lookup?key=k';
const EMULATED = { emulators: { host: 'auth.test', authPort: 9099 } };

const send = vi.fn();
const hang = () => new Promise(() => {});

beforeAll(() => void vi.stubGlobal('fetch', send));
afterAll(() => void vi.unstubAllGlobals());
beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Sends a request whose first copy meets a dead socket. Gives its reply, and whether each copy was ended. */
async function ask(url, { settings = {}, firstCopy = hang, ping = async () => {} } = {}) {
  send.mockReset().mockImplementationOnce(firstCopy);
  send.mockImplementation(async (_, { body }) => new Response(body, { status: 400 }));
  const connection = createConnection({ ping });
  for (const repeatable of repeatableAuthUrlsOf(settings)) repeatRequestsTo(repeatable, connection);

  let reply = 'none';
  fetch(url, { method: 'POST', body: 'echo' }).then(
    async (response) => (reply = `${response.status} ${await response.text()}`),
    ({ code }) => (reply = code),
  );
  await vi.advanceTimersByTimeAsync(MINUTE);
  return { reply, ended: send.mock.calls.map(([, { signal }]) => signal?.aborted) };
}

test.each([
  [LOOKUP, {}],
  ['https://identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=k', {}],
  ['https://securetoken.googleapis.com/v1/token?key=k', {}],
  ['http://auth.test:9099/securetoken.googleapis.com/v1/token?key=k', EMULATED],
])('%s goes again when a knock overtakes it', async (url, settings) => {
  expect(await ask(url, { settings })).toEqual({ reply: '400 echo', ended: [true, false] });
});

test('a request whose reply stops after the headers goes again', async () => {
  const firstCopy = async () => new Response(new ReadableStream());
  expect(await ask(LOOKUP, { firstCopy })).toEqual({ reply: '400 echo', ended: [true, false] });
});

test('while nothing answers, a request is sent once and then ended', async () => {
  expect(await ask(LOOKUP, { ping: hang })).toEqual({ reply: 'network/unreachable', ended: [true] });
});

test("Auth's other requests are left alone", async () => {
  expect(await ask(LOOKUP.replace('lookup', 'delete'))).toEqual({ reply: 'none', ended: [undefined] });
});
