import { finishDeletion, resumeDeletions } from '@haatbaat/backend/services/account/deletion.js';
import { DAY, HOUR } from '@haatbaat/domain/time.js';
import { expect, test } from 'vitest';
import { testBackend } from '../support/backend.js';
import { allDocuments } from '../support/everythingStored.js';
import { addMember } from '../support/members.js';

const { projectId, context, call, clock, sent } = testBackend();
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

test('a suspension follows the number into a new account for a year, unless it was lifted', async () => {
  const { phone, ...member } = await addMember(context, { suspended: true });
  let { uid } = member;
  const setSuspended = (suspended) => context.db.doc(`accounts/${uid}`).update({ suspended });
  async function startsSuspendedAfter(time) {
    await call(uid, 'account.delete');
    expect(JSON.stringify(await allDocuments(projectId))).not.toContain(phone);
    clock.advance(time);
    await call(null, 'signIn.sendCode', { phone });
    const signedIn = await call(null, 'signIn.verifyCode', { phone, code: sent.sms.at(-1).variables.code });
    ({ uid } = signedIn);
    return signedIn.member.account.suspended;
  }

  expect(await startsSuspendedAfter(364 * DAY)).toBe(true);
  await setSuspended(false);
  expect(await startsSuspendedAfter(0)).toBe(false);
  await setSuspended(true);
  expect(await startsSuspendedAfter(366 * DAY)).toBe(false);
});

test('an operator must give up the role first', async () => {
  const { uid } = await addMember(context, { role: 'operator' });
  await expect(call(uid, 'account.delete')).rejects.toMatchObject({ code: 'account/operator' });
});
