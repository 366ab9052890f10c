// Runs a command against the tests' stack, which it starts and stops unless one is up already.
// With --web first, the app is exported while the emulators start.
import './stack/testPorts.js';
import { execa } from 'execa';
import { addresses, stackEnvironment } from './environment.js';
import { runStack } from './stack/runStack.js';
import { ensureWebBuild, serveWebBuild } from './stack/webBuild.js';

const needsWeb = process.argv[2] === '--web';
const [program, ...options] = process.argv.slice(needsWeb ? 3 : 2);
// A failure is reported by the suite that needs the export, which tries again.
const exported = needsWeb && ensureWebBuild().catch(() => {});

async function runCommand(cancelSignal) {
  await exported;
  const run = await execa(program, options, {
    env: stackEnvironment,
    stdio: 'inherit',
    preferLocal: true,
    reject: false,
    cancelSignal,
  });
  process.exitCode = run.exitCode ?? 1;
}

const isUp = await fetch(`${addresses.devPageUrl}/sms.json`).then(
  ({ ok }) => ok,
  () => false,
);

if (isUp) {
  await runCommand();
} else {
  await runStack(async ({ signal, onStop }) => {
    onStop(await serveWebBuild());
    await runCommand(signal);
  });
}
