import { readFile, truncate, writeFile } from 'node:fs/promises';
import { admitMembers } from '@haatbaat/backend/services/chat/members.js';
import { directId } from '@haatbaat/domain/chat/ids.js';
import { MAX_FILE_BYTES } from '@haatbaat/domain/files.js';
import pMap from 'p-map';
import { inProject } from '../../dev/environment.js';
import { newDevice, readGroupAs } from '../support/chat.js';
import {
  button,
  expect,
  field,
  openTab,
  received,
  relaunchOffline,
  shown,
  signIn,
  test,
} from '../support/e2e.js';
import { makeFriends } from '../support/friends.js';
import { addMember } from '../support/members.js';
import { addProduct } from '../support/products.js';

const ticks = (page, state) => page.getByRole('img', { name: state, exact: true });
const tap = (page, name) => page.getByRole('button', { name }).last().click();
const inSheet = (page, name) => page.getByRole('dialog').getByRole('button', { name }).click();

async function say(page, text) {
  await field(page, 'Message').fill(text);
  await button(page, 'Send').click();
}

async function attach(page, kind, file) {
  await button(page, 'Attach').click();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), inSheet(page, kind)]);
  await chooser.setFiles(file);
}

async function twoFriends({ backend, newPhone }) {
  const members = await Promise.all(['Asha More', 'Bala Patil'].map((name) => addMember(backend, { name })));
  await makeFriends(backend, members[0].uid, members[1].uid);
  return pMap(members, async (member) => {
    const page = await newPhone({ permissions: ['microphone'] });
    await signIn(page, member);
    await openTab(page, 'Chats');
    await expect(shown(page, 'No chats yet')).toBeVisible();
    return { ...member, page };
  });
}

const messagesIn = async ({ db }, id) =>
  (await db.collection(`conversations/${id}/messages`).orderBy('sentAt').get()).docs.map((one) => one.data());

