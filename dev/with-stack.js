// Runs a command against the tests' stack, which it starts and stops unless one is up already.
import './stack/testPorts.js';
import { execa } from 'execa';
import { addresses, stackEnvironment } from './environment.js';
import { runStack } from './stack/runStack.js';
import { serveWebBuild } from './stack/webBuild.js';

async function runCommand(cancelSignal) {
  const [program, ...options] = process.argv.slice(2);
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
