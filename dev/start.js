// `npm run dev`: the whole product on this machine, reloading as it is edited.
// `npm run dev:phone` also opens it to the local network, for Expo Go.
import { execa } from 'execa';
import { addresses, inProject, stackEnvironment } from './environment.js';
import { LOOPBACK } from './frontend/addresses.js';
import { addressForPhone, printPhoneCode } from './stack/phone.js';
import { printAddresses } from './stack/printAddresses.js';
import { runStack } from './stack/runStack.js';
import { runSchedules } from './stack/schedules.js';
import { watchBackend } from './stack/watchBackend.js';

const forPhone = process.argv.includes('--phone');
const address = forPhone ? addressForPhone() : LOOPBACK;
const isOpen = address !== LOOPBACK;
process.env.DEV_PAGE_HOST = address;

if (isOpen)
  console.log(
    'Listening beyond this computer: anyone on your network can use the emulators and read the sign-in codes.',
  );

async function runApp({ signal, onStop }) {
  onStop(watchBackend());
  onStop(runSchedules());
  const metro = execa(
    'expo',
    ['start', '--go', '--port', `${addresses.ports.app}`, isOpen ? '--lan' : '--localhost'],
    {
      cwd: inProject('dev/frontend'),
      env: { ...stackEnvironment, REACT_NATIVE_PACKAGER_HOSTNAME: address },
      preferLocal: true,
      cancelSignal: signal,
      stderr: 'inherit',
      buffer: false,
    },
  );
  for await (const line of metro) {
    if (!line.includes('Waiting on')) console.log(line);
    else {
      if (forPhone) printPhoneCode(address);
      printAddresses();
    }
  }
}

await runStack(runApp, { host: isOpen ? '0.0.0.0' : LOOPBACK });