test('check 7: the backend holds only cipher text, and the recipient reads the plain text', async ({
  backend,
  newPhone,
}, info) => {
  const [asha, bala] = await twoFriends({ backend, newPhone });
  const id = directId(asha.uid, bala.uid);
  const secret = 'प्याज़ का भाव 2400 है';
  const report = {
    name: 'soil-report.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(secret.repeat(60_000)),
  };

  await tap(asha.page, 'New chat');
  await tap(asha.page, bala.name);
  await say(asha.page, secret);
  await expect(ticks(asha.page, 'Delivered')).toBeVisible();
  await expect(bala.page.getByRole('tab', { name: 'Chats' })).toContainText('1');
  await tap(bala.page, `${asha.name}, 1 unread, ${secret}`);
  await expect(shown(bala.page, secret)).toBeVisible();
  await expect(ticks(asha.page, 'Read')).toBeVisible();

  await test.step('every kind of file arrives', async () => {
    await attach(asha.page, 'Photo', inProject('frontend/assets/icon.png'));
    await expect(button(bala.page, 'Photo').locator('img')).toHaveJSProperty('naturalWidth', 1024);
    await attach(asha.page, 'Video', inProject('dev/streams/files/field.mp4'));
    await tap(bala.page, 'Play: Video');
    await expect
      .poll(() => bala.page.locator('video').evaluate((video) => video.currentTime))
      .toBeGreaterThan(0);

    await button(asha.page, 'Record your voice').press('Enter');
    await expect(asha.page.getByRole('timer')).toContainText(/0:(0[2-9]|[1-5]\d)/);
    await button(asha.page, 'Finish recording').press('Enter');
    await tap(bala.page, 'Play: Voice note');
    await expect(button(bala.page, 'Pause: Voice note')).toBeVisible();

    await attach(asha.page, 'File', report);
    const [download] = await Promise.all([
      bala.page.waitForEvent('download'),
      tap(bala.page, `Share: ${report.name}`),
    ]);
    expect((await readFile(await download.path())).equals(report.buffer)).toBe(true);
  });

  const messages = await messagesIn(backend, id);
  await test.step('nothing stored or pushed is readable', async () => {
    const files = await pMap(messages.slice(1), async ({ mediaUrl }) =>
      Buffer.from(await (await fetch(mediaUrl)).arrayBuffer()),
    );
    const pushes = (await received('pushes')).filter(({ userId }) => userId === bala.uid);
    expect(pushes[0].payload).toMatchObject({ title: asha.name, body: 'New message' });
    expect(messages.map(({ type }) => type)).toEqual(['text', 'photo', 'video', 'voice', 'file']);

    const head = (await backend.db.doc(`conversations/${id}`).get()).data();
    const decoded = messages.flatMap(({ cipherText }) =>
      cipherText.split(/[.:]/).map((part) => Buffer.from(part, 'base64')),
    );
    const everything = Buffer.concat([
      Buffer.from(JSON.stringify([messages, head, pushes])),
      ...decoded,
      ...files,
    ]);
    for (const plain of ['प्याज़', 'soil-report', 'text/plain', '\0\x10JFIF', 'ftypisom', 'OpusHead']) {
      expect(everything.includes(plain), plain).toBe(false);
    }
  });

  await test.step('a deleted file goes from the store, and its forwarded copy stays', async () => {
    await button(bala.page, 'Message options').first().click();
    await inSheet(bala.page, 'Forward');
    await bala.page.getByRole('checkbox', { name: asha.name }).click();
    await button(bala.page, 'Send').click();
    await expect(shown(asha.page, 'Forwarded')).toBeVisible();

    await button(asha.page, 'Message options').nth(1).click();
    await inSheet(asha.page, 'Delete for everyone');
    await expect(shown(asha.page, 'Delete this message?')).toBeVisible();
    await inSheet(asha.page, 'Delete for everyone');
    await expect(shown(bala.page, 'This message was deleted')).toBeVisible();
    await expect.poll(async () => (await fetch(messages[4].mediaUrl)).status).toBe(404);
    expect((await fetch((await messagesIn(backend, id))[5].mediaUrl)).status).toBe(200);
  });

  await test.step('a stuck upload holds up no text, and a failed one can be retried', async () => {
    const huge = info.outputPath('huge.bin');
    await writeFile(huge, '');
    await truncate(huge, MAX_FILE_BYTES + 1);
    await attach(asha.page, 'File', huge);
    await expect(shown(asha.page, 'over 64 MB')).toBeVisible();

    const note = (name) => ({ ...report, name, buffer: Buffer.from(name) });
    await asha.page.route('**/media/upload*', () => {}, { times: 1 });
    await Promise.all([
      asha.page.waitForRequest('**/media/upload*'),
      attach(asha.page, 'File', note('stuck.txt')),
    ]);
    await say(asha.page, 'The file follows');
    await expect(shown(bala.page, 'The file follows')).toBeVisible();
    await button(asha.page, 'Cancel').click();
    await expect(shown(asha.page, 'stuck.txt')).toBeHidden();

    const refusal = { status: 500, headers: { 'Access-Control-Allow-Origin': '*' } };
    await asha.page.route('**/media/upload*', (route) => route.fulfill(refusal), { times: 1 });
    await attach(asha.page, 'File', note('bill.txt'));
    await button(asha.page, 'Retry').click();
    await expect(shown(bala.page, 'bill.txt')).toBeVisible();
  });

  await test.step('with data saver a file waits for a tap', async () => {
    await bala.page.goto('/settings');
    await bala.page.getByRole('switch', { name: 'Data saver' }).check();
    await attach(asha.page, 'File', { ...report, name: 'rates.txt', buffer: Buffer.alloc(2048) });
    await bala.page.goto(`/chat/${id}`);
    await tap(bala.page, 'Download: rates.txt, 2 KB');
    await expect(button(bala.page, 'Share: rates.txt, 2 KB')).toBeVisible();
  });
});

test('check 8: a message written in airplane mode shows sending, and sent after reconnecting', async ({
  backend,
  newPhone,
}) => {
  const [asha, bala] = await twoFriends({ backend, newPhone });
  await bala.page.context().setOffline(true);
  await tap(asha.page, 'New chat');
  await tap(asha.page, bala.name);
  await say(asha.page, 'Are you at the mandi?');
  await expect(ticks(asha.page, 'Sent')).toHaveCount(1);

  await asha.page.context().setOffline(true);
  await tap(asha.page, 'Are you at the mandi?');
  await inSheet(asha.page, 'Reply');
  await say(asha.page, 'I am on my way');
  await expect(ticks(asha.page, 'Sending')).toBeVisible();
  await field(asha.page, 'Message').fill('Half a thought');
  await relaunchOffline(asha.page);
  await expect(ticks(asha.page, 'Sending')).toBeVisible();
  await expect(shown(asha.page, 'Are you at the mandi?')).toHaveCount(2);
  await expect(field(asha.page, 'Message')).toHaveValue('Half a thought');

  await asha.page.context().setOffline(false);
  await expect(ticks(asha.page, 'Sent')).toHaveCount(2);
  expect(await messagesIn(backend, directId(asha.uid, bala.uid))).toHaveLength(2);

  await test.step('a send that hangs gives up its socket, and goes again', async () => {
    const isSend = (request) => /:commit/.test(request.url()) && request.postData().includes('/messages/');
    let held = null;
    await asha.page.route(/:commit/, (route) =>
      !held && isSend(route.request()) ? void (held = route.request()) : route.fallback(),
    );
    const ended = asha.page.waitForEvent('requestfailed', (request) => request === held);
    await say(asha.page, 'The signal comes and goes');
    await ended;
    await expect(ticks(asha.page, 'Sent')).toHaveCount(3);
  });

  await test.step('a new phone shows as a key change, and both see one safety number', async () => {
    const second = await newPhone();
    await signIn(second, bala);
    await openTab(second, 'Chats');
    await tap(second, asha.name);
    await expect(shown(second, 'cannot be opened here')).toHaveCount(1);
    await button(second, 'Record your voice').press('Enter');
    await expect(button(second, 'Open Settings')).toBeVisible();
    await inSheet(second, 'Not now');
    await tap(second, asha.name);
    await tap(second, 'Safety number');
    await tap(asha.page, 'Security key changed');
    await expect(shown(asha.page, /^\d{5}$/)).toHaveCount(12);
    await expect(shown(second, /^\d{5}$/)).toHaveText(await shown(asha.page, /^\d{5}$/).allTextContents());

    await bala.page.context().setOffline(false);
    await tap(bala.page, 'Use chat on this phone');
    await tap(bala.page, asha.name);
    await expect(shown(bala.page, 'I am on my way')).toBeVisible();
    await expect(field(bala.page, 'Message')).toBeVisible();
  });
});

