// Starts coturn on loopback, and runs the relay test on a stack whose settings name it.
// A stack that is already up on these ports knows no relay, so stop that one first.
import '../../dev/stack/testPorts.js';
import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { execa } from 'execa';
import which from 'which';
import { inProject, shift } from '../../dev/environment.js';
import { LOOPBACK } from '../../dev/frontend/addresses.js';

// The ports left over among the twenty that each stack has.
const [port, firstRelayPort, lastRelayPort] = [4108, 4110, 4119].map((usual) => usual + shift);
const secret = randomUUID();
const folder = inProject(`.cache/coturn-${shift}`);

const turnserver = which.sync('turnserver', { nothrow: true });
if (!turnserver) throw new Error('This test needs coturn: apt-get install coturn');
mkdirSync(folder, { recursive: true });

const relay = execa(
  turnserver,
  [
    ['-n', '--no-cli', '--no-tcp', '--no-tls', '--no-dtls', '--relay-threads=0'],
    [`--listening-ip=${LOOPBACK}`, `--relay-ip=${LOOPBACK}`, `--listening-port=${port}`],
    [`--min-port=${firstRelayPort}`, `--max-port=${lastRelayPort}`],
    ['--allow-loopback-peers', '--denied-peer-ip=0.0.0.0-255.255.255.255', `--allowed-peer-ip=${LOOPBACK}`],
    ['--realm=haatbaat.test', '--use-auth-secret', `--static-auth-secret=${secret}`],
    [`--pidfile=${folder}/pid`, `--db=${folder}/db`, `--log-file=${folder}/log`, '--simple-log'],
  ].flat(),
  { stdio: 'ignore', reject: false },
);

const run = await execa('node', ['dev/with-stack.js', 'playwright', 'test', '--config', 'test/relay'], {
  cwd: inProject(),
  env: { TURN_URLS: `turn:${LOOPBACK}:${port}?transport=udp`, TURN_SECRET: secret },
  stdio: 'inherit',
  reject: false,
});
relay.kill();
await relay;
process.exitCode = run.exitCode ?? 1;
