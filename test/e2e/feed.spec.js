import { writeFile } from 'node:fs/promises';
import { MAX_FILE_BYTES } from '@haatbaat/domain/files.js';
import { addresses, inProject } from '../../dev/environment.js';
import { button, expect, field, relaunchOffline, select, shown, signIn, test } from '../support/e2e.js';
import { attach, cardWith, commentOn, drawPhoto, goBack, startPost } from '../support/feedSteps.js';
import { makeFriends } from '../support/friends.js';
import { addMember } from '../support/members.js';
import { addGroupOf, addPost } from '../support/posts.js';

const storedIn = async ({ db }, collection, name, value) =>
  (await db.collection(collection).where(name, '==', value).get()).docs.map((document) => document.data());

test('feed: a draft, a post with photos, a like and a comment outlive restarts offline, and arrive once', async ({
  newMember,
  backend,
}) => {
  const [member, friend] = await Promise.all([newMember(), addMember(backend, { name: 'Vikas Pawar' })]);
  const { page, uid } = member;
  await makeFriends(backend, uid, friend.uid);
  const postId = await addPost(backend, friend.uid, { text: 'The canal opens on Monday' });
  await page.reload();
  await expect(cardWith(member, 'canal')).toBeVisible();

  const tooLong = 'க'.repeat(2001);
  await startPost(member, tooLong);
  await attach(member, 'photo', Array(2).fill(await drawPhoto(page)));
  await expect(button(page, 'Remove photo 2')).toBeVisible();
  await button(page, 'Post').click();
  await expect(shown(page, 'Keep it within 2000 letters')).toBeVisible();

  await relaunchOffline(page);
  await expect(field(page, 'Your post')).toHaveValue(tooLong);
  await field(page, 'Your post').fill('<b>New</b> drip lines');
  await button(page, 'Post').click();
  await cardWith(member, 'canal').getByRole('checkbox').click();
  await commentOn(member, 'canal', 'Good news');
  await expect(cardWith(member, 'Good news')).toContainText('Waiting for internet');

  await relaunchOffline(page, '/feed');
  const ownPost = cardWith(member, '<b>New</b> drip lines');
  await expect(ownPost).toContainText('Waiting for internet');
  await expect(ownPost.locator('img')).toHaveCount(2);
  await expect(page.getByRole('checkbox', { name: 'Like 1' })).toBeChecked();
  await expect(shown(page, /^Updated .* No internet/).last()).toBeVisible();

  await page.context().setOffline(false);
  await expect(ownPost.getByRole('checkbox')).toBeVisible();
  expect(await storedIn(backend, 'posts', 'authorId', uid)).toMatchObject([{ photos: [{}, {}] }]);
  await expect
    .poll(async () => (await backend.db.doc(`posts/${postId}`).get()).data())
    .toMatchObject({ likeCount: 1, commentCount: 1 });

  await button(ownPost, 'Delete').click();
  await button(page.getByRole('dialog').last(), 'Delete').click();
  await expect(ownPost).toHaveCount(0);
  await expect.poll(() => storedIn(backend, 'posts', 'authorId', uid)).toEqual([]);
});

test('feed: a member reads on, reposts, sends a video to a group, reports, blocks and invites', async ({
  newMember,
  newPhone,
  backend,
}, testInfo) => {
  const [member, other] = await Promise.all([
    newMember({}, { permissions: ['clipboard-read', 'clipboard-write'] }),
    addMember(backend, { name: 'Vikas Pawar' }),
  ]);
  const { page, uid } = member;
  const groupId = await addGroupOf(backend, [other.uid]);
  const outsideStore = `${addresses.devPageUrl}/watcher.jpg`;
  const requested = [];
  page.context().on('request', (request) => requested.push(request.url()));
  await backend.db.doc(`profiles/${other.uid}`).update({ photoUrl: outsideStore });
  const postId = await addPost(backend, other.uid, {
    groupId,
    photos: [{ url: outsideStore, thumbUrl: outsideStore }],
    text: `${'Mulch keeps the soil cool. '.repeat(9)}The end.`,
  });

  await page.goto(`/post/${postId}`);
  await button(page, 'Join and read').click();
  await expect(cardWith(member, 'The end.')).toBeVisible();
  await goBack(member);
  await expect(cardWith(member, 'Mulch')).not.toContainText('The end.');
  await button(page, 'More').click();
  await expect(cardWith(member, 'Mulch')).toContainText('The end.');

  await button(page, 'Share').click();
  await button(page, 'Repost').click();
  await field(page, 'Your post').fill('Worth trying');
  await button(page, 'Post').click();
  await expect(cardWith(member, 'Worth trying')).toContainText('Vikas Pawar');

  await startPost(member, 'My new pump');
  const hugeVideo = testInfo.outputPath('huge.mp4');
  await writeFile(hugeVideo, Buffer.alloc(MAX_FILE_BYTES + 1));
  await attach(member, 'video', hugeVideo);
  await expect(shown(page, 'This file is over 64 MB')).toBeVisible();
  await attach(member, 'video', inProject('dev/streams/files/field.mp4'));
  await expect(button(page, 'Remove video')).toBeVisible();
  await select(page, 'Who can see it', 'Water savers');
  await button(page, 'Post').click();
  await expect(button(cardWith(member, 'My new pump'), 'Comment')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
  expect(await storedIn(backend, 'posts', 'authorId', uid)).toContainEqual(
    expect.objectContaining({
      groupId,
      video: expect.objectContaining({ thumbUrl: expect.stringMatching(/\.jpg$/) }),
    }),
  );
  await button(cardWith(member, 'My new pump'), 'Comment').click();
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
  await goBack(member);

  await button(page, 'More options').click();
  await button(page, 'Report').click();
  await button(page, 'Spam or advertising').click();
  await expect
    .poll(() => storedIn(backend, 'reports', 'targetId', postId))
    .toMatchObject([{ reasons: { spam: 1 } }]);

  await page.getByRole('button', { name: 'Vikas Pawar' }).last().click();
  await button(page, 'More options').click();
  await button(page, 'Block').click();
  await expect(shown(page, 'Block Vikas Pawar?')).toBeVisible();
  await button(page, 'Block').click();
  await expect(button(page, 'Unblock')).toBeVisible();
  await goBack(member);
  await expect(cardWith(member, 'Worth trying')).toBeVisible();
  await expect(cardWith(member, 'Mulch')).toHaveCount(0);

  expect(requested).not.toContain(outsideStore);

  await page.goto('/add-friend');
  await page.getByRole('button', { name: 'Send an invite link' }).click();
  await expect(page.getByRole('status')).toBeVisible();
  const [link] = (await page.evaluate(() => navigator.clipboard.readText())).match(/http\S+/);
  const [guest, guestPage] = await Promise.all([addMember(backend, { name: 'Meena Kale' }), newPhone()]);
  await guestPage.goto(link);
  await signIn(guestPage, guest);
  await button(guestPage, 'Send friend request').click();
  await expect(shown(guestPage, 'Request sent')).toBeVisible();
  expect(await storedIn(backend, 'friendships', 'friendId', guest.uid)).toMatchObject([
    { userId: uid, status: 'received' },
  ]);
});