test('check 10: every one of 300 members receives the first message', async ({ backend, newPhone }) => {
  test.slow();
  const [asha, bala] = await twoFriends({ backend, newPhone });
  const text = 'सभा कल सुबह 9 बजे';
  await tap(asha.page, 'New chat');
  await tap(asha.page, 'New group');
  await field(asha.page, 'Group name').fill('Ozar growers');
  await asha.page.getByRole('checkbox', { name: bala.name }).click();
  await tap(asha.page, 'Create group');
  await expect(shown(asha.page, '2 members')).toBeVisible();
  const id = new URL(asha.page.url()).pathname.split('/').at(-1);

  const others = Array.from({ length: 298 }, (_, index) => newDevice(`${id}-${index}`));
  const profiles = backend.db.batch();
  others.forEach(({ uid, publicKey }, index) =>
    profiles.set(backend.db.doc(`profiles/${uid}`), { name: `Grower ${index}`, publicKey }),
  );
  await profiles.commit();
  await admitMembers(
    backend,
    id,
    others.map(({ uid }) => uid),
  );
  await expect(shown(asha.page, '300 members')).toBeVisible();

  await say(asha.page, text);
  await tap(bala.page, 'Ozar growers, 1 unread');
  await expect(shown(bala.page, text)).toBeVisible();

  const grants = backend.db.collection(`conversations/${id}/grants`);
  await expect
    .poll(async () => new Set((await grants.get()).docs.flatMap((one) => one.get('to'))).size)
    .toBe(300);
  const read = await pMap(others, (device) => readGroupAs(device, id), { concurrency: 8 });
  expect(read).toEqual(others.map(() => [{ status: 'open', content: { text } }]));
  const pushed = async () =>
    (await received('pushes')).filter(({ payload }) => payload.link === `/chat/${id}`);
  await expect.poll(async () => (await pushed()).length).toBe(299);

  await test.step('a member leaves, comes back by the link, and is removed', async () => {
    await button(bala.page, 'Chat info').click();
    await tap(bala.page, 'Leave group');
    await inSheet(bala.page, 'Leave group');
    await expect(shown(asha.page, '299 members')).toBeVisible();

    await button(asha.page, 'Chat info').click();
    await tap(asha.page, 'Invite link');
    await tap(asha.page, 'Make a link');
    await bala.page.goto(await shown(asha.page, '/join/').textContent());
    await tap(bala.page, 'Join group');
    await say(bala.page, 'Buy my seed');
    await asha.page.goto(`/chat/${id}`);
    await tap(asha.page, 'Buy my seed');
    await inSheet(asha.page, 'Remove from group');
    await expect(shown(asha.page, `Remove ${bala.name}?`)).toBeVisible();
    await inSheet(asha.page, 'Remove from group');
    await expect(shown(bala.page, 'You are not in this group now')).toBeVisible();
    await expect(shown(bala.page, text)).toBeVisible();
  });
});

test('check 12: a product shared in chat arrives as a card that opens Product detail', async ({
  backend,
  newPhone,
}) => {
  const [asha, bala] = await twoFriends({ backend, newPhone });
  const { id: productId } = await addProduct(backend, { name: { en: 'Sahyadri Neem Oil' } });
  await asha.page.goto(`/product/${productId}`);
  await tap(asha.page, 'Share in chat');
  await asha.page.getByRole('checkbox', { name: bala.name }).click();
  await button(asha.page, 'Send').click();

  await tap(bala.page, `${asha.name}, 1 unread, Sahyadri Neem Oil`);
  await tap(bala.page, /^Product Sahyadri Neem Oil/);
  await expect(bala.page).toHaveURL(`/product/${productId}`);
  await expect(button(bala.page, 'Add to cart')).toBeVisible();
});
