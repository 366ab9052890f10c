import { randomUUID } from 'node:crypto';
import { runRoute } from '@haatbaat/backend/runRoute.js';
import { directId } from '@haatbaat/domain/chat/ids.js';
import { inProject } from '../../dev/environment.js';
import { newDevice, readGroupAs } from '../support/chat.js';
import { test as base, button, expect, field, openTab, shown } from '../support/e2e.js';
import { placesHolding } from '../support/everythingStored.js';
import { makeFriends } from '../support/friends.js';
import {
  enterNumberAndCode,
  KEYPAD_SCREEN,
  LITE_URL,
  press,
  signInOnKeypad,
  submit,
} from '../support/keypad.js';
import { addMember, unusedPhone } from '../support/members.js';
import { stockOf } from '../support/orders.js';
import { addProduct } from '../support/products.js';

const test = base.extend({
  /** An uncaught error or a breach of the page's policy fails the test. */
  async newKeypad({ browser }, use) {
    const [contexts, faults] = [[], []];
    await use(async (options) => {
      contexts.push(await browser.newContext({ viewport: KEYPAD_SCREEN, ...options }));
      const page = await contexts.at(-1).newPage();
      page.on('pageerror', (error) => faults.push(error.stack));
      page.on('console', (line) => /Content.Security.Policy/.test(line.text()) && faults.push(line.text()));
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

const tap = (page, name) => page.getByRole('button', { name }).last().click();
const follow = (page, name) => page.getByRole('link', { name }).click();
const log = (page) => page.getByRole('log');

async function say(page, text) {
  await field(page, 'Message').fill(text);
  await button(page, 'Send').click();
}

test('lite: with JavaScript off, a new member reads prices and weather, signs in, orders and cancels', async ({
  backend,
  newKeypad,
}) => {
  const name = `Keypad Compost ${Date.now()}`;
  const product = await addProduct(backend, { name: { en: name }, stock: 5 });
  const page = await newKeypad({ javaScriptEnabled: false });

  await test.step('the language and district are picked once', async () => {
    await page.goto(LITE_URL);
    await press(page, 'English');
    await press(page, 'Show more');
    await press(page, 'Show more');
    await press(page, 'Maharashtra');
    await page.getByLabel('Choose your district').selectOption('Nashik');
    await submit(page, 'Continue');
    await page.goto(LITE_URL);
    await expect(page.getByRole('listitem')).toHaveText([/₹/, /₹/, /₹/]);
  });

  await test.step('prices, weather and news need no sign-in', async () => {
    await press(page, 'Mandi prices');
    await submit(page, 'Search', { '# Search crops': 'प्याज' });
    await expect(page.getByRole('link', { name: '₹' })).toHaveCount(1);
    await press(page, 'Onion');
    await expect(page.getByRole('listitem').first()).toContainText(/Min ₹[\d,]+ · Max ₹[\d,]+/);
    await press(page, 'Main menu');
    await press(page, 'Weather');
    await expect(page.getByRole('listitem')).toHaveText([/Today/, /Tomorrow/, /°/, /°/, /°/]);
    await press(page, 'Main menu');
    await press(page, 'News');
    const headline = page.getByRole('link').first();
    const listed = await headline.textContent();
    await press(page, /^1 /);
    expect(listed).toContain(await page.locator('.strong').textContent());
  });

  await test.step('the market asks for a sign-in and a profile, and then opens', async () => {
    await press(page, 'Main menu');
    await press(page, 'Market');
    await enterNumberAndCode(page, { phone: unusedPhone(), language: 'en' });
    await submit(page, 'Start', { 'Your name': 'श्री', Village: 'Ozar' });
    await submit(page, 'Search', { '# Name, brand or crop': name });
    await press(page, name);
  });

  await submit(page, 'Add to cart', { 'How many?': '2' });
  await press(page, 'Checkout');
  await submit(page, 'Order for ₹1,200', { 'PIN code': '422206' });
  await expect(page.getByText('Keep ₹1,200 ready in cash')).toBeVisible();
  expect(await stockOf(backend, product)).toBe(3);

  await press(page, 'Cancel order');
  await submit(page, 'Yes, cancel it');
  await expect(page.getByRole('listitem')).toHaveText([/Order placed/, /Cancelled/]);
  expect(await stockOf(backend, product)).toBe(5);

  await press(page, 'Main menu');
  await press(page, 'Chats');
  await expect(page.getByText('cannot lock your messages')).toBeVisible();
});

test('lite: a feature phone and the app exchange Hindi text, direct and in a group, and only they can read it', async ({
  backend,
  newMember,
  newKeypad,
}) => {
  const [asha, bala, keypad] = await Promise.all([
    newMember({ name: 'Asha More' }),
    addMember(backend, { name: 'Bala Patil' }),
    newKeypad(),
  ]);
  const app = asha.page;
  const texts = [
    'गेहूँ कब बेचोगे?',
    'सोमवार को मंडी जाऊँगा',
    'ट्रॉली साथ ले चलेंगे',
    'खाद आ गई है',
    'दो बोरी मेरे लिए रखना',
  ];
  // Gecko 48 lacks this, so the script must bring its own.
  await keypad.addInitScript(() => delete Object.getOwnPropertyDescriptors);
  const requests = [];
  for (const page of [app, keypad])
    page.on('request', (request) => requests.push(request.url() + request.postData()));

  await test.step('they become friends by number', async () => {
    await signInOnKeypad(keypad, bala);
    await runRoute(backend, asha.uid, 'friends.request', { uid: bala.uid });
    await press(keypad, 'Friends');
    await expect(keypad.getByRole('link', { name: 'Asha More Wants to be your friend' })).toBeVisible();
    await follow(keypad, 'Add friend');
    await submit(keypad, 'Find', { "Friend's mobile number": asha.phone });
    await submit(keypad, 'Accept');
    await press(keypad, 'Send a message');
    await expect(log(keypad)).toHaveText('No messages yet');
    await expect(keypad.locator('form, [name]:not(meta)')).toHaveCount(0);
  });

  await test.step('direct', async () => {
    await openTab(app, 'Chats');
    await expect
      .poll(async () => (await backend.db.doc(`profiles/${asha.uid}`).get()).get('publicKey'))
      .toBeTruthy();
    await say(keypad, texts[0]);
    await expect(log(keypad)).toContainText(texts[0]);
    await press(keypad, 'Main menu');
    await tap(app, `${bala.name}, 1 unread, ${texts[0]}`);
    await say(app, texts[1]);
    await expect(async () => {
      await keypad.goto(`${LITE_URL}chats`);
      expect(await keypad.locator('mark').allTextContents()).toEqual(['1']);
    }).toPass();
    await press(keypad, asha.name);
    await expect(log(keypad)).toContainText(texts[1]);
    await press(keypad, 'Main menu');
    await expect(app.getByRole('img', { name: 'Read', exact: true })).toBeVisible();
    await keypad.goto(`${LITE_URL}chat?id=${directId(asha.uid, bala.uid)}`);
  });

  await test.step('a send whose reply is lost keeps its text, and is not doubled', async () => {
    await keypad.route('**/call', async (route) => {
      if (route.request().postDataJSON().name === 'send') await route.fetch();
      await route.abort();
    });
    await say(keypad, texts[2]);
    await expect(keypad.getByText('Not sent. Could not connect.')).toBeVisible();
    await Promise.all([
      keypad.waitForEvent('requestfailed', (request) => request.postDataJSON().name === 'send'),
      tap(keypad, 'Send'),
    ]);
    await keypad.reload();
    await expect(field(keypad, 'Message')).toHaveValue(texts[2]);

    await keypad.unrouteAll({ behavior: 'wait' });
    await follow(keypad, 'Check for new messages');
    await expect(field(keypad, 'Message')).toBeEmpty();
    await expect(log(keypad).getByText(texts[2])).toHaveCount(1);
    await expect(shown(app, texts[2])).toHaveCount(1);
  });

  await test.step('a photo is a labelled line, and a product its name and price', async () => {
    await button(app, 'Attach').click();
    const [chooser] = await Promise.all([
      app.waitForEvent('filechooser'),
      tap(app.getByRole('dialog'), 'Photo'),
    ]);
    await chooser.setFiles(inProject('frontend/assets/icon.png'));
    await expect(log(keypad)).toContainText('[Photo]Opens only in the smartphone app');
    await expect(app.getByRole('img', { name: 'Read', exact: true })).toHaveCount(2);

    const product = await addProduct(backend, { name: { en: 'Shared Compost' } });
    await app.goto(`/product/${product.id}`);
    await button(app, 'Share in chat').click();
    await app.getByRole('checkbox', { name: bala.name }).click();
    await button(app, 'Send').click();
    await follow(keypad, /^Shared Compost.*₹600$/);
    await expect(button(keypad, 'Add to cart')).toBeVisible();
  });

  await test.step('in a group, the feature phone makes a key, passes it on and receives the next', async () => {
    const conversationId = randomUUID();
    const manage = (route, input) =>
      runRoute(backend, asha.uid, `chat.${route}`, { conversationId, ...input });
    await manage('createGroup', { name: 'Ozar growers', memberIds: [bala.uid] });
    await keypad.goto(`${LITE_URL}chats`);
    await press(keypad, 'Ozar growers');
    await say(keypad, texts[3]);
    await app.goto('/');
    await openTab(app, 'Chats');
    await tap(app, 'Ozar growers');
    await expect(shown(app, texts[3])).toBeVisible();

    // With the app offline, only the feature phone can give a newcomer the key.
    await app.context().setOffline(true);
    const newcomer = newDevice((await addMember(backend)).uid);
    await backend.db.doc(`profiles/${newcomer.uid}`).update({ publicKey: newcomer.publicKey });
    await makeFriends(backend, asha.uid, newcomer.uid);
    await manage('addMembers', { memberIds: [newcomer.uid] });
    await say(keypad, 'स्वागत है');
    await expect
      .poll(() => readGroupAs(newcomer, conversationId))
      .toEqual([{ status: 'open', content: { text: 'स्वागत है' } }]);

    await manage('removeMember', { memberId: newcomer.uid });
    await app.context().setOffline(false);
    await say(app, texts[4]);
    await expect(log(keypad)).toContainText(`${asha.name}${texts[4]}`);
  });

  const spellings = texts.flatMap((text) => [
    text,
    encodeURIComponent(text),
    Buffer.from(text).toString('base64'),
  ]);
  expect(requests.filter((request) => spellings.some((text) => request.includes(text)))).toEqual([]);
  expect(await placesHolding(backend, spellings)).toEqual([]);
});

test('lite: two feature phones page through a chat, and one sees that the other was replaced', async ({
  backend,
  newKeypad,
}) => {
  const [asha, bala] = await Promise.all([addMember(backend), addMember(backend, { name: 'Bala Patil' })]);
  await makeFriends(backend, asha.uid, bala.uid);
  async function openChat(member, firstLine) {
    const page = await newKeypad();
    await signInOnKeypad(page, member);
    await page.goto(`${LITE_URL}chat?id=${directId(asha.uid, bala.uid)}`);
    await expect(log(page)).toContainText(firstLine);
    return page;
  }
  const writer = await openChat(asha, 'No messages yet');
  await say(writer, '<b>1</b>');
  await expect(writer.getByText('has not opened chat yet')).toBeVisible();

  const reader = await openChat(bala, 'No messages yet');
  for (let number = 1; number <= 7; number += 1) {
    await say(writer, `<b>${number}</b>`);
    await expect(field(writer, 'Message')).toBeEmpty();
  }
  await follow(reader, 'Earlier messages');
  await expect(log(reader).locator('p')).toHaveText([/^<b>1<\/b>/]);

  const newPhone = await openChat(bala, 'cannot be opened here');
  await expect(log(newPhone).locator('p')).toHaveCount(1);
  await say(writer, 'To the new phone');
  await expect(log(writer)).toContainText('Security key changed: Bala Patil');
  await expect(log(newPhone)).toContainText('To the new phone');
  await follow(reader, 'Check for new messages');
  await expect(reader.getByText('Please sign in again')).toBeVisible();
});

test('lite: a browser that cannot keep a key to itself is told why chat is closed', async ({
  backend,
  newKeypad,
}) => {
  const [asha, bala, page] = await Promise.all([addMember(backend), addMember(backend), newKeypad()]);
  await page.addInitScript(() => (window.operamini = {}));
  await signInOnKeypad(page, asha);
  await page.goto(`${LITE_URL}chat?id=${directId(asha.uid, bala.uid)}`);
  await expect(page.getByText('cannot lock your messages')).toBeVisible();
  await expect(field(page, 'Message')).toBeHidden();
  await expect(page.locator('script[src]')).toHaveCount(0);
});
