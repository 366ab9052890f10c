import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createConnection } from './connection.js';
import { createSpeedGauge } from './speed.js';

const never = () => new Promise(() => {});

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a request that hangs starts the knocking, which ends at the first answer', async () => {
  const ping = vi.fn(never);
  const connection = createConnection({ ping });
  const request = connection.attempt(5000, never).catch(({ code }) => code);
  await vi.advanceTimersByTimeAsync(120_000);
  expect([await request, connection.isOnline()]).toEqual(['network/unreachable', false]);
  expect(ping.mock.calls.filter(([signal]) => !signal.aborted).length).toBeLessThan(5);

  ping.mockResolvedValue();
  await vi.advanceTimersByTimeAsync(2000);
  expect(connection.isOnline()).toBe(true);

  ping.mockClear();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(ping).not.toHaveBeenCalled();
});

test('nothing knocks while the app is in the background', async () => {
  const ping = vi.fn(never);
  createConnection({ ping }).report({ answering: false, inForeground: false });
  await vi.advanceTimersByTimeAsync(60_000);
  expect(ping).not.toHaveBeenCalled();
});

function gaugeOn({ kbps, roundTripMs }) {
  let elapsed = 0;
  const download = vi.fn(
    async (path) => void (elapsed += roundTripMs + (path === 'speed' ? (3000 * 8) / kbps : 0)),
  );
  const connection = createConnection({ ping: never });
  return {
    connection,
    download,
    gauge: createSpeedGauge({ connection, download, stopwatch: () => elapsed }),
  };
}

test.each([
  [40, 700, true, 3],
  [90, 50, true, 3],
  [200, 900, false, 2],
  [5000, 60, false, 1],
])(
  '%i kbps with a round trip of %i ms is slow: %s, by %i requests',
  async (kbps, roundTripMs, slow, count) => {
    const { gauge, download } = gaugeOn({ kbps, roundTripMs });
    expect(await gauge.check()).toBe(slow);
    expect(download).toHaveBeenCalledTimes(count);
    download.mockClear();
    expect(await gauge.check()).toBe(slow);
    expect(download).not.toHaveBeenCalled();
  },
);

test('a phone that reports 2G is slow with no test', async () => {
  const { gauge, connection, download } = gaugeOn({ kbps: 500, roundTripMs: 50 });
  connection.report({ on2g: true });
  expect(await gauge.check()).toBe(true);
  expect(download).not.toHaveBeenCalled();
});
