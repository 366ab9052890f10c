import { sampleKbps, SLOW_KBPS } from '@haatbaat/domain/network.js';
import { MINUTE, SECOND } from '@haatbaat/domain/time.js';
import { createStore } from 'zustand/vanilla';
import { withDeadline } from './deadline.js';

const GOOD_FOR = 15 * MINUTE;

/** Slow-network mode: the phone reports 2G, or a 3 KB sample came in under 100 kbps. */
export function createSpeedGauge({ connection, download, stopwatch = () => performance.now() }) {
  const store = createStore(() => ({ slow: false }));
  let kbps = Infinity;
  let sample = null;

  const judge = () => store.setState({ slow: connection.store.getState().on2g || kbps < SLOW_KBPS });
  connection.store.subscribe((state, before) => {
    if (state.on2g !== before.on2g || state.hasNetwork !== before.hasNetwork) sample = null;
    judge();
  });

  async function timed(path) {
    const start = stopwatch();
    await withDeadline(20 * SECOND, (signal) => download(path, signal));
    return stopwatch() - start;
  }

  async function measure() {
    // The first request may have to open the connection.
    const emptyMs = Math.min(await timed('ping'), await timed('ping'));
    kbps = sampleKbps(emptyMs, await timed('speed'));
    // One late reply can be a busy server, so "slow" needs a second sample to agree.
    if (kbps < SLOW_KBPS) kbps = sampleKbps(emptyMs, await timed('speed'));
    judge();
  }

  return {
    store,

    /** Whether the link is slow. It measures only when asked, and at most once in 15 minutes. */
    async check() {
      const { online, on2g } = connection.store.getState();
      if (online && !on2g && !(sample?.until > stopwatch())) {
        sample = { until: stopwatch() + GOOD_FOR, taken: measure().catch(() => (sample = null)) };
      }
      await sample?.taken;
      return store.getState().slow;
    },
  };
}
