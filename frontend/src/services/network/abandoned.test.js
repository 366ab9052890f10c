import { afterEach, expect, test, vi } from 'vitest';
import { endingAbandoned, followRequestsTo } from './abandoned.js';

afterEach(() => void vi.unstubAllGlobals());

test('a hanging request is ended once nobody waits for any, and other requests never are', async () => {
  const send = vi.fn(() => new Promise(() => {}));
  vi.stubGlobal('fetch', send);
  followRequestsTo('https://store.test');
  const ended = () => send.mock.calls.map(([, options]) => options?.signal?.aborted);
  function ask(url) {
    let giveUp;
    const patience = new Promise((resolve) => (giveUp = resolve));
    const outcome = endingAbandoned(Promise.race([fetch(url, { method: 'POST' }), patience]));
    return () => (giveUp(), outcome);
  }

  const [giveUpFirst, giveUpSecond] = ['first', 'second'].map((name) => ask(`https://store.test/v1/${name}`));
  fetch('https://store.test/Listen/channel');
  await giveUpFirst();
  expect(ended()).toEqual([false, false, undefined]);

  await giveUpSecond();
  ask('https://store.test/v1/later');
  expect(ended()).toEqual([true, true, undefined, false]);
});
