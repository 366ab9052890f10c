// Runs after `npm run build`.
import '../../dev/stack/testPorts.js';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createServer } from '@haatbaat/frontend/src/services/network/server.js';
import { openFirebase, tokenOf } from '@haatbaat/frontend/src/services/session/firebase.js';
import { execa } from 'execa';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { expect, onTestFinished, test } from 'vitest';
import { addresses } from '../../dev/environment.js';
import { appSettingsFor } from '../../dev/frontend/addresses.js';
import { startEmulators } from '../../dev/stack/emulators.js';
import { startExampleVendor } from '../adapters/exampleVendor.js';
import { adapterCodeFromDocs } from '../adapters/fromDocs.js';

test("the built backend installs outside the checkout and signs a member in with the docs' adapter", async ({
  signal,
}) => {
  const vendor = await startExampleVendor();
  onTestFinished(vendor.stop);
  const root = await mkdtemp(join(tmpdir(), 'haatbaat-'));
  onTestFinished(() => rm(root, { recursive: true }));

  const folder = join(root, 'backend');
  const serverSettings = { ...vendor.settings, SIGN_IN_SECRET: 's'.repeat(32) };
  await cp('dist/backend', folder, { recursive: true });
  await cp('firestore.rules', join(root, 'firestore.rules'));
  await writeFile(join(folder, 'adapters.js'), adapterCodeFromDocs('backend'));
  await writeFile(
    join(folder, '.env'),
    Object.entries(serverSettings)
      .map((pair) => pair.join('='))
      .join('\n'),
  );
  await execa('npm', ['install', '--prefer-offline', '--no-audit'], { cwd: folder });
  onTestFinished(await startEmulators({ root, source: 'backend', signal }));

  const settings = appSettingsFor(addresses);
  const server = createServer(settings);
  const call = async (route, input, getToken) =>
    (await server.request(route, input, { getToken, timeoutMs: 120_000 })).result;
  const phone = '9876543210';
  await call('signIn.sendCode', { phone });
  const { token } = await call('signIn.verifyCode', { phone, code: vendor.messages[0].variables.code });
  const { auth } = openFirebase('release', settings, inMemoryPersistence);
  await signInWithCustomToken(auth, token);

  expect(await call('profile.mine', {}, () => tokenOf(auth))).toMatchObject({
    account: { phone, role: 'member' },
  });
  expect(await (await fetch(`${addresses.functionsUrl}/lite/`)).text()).toContain('தமிழ்');
});
