import { randomUUID } from 'node:crypto';
import { finishDeletion } from '@haatbaat/backend/services/account/deletion.js';
import { SESSION_LIFETIME } from '@haatbaat/backend/services/lite/sessions.js';
import { describe, expect, test } from 'vitest';
import { testBackend } from '../support/backend.js';
import { newDevice } from '../support/chat.js';
import { makeFriends } from '../support/friends.js';
import { testLite } from '../support/lite.js';
import { addMember, unusedPhone } from '../support/members.js';
import { addOrder, ADDRESS, stockOf } from '../support/orders.js';
import { addProduct } from '../support/products.js';

const { context, sent, clock, call } = testBackend();
const { db } = context;
const lite = testLite(context);

async function newMember(details) {
  const member = await addMember(context, details);
  return { ...member, browser: await lite.signedIn(member) };
}
const ordersOf = async ({ uid }) => (await call(uid, 'orders.list')).items;
const isSignedIn = async (browser) => (await browser.open('orders')).address === 'orders';

describe('signing in', () => {
  test('takes native digits, makes the same account as the app, and keeps only a hash', async () => {
    const { uid } = await addMember(context, { phone: '9876543210' });
    const browser = lite.visitor();
    expect((await browser.open('orders')).address).toBe('sign-in?next=orders');
    const visitorToken = browser.token();
    expect((await browser.post('sign-in', { phone: '5876543210' })).text).toMatch(
      /value="5876543210".*starts with 6, 7, 8 or 9/s,
    );
    await browser.post('sign-in', { phone: '९८७६५४३२१०' });
    expect((await browser.open('sign-in')).address).toBe('code');

    const page = await browser.post('code?next=orders', { code: sent.sms.at(-1).variables.code });
    expect(page.text).toContain('No orders yet');
    expect(browser.setCookie).toMatch(/Path=\/lite;.*HttpOnly; SameSite=Lax/);
    expect(browser.token()).not.toBe(visitorToken);
    const [, , secret, cookieUid] = browser.cookie.split('.');
    expect(cookieUid).toBe(uid);
    expect(JSON.stringify((await db.doc(`liteSessions/${uid}`).get()).data())).not.toContain(secret);
  });

  test('signs the other phones out for a right code, and stays signed in itself', async () => {
    const { uid, browser } = await newMember();
    const copied = Object.assign(lite.visitor(), { cookie: browser.cookie });
    const fromSmartphone = () => call(uid, 'profile.mine', {}, { signedInSec: 1 });
    const { address } = await browser.post('other-phones');
    await browser.post(address, { code: '' });
    expect(await fromSmartphone()).toHaveProperty('account');

    const page = await browser.post(address, { code: sent.sms.at(-1).variables.code });
    expect(page.text).toContain('Your other phones are signed out');
    await expect(fromSmartphone()).rejects.toThrow('access/signed-out');
    expect([await isSignedIn(browser), await isSignedIn(copied)]).toEqual([true, false]);
  });

  test("shares the app's lock", async () => {
    const [browser, phone] = [lite.visitor(), unusedPhone()];
    await browser.open('sign-in');
    await browser.post('sign-in', { phone });
    const { code } = sent.sms.at(-1).variables;
    const wrong = code === '000000' ? '111111' : '000000';
    for (let tries = 0; tries < 4; tries += 1)
      expect((await browser.post('code', { code: wrong })).text).toContain('Code incorrect');
    await expect(call(null, 'signIn.verifyCode', { phone, code: wrong })).rejects.toThrow('sign-in/locked');
    expect((await browser.post('code', { code })).text).toContain('locked for 15 min');
  });
});

test('a post that has not read our page changes nothing, and fills in nothing', async () => {
  const { uid, browser } = await newMember();
  const other = await newMember();
  for (const token of ['', other.browser.token()]) {
    const page = await browser.post('profile', { token, name: 'Planted', village: 'Planted' });
    expect(page.status).toBe(403);
    expect(page.text).not.toContain('Planted');
    await expect(browser.call('publishKey', newDevice(uid), token)).rejects.toMatchObject({
      code: 'lite/form-expired',
    });
  }
  expect((await call(uid, 'profile.mine')).profile.name).toBe('Asha More');
  expect((await lite.visitor().post('sign-in', { phone: unusedPhone() })).status).toBe(403);
});

