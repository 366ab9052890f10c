import { setImmediate as nextTurn } from 'node:timers/promises';
import { AppError, UNREACHABLE } from '@haatbaat/domain/errors.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openTestDatabase } from '../../../../test/support/sqlite.js';
import { openQueue } from './queue.js';

const ALWAYS_ONLINE = { isOnline: () => true };

async function open(database, send, account = 'asha') {
  const queue = await openQueue({
    database,
    account,
    connection: ALWAYS_ONLINE,
    now: Date.now,
    send,
    pause: nextTurn,
  });
  queue.start();
  return queue;
}

async function settled(queue) {
  while (queue.items().some(({ state }) => state === 'pending')) await nextTurn();
}

const never = () => new Promise(() => {});

test('through cuts, lost replies and restarts, every item arrives and each lane keeps its order', async () => {
  const steps = fc.array(fc.constantFrom('a', 'b', 'c', 'restart', 'wait'), { minLength: 10, maxLength: 60 });
  const fates = fc.array(fc.constantFrom('sent', 'cut', 'reply lost'), { maxLength: 80 });
  await fc.assert(
    fc.asyncProperty(steps, fates, async (script, plannedFates) => {
      const database = await openTestDatabase();
      const [added, stored, remaining] = [[], new Set(), [...plannedFates]];
      async function send({ id }) {
        const fate = remaining.shift() ?? 'sent';
        await nextTurn();
        if (fate !== 'cut') stored.add(id);
        if (fate !== 'sent') throw new AppError(UNREACHABLE);
      }

      let queue = await open(database, send);
      for (const [index, step] of script.entries()) {
        if (step === 'wait') await nextTurn();
        else if (step === 'restart') {
          queue.stop();
          queue = await open(database, send);
        } else {
          added.push(step + index);
          await queue.add({ id: step + index, kind: 'note', lane: step });
        }
      }
      await settled(queue);

      for (const lane of 'abc') {
        const ofLane = (ids) => [...ids].filter((id) => id.startsWith(lane));
        expect(ofLane(stored)).toEqual(ofLane(added));
      }
      expect((await open(database, never)).items()).toEqual([]);
    }),
    { seed: 4, numRuns: 60 },
  );
});

test('a wish made while the last one is on its way is sent too', async () => {
  const seen = [];
  const queue = await open(await openTestDatabase(), async ({ payload }) => {
    seen.push(payload);
    if (payload.qty === 1) await queue.add({ id: 'line', kind: 'cart', payload: { qty: 2 } });
  });
  await queue.add({ id: 'line', kind: 'cart', payload: { qty: 1 } });
  await settled(queue);
  expect(seen).toEqual([{ qty: 1 }, { qty: 2 }]);
});

test('a refused item is kept as failed with its progress, lets its lane go on, and can be retried', async () => {
  const sent = [];
  const queue = await open(await openTestDatabase(), async ({ id, payload }, { saveProgress }) => {
    if (id === 'photo' && !payload) {
      await saveProgress({ url: 'uploaded' });
      throw new AppError('access/denied');
    }
    sent.push(id);
  });
  for (const id of ['photo', 'text']) await queue.add({ id, kind: 'post', lane: 'posts' });
  await settled(queue);
  expect(queue.items()).toMatchObject([
    { id: 'photo', state: 'failed', payload: { url: 'uploaded' }, error: { code: 'access/denied' } },
  ]);

  await queue.retry('photo');
  await settled(queue);
  expect(sent).toEqual(['text', 'photo']);
});

test('a server that keeps failing gets five tries', async () => {
  let tries = 0;
  const queue = await open(await openTestDatabase(), async () => {
    tries += 1;
    throw new AppError('server/failed');
  });
  await queue.add({ id: 'post', kind: 'post' });
  await settled(queue);
  expect([tries, queue.find('post').state]).toEqual([5, 'failed']);
});

test('discarding an item cancels its send, and another account never sees it', async () => {
  const database = await openTestDatabase();
  let cancelled;
  const queue = await open(database, (_, { signal }) => never((cancelled = signal)));
  await queue.add({ id: 'video', kind: 'post' });
  expect((await open(database, never, 'ravi')).items()).toEqual([]);

  await queue.discard('video');
  expect([cancelled.aborted, queue.items()]).toEqual([true, []]);
});
