import { refuseOnlyIfCurrent, retryOnConflict } from '@haatbaat/backend/services/store/conflicts.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { expect, test } from 'vitest';
import { testBackend } from '../support/backend.js';

const order = testBackend().context.db.doc('sharedOrders/one');

const decideAfter = (meanwhile) =>
  retryOnConflict(async () => {
    const snapshot = await order.get();
    return refuseOnlyIfCurrent(snapshot, async () => {
      if (snapshot.get('placed')) return 'already placed';
      await meanwhile();
      throw new AppError('together/empty');
    });
  });

test('a refusal stands on an unchanged document, and is decided again on a changed one', async () => {
  await order.set({ placed: false });
  await expect(decideAfter(() => {})).rejects.toMatchObject({ code: 'together/empty' });
  expect(await decideAfter(() => order.set({ placed: true }))).toBe('already placed');
});