test('public pages are cached and the same for everybody, and no others are', async () => {
  const { browser, districtId } = await newMember();
  for (const name of ['prices', 'weather', 'news']) {
    const address = `${name}?l=ta&d=${districtId}`;
    const [own, anybodys] = await Promise.all([browser.open(address), lite.visitor().open(address)]);
    expect(own.headers.get('Cache-Control')).toBe('public, max-age=300');
    expect(own.headers.get('Set-Cookie')).toBeNull();
    expect(own.text).toBe(anybodys.text);
  }
  for (const address of [
    '/lite',
    'orders',
    'chats',
    'profile',
    'nowhere',
    `article?l=en&d=${districtId}&id=gone`,
  ]) {
    const { headers } = await browser.open(address);
    expect(headers.get('Cache-Control'), address).toBe('private, no-store');
    expect(headers.get('Content-Security-Policy')).toMatch(/^default-src 'none';(?!.*unsafe)/);
  }
  const [script] = /chat\.js\?v=\w+/.exec((await browser.open('chats')).text);
  expect((await browser.open(script)).headers.get('Cache-Control')).toContain('immutable');
});

test("a member's markup stays text", async () => {
  const name = '"><script>alert(1)</script>';
  const [asha, bala] = [await newMember({ name, village: name }), await newMember()];
  await makeFriends(context, asha.uid, bala.uid);
  await call(asha.uid, 'chat.createGroup', { conversationId: 'marked', name, memberIds: [bala.uid] });
  const order = await addOrder(context, asha.uid, [[await addProduct(context)]], {
    address: { ...ADDRESS, landmark: name },
  });
  const pages = [
    ...['profile', 'settings', `items?id=${order.id}`, `products?q=${encodeURIComponent(name)}`].map(
      (address) => asha.browser.open(address),
    ),
    ...['friends', 'chats', 'chat?id=marked', `person?id=${asha.uid}`].map((address) =>
      bala.browser.open(address),
    ),
  ];
  for (const { text, address } of await Promise.all(pages)) {
    expect(text, address).toContain('&quot;&gt;&lt;script&gt;alert(1)');
    expect(text, address).not.toContain('<script>alert');
  }
});

describe('an order', () => {
  test("is its buyer's alone to see and to cancel, here and in the app", async () => {
    const [asha, other] = [await newMember(), await newMember()];
    const product = await addProduct(context);
    const { id: orderId, totalPaise } = await addOrder(context, asha.uid, [[product]]);

    for (const page of ['order', 'items', 'cancel'])
      expect((await other.browser.open(`${page}?id=${orderId}`)).status).toBe(404);
    expect((await other.browser.post(`cancel?id=${orderId}`)).status).toBe(404);
    for (const route of ['orders.get', 'orders.cancel'])
      await expect(call(other.uid, route, { orderId })).rejects.toThrow('order/not-found');
    await other.browser.post(`product?id=${product.id}`, { qty: 1 });
    expect((await other.browser.post('checkout', { ...ADDRESS, orderId, totalPaise })).status).toBe(403);
    expect(await ordersOf(asha)).toMatchObject([{ status: 'placed' }]);

    expect((await asha.browser.post(`cancel?id=${orderId}`)).text).toContain('Cancelled');
    expect(await stockOf(context, product)).toBe(50);
  });

  test('is placed once however often it is posted, and only at the total that was shown', async () => {
    const asha = await newMember();
    const product = await addProduct(context, { stock: 3 });
    expect((await asha.browser.post(`product?id=${product.id}`, { qty: 4 })).text).toContain('Only 3 left');
    await asha.browser.post(`product?id=${product.id}`, { qty: '२' });
    expect((await call(asha.uid, 'orders.cart')).lines).toMatchObject([{ qty: 2, addedPaise: 600_00 }]);

    const form = { ...ADDRESS, orderId: randomUUID(), totalPaise: 1200_00 };
    const faulty = await asha.browser.post('checkout', { ...form, name: '', pin: '12' });
    expect(faulty.text).toMatch(/Fill this in.*Behind the school.*Enter 6 digits/s);
    await db.doc(`products/${product.id}`).update({ pricePaise: 650_00 });
    expect((await asha.browser.post('checkout', form)).text).toMatch(
      /The total is now ₹1,300.*value="130000"/s,
    );
    expect(await ordersOf(asha)).toEqual([]);

    const place = () => asha.browser.post('checkout', { ...form, totalPaise: 1300_00 });
    const pages = [...(await Promise.all([place(), place()])), await place()];
    expect(pages.map(({ address }) => address)).toEqual(Array(3).fill(`order?id=${form.orderId}`));
    expect(await ordersOf(asha)).toHaveLength(1);
    expect(await stockOf(context, product)).toBe(1);
    expect((await call(asha.uid, 'orders.cart')).lines).toEqual([]);
  });
});

