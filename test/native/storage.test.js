import { randomBytes } from 'node:crypto';
import { openFile, sealFile } from '@haatbaat/domain/chat/attachment.js';
import { cipher } from '@haatbaat/frontend/src/services/device/cipher.js';
import { scratchFiles } from '@haatbaat/frontend/src/services/device/scratchFiles.js';
import { openDatabase } from '@haatbaat/frontend/src/services/device/database.js';
import { keptFilesOf } from '@haatbaat/frontend/src/services/device/keptFiles.js';
import { createCache } from '@haatbaat/frontend/src/services/storage/cache.js';
import { File, Paths } from 'expo-file-system';

test('a kept file is sealed and opened again, byte for byte', async () => {
  const bytes = new Uint8Array(randomBytes(5000));
  const picked = new File(Paths.cache, 'field.jpg');
  picked.write(bytes);
  const kept = keptFilesOf('asha');
  await kept.keep('field.jpg', picked.uri);
  picked.delete();

  const [sealed, opened] = [scratchFiles.create(), scratchFiles.create()];
  const secrets = await sealFile(cipher, await scratchFiles.read(await kept.uriOf('field.jpg')), sealed);
  expect(await openFile(cipher, secrets, await scratchFiles.read(sealed.uri()), opened)).toBe(true);

  expect([...(await new File(opened.uri()).bytes())]).toEqual([...bytes]);
});

test('of two drafts saved at once, the later is there after a restart', async () => {
  const storage = { database: await openDatabase(), account: 'asha', now: Date.now };
  const cache = createCache(storage);
  await Promise.all([cache.write('draft', 'Nam'), cache.write('draft', 'Namaste')]);

  expect((await createCache(storage).read('draft')).value).toBe('Namaste');
});
