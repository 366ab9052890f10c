import { directId } from '@haatbaat/domain/chat/ids.js';
import { newDevice } from '../support/chat.js';
import { button, expect, shown, test } from '../support/e2e.js';
import { makeFriends } from '../support/friends.js';
import { addMember } from '../support/members.js';

test('media: a voice note needs the microphone and a hold; a tap gives a hint and a slide cancels', async ({
  newMember,
  backend,
}) => {
  const [{ page, uid }, friend] = await Promise.all([
    newMember({}, { permissions: ['camera'] }),
    addMember(backend),
  ]);
  await backend.db.doc(`profiles/${friend.uid}`).update({ publicKey: newDevice(friend.uid).publicKey });
  await makeFriends(backend, uid, friend.uid);
  await page.goto(`/chat/${directId(uid, friend.uid)}`);
  const microphone = button(page, 'Record your voice');

  await microphone.click();
  await expect(button(page, 'Open Settings')).toBeVisible();
  await button(page, 'Not now').click();
  await page.context().grantPermissions(['microphone']);
  await microphone.click();
  await expect(shown(page, 'Hold the button while you speak.')).toBeVisible();

  async function hold() {
    await microphone.hover();
    await page.mouse.down();
    await expect(page.getByRole('timer')).toContainText(/0:0[2-9]/);
  }
  await hold();
  await page.mouse.move(100, 610, { steps: 4 });
  await expect(page.getByRole('timer')).toBeHidden();
  await page.mouse.up();
  await hold();
  await page.mouse.up();

  await button(page, 'Play: Voice note').click();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', /[1-9]/);
  await expect(page.getByRole('slider')).toHaveCount(1);
});