test('friends come eight to a page by name, and are searched', async () => {
  const { uid, browser } = await newMember();
  const friends = await Promise.all(
    [...'IHGFEDCBA'].map((letter) => addMember(context, { name: `${letter}ram Patil` })),
  );
  await makeFriends(context, uid, ...friends.map((friend) => friend.uid));
  const initialsOn = async (address) =>
    (await browser.open(address)).text.match(/[A-I](?=ram Patil)/g).join('');
  const [more] = /friends\?after=[^"]+/.exec((await browser.open('friends')).text);
  expect(await Promise.all(['friends', more, 'friends?q=ira'].map(initialsOn))).toEqual([
    'ABCDEFGH',
    'I',
    'I',
  ]);
});

test('a member asks a neighbour by number, blocks them, and leaves their group', async () => {
  const [asha, bala] = [await newMember(), await newMember({ name: 'Bala Patil' })];
  const sideOf = async ({ uid }, other) => (await call(uid, 'friends.member', { uid: other.uid })).status;
  expect((await asha.browser.post('add-friend', { phone: unusedPhone() })).text).toContain(
    'Nobody with this number',
  );
  const { address } = await asha.browser.post('add-friend', { phone: bala.phone });
  await asha.browser.post(address, { step: 'request' });
  expect(await sideOf(bala, asha)).toBe('received');

  await call(bala.uid, 'friends.accept', { uid: asha.uid });
  await call(bala.uid, 'chat.createGroup', {
    conversationId: 'left',
    name: 'Growers',
    memberIds: [asha.uid],
  });
  await asha.browser.post(`block?id=${bala.uid}`);
  expect(await sideOf(asha, bala)).toBe('blocked');
  expect((await asha.browser.post('leave?id=left')).text).toContain('No chats yet');
  expect((await asha.browser.open('chat?id=left')).text).toContain('not in this group');
});

test('a suspended member can read, and write nothing', async () => {
  const { browser } = await newMember({ suspended: true });
  const product = await addProduct(context);
  expect((await browser.open(`product?id=${product.id}`)).status).toBe(200);
  expect((await browser.post(`product?id=${product.id}`, { qty: 1 })).text).toContain('suspended');
  expect((await browser.post('profile', { name: 'New name', village: 'Ozar' })).text).toContain('suspended');
});

test('a member is told that their account is deleted, and only once it is', async () => {
  const { browser, uid } = await newMember();
  expect((await browser.open('deleted')).text).not.toContain('has been deleted');
  expect((await browser.post('delete-account')).text).toContain('Your account has been deleted.');
  expect((await db.doc(`accounts/${uid}`).get()).exists).toBe(false);
});

test('a session ends at sign-out, at a sign-in elsewhere, with its account, and with age', async () => {
  const [leaver, mover, deleter, sleeper] = await Promise.all(Array.from({ length: 4 }, () => newMember()));
  const { cookie } = leaver.browser;
  await leaver.browser.post('sign-out');
  leaver.browser.cookie = cookie;
  const newPhone = await lite.signedIn(mover);
  await call(deleter.uid, 'account.delete');
  for (const { browser } of [leaver, mover, deleter]) expect(await isSignedIn(browser)).toBe(false);
  await expect(mover.browser.call('publishKey', newDevice(mover.uid))).rejects.toMatchObject({
    code: 'access/signed-out',
  });

  await finishDeletion(context, deleter.uid);
  expect((await db.doc(`liteSessions/${deleter.uid}`).get()).exists).toBe(false);
  for (const browser of [newPhone, sleeper.browser]) expect(await isSignedIn(browser)).toBe(true);
  clock.advance(SESSION_LIFETIME);
  expect(await isSignedIn(sleeper.browser)).toBe(false);
});
