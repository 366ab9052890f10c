const LOCK = 'haatbaat';
let turn;

async function keepFilesForOffline() {
  const { serviceWorker } = navigator;
  // Only an exported build names a worker.
  const script = document.querySelector('link[rel=service-worker]')?.href;
  if (!script || !serviceWorker) return;
  await serviceWorker.register(script);
  const { active } = await serviceWorker.ready;
  const handOver = (loaded) => active.postMessage(loaded.getEntries().map(({ name }) => name));
  new PerformanceObserver(handOver).observe({ type: 'resource', buffered: true });
}

/** Only one tab can open the database. A second calls `onWaiting`, and goes on when the first closes. */
export async function settleIn({ onWaiting }) {
  // Without the worker the app still runs; it only needs the network to launch.
  keepFilesForOffline().catch(() => {});
  if (!turn && (await navigator.locks.query()).held.some(({ name }) => name === LOCK)) onWaiting();
  turn ??= new Promise((resolve) => {
    navigator.locks.request(LOCK, () => {
      resolve();
      return new Promise(() => {});
    });
  });
  await turn;
}
