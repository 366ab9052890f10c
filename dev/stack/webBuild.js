// The exported web app, which browser tests and the benchmark open. It loads in about a second.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { execa } from 'execa';
import express from 'express';
import { writeServiceWorker } from '../../scripts/serviceWorker.js';
import { LOOPBACK } from '../frontend/addresses.js';
import { addresses, inProject, stackEnvironment } from '../environment.js';
import { fingerprint } from './fingerprint.js';
import { listen } from './listen.js';

const FOLDER = inProject('.cache/web');
const STAMP = inProject('.cache/web.stamp');

/** Exports the app again if its source has changed since the last export. */
export async function ensureWebBuild() {
  const current = fingerprint(['frontend', 'domain', 'dev/frontend']);
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === current) return;
  console.error('Exporting the web app…');
  await execa('expo', ['export', '--platform', 'web', '--max-workers', '2', '--output-dir', FOLDER], {
    cwd: inProject('dev/frontend'),
    env: { ...stackEnvironment, CI: '1' },
    preferLocal: true,
  });
  await writeServiceWorker(FOLDER);
  writeFileSync(STAMP, current);
}

export function serveWebBuild(port = addresses.ports.app) {
  const app = express().use(express.static(FOLDER, { dotfiles: 'allow' }));
  app.use((_, response) => response.sendFile('index.html', { root: FOLDER }));
  return listen(app, port, LOOPBACK);
}
