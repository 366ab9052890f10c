// `npm run dev`: the whole product on this machine, reloading as it is edited.
import { execa } from 'execa';
import { addresses, inProject, stackEnvironment } from './environment.js';
import { printAddresses } from './stack/printAddresses.js';
import { runStack } from './stack/runStack.js';
import { watchBackend } from './stack/watchBackend.js';

await runStack(async ({ signal, onStop }) => {
  onStop(watchBackend());
  const metro = execa('expo', ['start', 'dev/frontend', '--localhost', '--port', `${addresses.ports.app}`], {
    cwd: inProject(),
    env: stackEnvironment,
    preferLocal: true,
    cancelSignal: signal,
    stderr: 'inherit',
    buffer: false,
  });
  for await (const line of metro) {
    if (line.includes('Waiting on')) printAddresses();
    else console.log(line);
  }
});
