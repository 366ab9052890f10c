// `npm run check:release`: names what is missing, and fails if anything is.
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { checkServerAdapters } from '@haatbaat/backend/interfaces.js';
import { readSettings } from '@haatbaat/backend/settings.js';
import { build } from 'esbuild';
import { releaseGaps } from './releaseGaps.js';

const readEnv = (file) => (existsSync(file) ? parseEnv(readFileSync(file, 'utf8')) : {});

/** The app's adapters may import native modules, so their file is read and not run. */
async function exportsOf(file) {
  const { metafile } = await build({ entryPoints: [file], format: 'esm', write: false, metafile: true });
  return Object.fromEntries(Object.values(metafile.outputs)[0].exports.map((name) => [name, true]));
}

const serverSettings = readEnv('backend/.env');
readSettings(serverSettings);
Object.assign(process.env, serverSettings);
const serverAdapters = await import('@haatbaat/backend/adapters.js');
checkServerAdapters(serverAdapters);

const gaps = releaseGaps({
  serverSettings,
  serverAdapters,
  appSettings: readEnv('frontend/.env'),
  appAdapters: await exportsOf('frontend/adapters.js'),
});
console.log(gaps.join('\n') || 'Every setting and adapter is there.');
process.exitCode = gaps.length > 0 ? 1 : 0;
