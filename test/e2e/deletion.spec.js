import { runRoute } from '@haatbaat/backend/runRoute.js';
import { button, expect, shown, signIn, test } from '../support/e2e.js';
import { placesHolding } from '../support/everythingStored.js';
import { addMember } from '../support/members.js';
import { useEveryFeature } from '../support/useEveryFeature.js';

test('account: deletion waits for an open order, then leaves neither name nor number anywhere', async ({
  backend,
  newPhone,
}) => {
  const { db, auth } = backend;
  const [member, friend] = await Promise.all([
    addMember(backend, { name: `Yashoda ${Date.now()}` }),
    addMember(backend),
  ]);
  const { openId, deliveredId, conversationId } = await useEveryFeature(backend, member, friend);
  const traces = () => placesHolding(backend, [member.name, member.phone]);
  expect(await traces()).toEqual(
    expect.arrayContaining([`profiles/${member.uid}`, `orders/${openId}`, expect.stringMatching(/^media\//)]),
  );

  const page = await newPhone();
  await signIn(page, member);
  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  async function confirmDeletion() {
    await button(page, 'Delete account').click();
    await button(page, 'Yes, delete it').click();
  }
  await confirmDeletion();
  await expect(shown(page, 'An order or refund of yours is still open')).toBeVisible();

  await runRoute(backend, member.uid, 'orders.cancel', { orderId: openId });
  await confirmDeletion();
  await expect(button(page, 'Send code')).toBeVisible();
  await expect.poll(async () => (await db.doc(`deletions/${member.uid}`).get()).exists).toBe(false);

  expect(await traces()).toEqual([]);
  await expect(auth.getUser(member.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  expect((await db.doc(`orders/${deliveredId}`).get()).data()).toMatchObject({
    status: 'delivered',
    totalPaise: 649_00,
    userId: null,
  });
  expect((await db.doc(`chatMembers/${conversationId}_${friend.uid}`).get()).get('role')).toBe('admin');
  expect(JSON.stringify(await runRoute(backend, friend.uid, 'feed.page', { language: 'en' }))).toContain(
    'The canal opens on Monday',
  );

  await button(page, 'Choose your language').click();
  await signIn(page, member);
  await expect(page.getByRole('heading', { name: 'Profile setup' })).toBeVisible();
});
