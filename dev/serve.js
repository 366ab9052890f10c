// `npm run stack`: keeps the tests' stack up, so that each test run finds it and starts at once.
import './stack/testPorts.js';
import { once } from 'node:events';
import { printAddresses } from './stack/printAddresses.js';
import { runStack } from './stack/runStack.js';
import { watchBackend } from './stack/watchBackend.js';
import { serveWebBuild } from './stack/webBuild.js';

await runStack(async ({ signal, onStop }) => {
  onStop(watchBackend());
  onStop(await serveWebBuild());
  printAddresses();
  await once(signal, 'abort');
});
