import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createServer } from './server.js';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers().unstubAllGlobals());

/** A server whose first `deadSockets` requests are never answered, and whose routes take `routeMs`. */
function serverBehind({ deadSockets = 0, routeMs = 100 }) {
  const requests = [];
  vi.stubGlobal('fetch', (url, { signal, body }) => {
    const isDead = requests.push({ name: body ? 'route' : 'ping', signal }) <= deadSockets;
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(signal.reason));
      const answer = () => resolve(Response.json({ now: Date.now(), result: 'done' }));
      if (!isDead) setTimeout(answer, body ? routeMs : 100);
    });
  });
  const server = createServer({ functionsUrl: 'https://server.test' });
  const onReturn = vi.fn();
  server.connection.onReturn(onReturn);
  const sent = () => requests.map(({ name, signal }) => (signal.aborted ? `${name}, ended` : name));
  async function ask(options) {
    const reply = server.request('any', {}, options).catch(({ code }) => ({ result: code }));
    await vi.advanceTimersByTimeAsync(60_000);
    return (await reply).result;
  }
  return { server, ask, sent, onReturn };
}

test('a repeatable request on a dead socket goes again, and the listeners are told', async () => {
  const { ask, sent, onReturn } = serverBehind({ deadSockets: 2 });
  expect(await ask({ repeatable: true })).toBe('done');
  expect(sent()).toEqual(['route, ended', 'ping, ended', 'ping', 'route']);
  expect(onReturn).toHaveBeenCalledOnce();
});

test('any other request is sent only once', async () => {
  const { ask, sent } = serverBehind({ deadSockets: 1 });
  expect(await ask()).toBe('network/unreachable');
  expect(sent()).toEqual(['route, ended', 'ping']);
});

test('a slow answer still counts, is asked for twice at most, and restarts nothing', async () => {
  const { ask, sent, onReturn } = serverBehind({ routeMs: 25_000 });
  expect(await ask({ repeatable: true })).toBe('done');
  expect(sent()).toEqual(['route', 'ping', 'route, ended']);
  expect(onReturn).not.toHaveBeenCalled();
});

test('a prompt answer costs nothing more', async () => {
  const { ask, sent } = serverBehind({ routeMs: 4500 });
  await ask({ repeatable: true });
  expect(sent()).toEqual(['route']);
});

test('checking finds a break that no request met, and rests in the background and once stopped', async () => {
  const { server, sent, onReturn } = serverBehind({ deadSockets: 1 });
  const stop = server.keepChecking();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(sent()).toEqual(['ping, ended', 'ping', 'ping', 'ping']);
  expect(onReturn).toHaveBeenCalledOnce();

  server.connection.report({ inForeground: false });
  await vi.advanceTimersByTimeAsync(60_000);
  server.connection.report({ inForeground: true });
  stop();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(sent()).toHaveLength(4);
});
