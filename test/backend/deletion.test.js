import { finishDeletion, resumeDeletions } from '@haatbaat/backend/services/account/deletion.js';
import { HOUR } from '@haatbaat/domain/time.js';
import { expect, test } from 'vitest';
import { testBackend } from '../support/backend.js';
import { addMember } from '../support/members.js';

const { context, call, clock, sent } = testBackend();
const exists = async (path) => (await context.db.doc(path).get()).exists;

test('a deletion closes the account at once, and is taken up again after an interruption', async () => {
  const { uid } = await addMember(context, { suspended: true });
  await context.db.doc(`profiles/${uid}`).update({ photoUrl: 'https://media.example/face.jpg' });
  await call(uid, 'account.delete');
  await call(uid, 'account.delete');
  await expect(call(uid, 'profile.mine')).rejects.toMatchObject({ code: 'access/signed-out' });

  const storeIsDown = { ...context, mediaStore: { remove: () => Promise.reject(new Error('down')) } };
  await expect(finishDeletion(storeIsDown, uid)).rejects.toThrow('down');
  expect(await exists(`deletions/${uid}`)).toBe(true);

  clock.advance(2 * HOUR);
  await resumeDeletions(context);
  expect([await exists(`deletions/${uid}`), await exists(`profiles/${uid}`)]).toEqual([false, false]);
  expect(sent.removedFiles).toEqual([{ url: 'https://media.example/face.jpg', userId: uid }]);
});

test('an operator must give up the role first', async () => {
  const { uid } = await addMember(context, { role: 'operator' });
  await expect(call(uid, 'account.delete')).rejects.toMatchObject({ code: 'account/operator' });
});
