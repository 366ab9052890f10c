import { directId } from '@haatbaat/domain/chat/ids.js';
import { openChatPhone } from '../support/chat.js';
import { button, expect, field, openTab, relaunchOffline, shown, signIn, test } from '../support/e2e.js';
import { makeFriends } from '../support/friends.js';
import { addMember } from '../support/members.js';

async function switchAway(page, t) {
  await button(page, t('account.settings')).click();
  await page.getByRole('button', { name: t('family.switch') }).click();
}

test('family: a message queued offline is hidden from the next member, and arrives once from its sender', async ({
  backend,
  newPhone,
}) => {
  const people = [{ name: 'Ramesh' }, { name: 'अमित', language: 'hi' }, { name: 'Bala Patil' }];
  const [father, son, friend] = await Promise.all(people.map((person) => addMember(backend, person)));
  await makeFriends(backend, father.uid, friend.uid);
  const friendsPhone = await openChatPhone(backend, friend.uid);
  const conversationId = directId(father.uid, friend.uid);
  const secret = 'The loan came through';

  const page = await newPhone();
  const hindi = await signIn(page, son);
  await switchAway(page, hindi);
  await button(page, hindi('family.add')).click();
  const english = await signIn(page, father);
  await button(page, 'Settings').click();
  await page.getByRole('switch', { name: 'PIN lock' }).click();
  await page.getByLabel('4-digit PIN').fill('४७११');
  await page.getByLabel('The same PIN again').fill('4711');
  await button(page, 'Save').click();
  await expect(page.getByRole('switch', { name: 'PIN lock' })).toBeChecked();
  await button(page, 'Back').click();

  await openTab(page, 'Chats');
  await page.getByRole('button', { name: 'New chat' }).last().click();
  await page.getByRole('button', { name: friend.name }).last().click();
  await field(page, 'Message').fill(secret);
  await relaunchOffline(page, `/chat/${conversationId}`);

  await button(page, father.name).click();
  await page.getByLabel('4-digit PIN').fill('1234');
  await expect(shown(page, 'PIN incorrect')).toBeVisible();
  await page.getByLabel('4-digit PIN').fill('4711');
  await field(page, 'Message').fill(secret);
  await button(page, 'Send').click();
  await expect(page.getByRole('img', { name: 'Sending' })).toBeVisible();
  await button(page, 'Back').click();

  await switchAway(page, english);
  await button(page, son.name).click();
  await openTab(page, hindi('common.tabs.chats'));
  await expect(page.getByRole('tab', { name: hindi('common.tabs.chats'), selected: true })).toBeVisible();
  await expect(page.locator('body')).not.toContainText(new RegExp(`${secret}|${friend.name}`));

  await page.context().setOffline(false);
  await expect.poll(() => friendsPhone.texts(conversationId)).toEqual([secret]);
  const { docs } = await backend.db.collection(`conversations/${conversationId}/messages`).get();
  expect(docs.map((message) => message.get('senderId'))).toEqual([father.uid]);
  await expect(page.locator('body')).not.toContainText(secret);
  await friendsPhone.close();
});
