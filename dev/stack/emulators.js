import { createWriteStream } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import which from 'which';
import { LOOPBACK, PROJECT_ID } from '../frontend/addresses.js';
import { addresses, inProject, shift, stackEnvironment } from '../environment.js';

function firebaseConfig(host, source) {
  const { ports } = addresses;
  const open = (name) => [name, { host, port: ports[name] }];
  const inner = (name) => [name, { host: LOOPBACK, port: ports[name] }];
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source, runtime: 'nodejs22' },
    emulators: {
      ...Object.fromEntries([
        ...['auth', 'functions'].map(open),
        ...['hub', 'logging', 'eventarc', 'tasks'].map(inner),
      ]),
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreSocket },
      ui: { enabled: false },
      // Each backend test file works in a project of its own.
      singleProjectMode: false,
    },
  };
}

/** A new Functions process can miss which Function its first request is for, and die. This takes that risk. */
export async function wakeFunctions(triesLeft = 10) {
  const { ok } = await fetch(`${addresses.functionsUrl}/api/ping`).catch(() => ({}));
  return ok || (triesLeft > 0 && wakeFunctions(triesLeft - 1));
}

/** Starts the Auth, Firestore and Functions emulators, and gives the function that stops them. */
export async function startEmulators({
  signal,
  host = LOOPBACK,
  root = inProject(),
  source = 'dev/backend',
}) {
  for (const program of ['firebase', 'java']) {
    if (!(await which(program, { nothrow: true })))
      throw new Error(`\`${program}\` is not on PATH. The README lists what to have first.`);
  }
  // The CLI reads nothing outside its config's folder, so the config sits in the project's root.
  const configFile = join(root, `.firebase-dev-${shift}.json`);
  const logFile = inProject(`.cache/emulators-${shift}.log`);
  await mkdir(inProject('.cache'), { recursive: true });
  await writeFile(configFile, JSON.stringify(firebaseConfig(host, source)));

  const options = ['--config', configFile, '--project', PROJECT_ID, '--only', 'auth,firestore,functions'];
  // With an inspector all Functions share one process; without, each call in flight takes 130 MB.
  const cli = execa(
    'firebase',
    ['emulators:start', ...options, '--inspect-functions', `${addresses.ports.inspector}`],
    {
      cwd: inProject('.cache'),
      env: {
        ...stackEnvironment,
        CI: 'true',
        // The optimising compiler costs a short-lived emulator more than it saves.
        JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
        FUNCTIONS_DISCOVERY_TIMEOUT: '180',
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      },
      // Out of the terminal's reach: a second interrupt makes the CLI quit and leave Java running.
      detached: true,
      all: true,
      buffer: false,
      reject: false,
    },
  );
  cli.all.pipe(createWriteStream(logFile));

  async function stop() {
    cli.kill('SIGINT');
    await cli;
    await rm(configFile, { force: true });
  }

  const ready = await new Promise((resolve) => {
    cli.all.on('data', (text) => {
      if (text.includes('Failed to load function definition')) resolve(false);
      if (text.includes('All emulators ready')) resolve(true);
    });
    signal.addEventListener('abort', () => resolve(false));
    cli.then(() => resolve(false));
  });
  if (ready && (await wakeFunctions())) return stop;
  await stop();
  throw new Error(`The emulators did not start. See ${logFile}`);
}
