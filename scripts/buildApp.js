import { resolve } from 'node:path';
import { execa } from 'execa';
import { writeServiceWorker } from './serviceWorker.js';

/** Exports the production entry for `web`, `android` or `ios`, with the source maps that Sentry reads. */
export async function buildApp(platform, folder) {
  // Hermes ships no compiler for Arm Linux.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await execa(
    'expo',
    ['export', '--platform', platform, '--source-maps', '--output-dir', resolve(folder), ...bytecode],
    {
      cwd: 'frontend',
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
      preferLocal: true,
    },
  );
  if (platform === 'web') await writeServiceWorker(folder);
}
