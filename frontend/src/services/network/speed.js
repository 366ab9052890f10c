import { sampleKbps, SLOW_KBPS } from '@haatbaat/domain/network.js';
import { MINUTE, SECOND } from '@haatbaat/domain/time.js';
import { createStore } from 'zustand/vanilla';
import { withDeadline } from './deadline.js';

const GOOD_FOR = 15 * MINUTE;

// A later ping was held up, and would make a slow link look fast.
const LONGEST_ROUND_TRIP = SECOND;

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

  /** Each step can only err towards "slow", so the next is taken only if that is the verdict. */
  async function measure() {
    const sampleMs = await timed('speed');
    const emptyMs =
      sampleKbps(0, sampleMs) < SLOW_KBPS ? Math.min(await timed('ping'), LONGEST_ROUND_TRIP) : 0;
    // The first sample may have had to open the connection, or met a busy server.
    const isDoubtful = sampleKbps(emptyMs, sampleMs) < SLOW_KBPS;
    kbps = sampleKbps(emptyMs, isDoubtful ? await timed('speed') : sampleMs);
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
