import { GONE } from '@haatbaat/domain/gone.js';
import { expect, test } from 'vitest';
import { openTestDatabase } from '../../../../test/support/sqlite.js';
import { eraseAccountData } from './accountData.js';
import { createCache } from './cache.js';
import { createRefresher } from './refresher.js';
import { migrate } from './schema.js';

let time = 0;
const now = () => (time += 1);
const open = (database, account = 'asha') => createCache({ database, account, now });

test('entries outlive a restart, belong to one account, and go with it', async () => {
  const database = await openTestDatabase();
  await open(database).write('cart', { urea: 2 });
  await open(database, 'ravi').write('draft', 'ਕਣਕ');
  await migrate(database);
  expect(await open(database).read('cart')).toMatchObject({ value: { urea: 2 } });
  expect(await open(database, 'ravi').read('cart')).toBeNull();

  await eraseAccountData(database, 'asha');
  expect(await open(database).read('cart')).toBeNull();
  expect(await open(database, 'ravi').read('draft')).toMatchObject({ value: 'ਕਣਕ' });
});

test('a list pages with no gap or repeat where positions tie', async () => {
  const list = open(await openTestDatabase()).list('messages');
  await list.put(
    [1, 2, 2, 2, 3].map((position, index) => ({ id: `m${index}`, position, value: `"text" ${index}` })),
  );
  const first = await list.page({ limit: 2 });
  const rest = await list.page({ before: first.at(-1) });
  expect([...first, ...rest].map(({ value }) => value)).toEqual(
    [4, 3, 2, 1, 0].map((index) => `"text" ${index}`),
  );
});

test('trimming drops the oldest first, a list whole, and never what is kept', async () => {
  const database = await openTestDatabase();
  const [cache, filler] = [open(database), 'x'.repeat(100)];
  await cache.write('draft', filler, { keep: true });
  await cache.write('old', filler);
  await cache.list('chat').put(['a', 'b'].map((id) => ({ id, value: filler })));
  await cache.write('new', filler);
  await cache.trim(250);

  const reopened = open(database);
  expect((await Promise.all(['draft', 'old', 'new'].map(reopened.read))).map(Boolean)).toEqual([
    true,
    false,
    true,
  ]);
  expect(await reopened.list('chat').page()).toEqual([]);
});

test('a refresh keeps the saved copy when it is unchanged or the request fails, and drops what is gone', async () => {
  const cache = open(await openTestDatabase());
  const replies = [
    async () => ({ result: ['onion'], tag: 'v1' }),
    async (have) => ({ tag: have }),
    () => Promise.reject(new Error('cut')),
    () => Promise.reject(GONE),
  ];
  const { refresh } = createRefresher({
    cache,
    now,
    read: ({ have }) => replies.shift()(have),
  });

  await refresh({ key: 'prices' });
  const { savedAt } = cache.peek('prices');
  await refresh({ key: 'prices' });
  await expect(refresh({ key: 'prices' })).rejects.toThrow('cut');
  expect(cache.peek('prices')).toMatchObject({ value: ['onion'], tag: 'v1' });
  expect(cache.peek('prices').savedAt).toBeGreaterThan(savedAt);

  await expect(refresh({ key: 'prices' })).rejects.toBe(GONE);
  expect(await cache.read('prices')).toBeNull();
});
