import { writeFirestoreFiles } from '@haatbaat/backend/firestore/assemble.js';
import { execaNode } from 'execa';
import { LOOPBACK } from '../frontend/addresses.js';
import { inProject, stackEnvironment } from '../environment.js';
import { startDevPage } from '../page/server.js';
import { startSmtp } from '../page/smtp.js';
import { startEmulators } from './emulators.js';

/**
 * Starts the emulators, the stand-ins and the sample data, runs `work({ signal, onStop })`, then
 * stops it all. `signal` aborts on Ctrl-C.
 */
export async function runStack(work, { host = LOOPBACK } = {}) {
  const interrupt = new AbortController();
  const { signal } = interrupt;
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => interrupt.abort());

  const stops = [];
  const onStop = (stop) => stops.unshift(stop);
  try {
    console.error('Starting the emulators…');
    writeFirestoreFiles();
    onStop(await startDevPage(host));
    onStop(await startSmtp());
    onStop(await startEmulators({ host, signal }));
    await execaNode(inProject('dev/seed/index.js'), {
      env: stackEnvironment,
      stdio: 'inherit',
      cancelSignal: signal,
    });
    await work({ signal, onStop });
  } catch (error) {
    if (!signal.aborted) console.error(error.shortMessage ?? error.message);
    process.exitCode = signal.aborted ? 130 : 1;
  } finally {
    for (const stop of stops) await stop();
  }
}
