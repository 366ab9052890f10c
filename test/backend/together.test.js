import { randomUUID } from 'node:crypto';
import { membershipPath } from '@haatbaat/backend/services/chat/documents.js';
import { eraseMember } from '@haatbaat/backend/services/together/erase.js';
import { placeShared } from '@haatbaat/backend/services/together/place.js';
import { triggers } from '@haatbaat/backend/triggers/index.js';
import { directId } from '@haatbaat/domain/chat/ids.js';
import { DAY, MINUTE } from '@haatbaat/domain/time.js';
import { beforeEach, expect, test, vi } from 'vitest';
import { storeBlock } from '../support/friends.js';
import { addMember } from '../support/members.js';
import { ADDRESS, stockOf } from '../support/orders.js';
import { addProduct } from '../support/products.js';
import { refuses, testShop } from '../support/shop.js';

const { context, call, clock, sent, fire } = testShop();
const { db } = context;
let host, anil, bina, product, sharedId;

const act = ({ uid }, action, input) => call(uid, `together.${action}`, { sharedId, ...input });
const shareOf = ({ uid }) => db.doc(`sharedOrders/${sharedId}/shares/${uid}`);
const sendTo = ({ uid }) => act(host, 'sentTo', { conversationId: directId(host.uid, uid) });
const place = ({ version }) => act(host, 'place', { version, payMethod: 'cod' });
const pushesTo = ({ uid }) =>
  sent.pushes.filter(({ userId }) => userId === uid).map(({ payload }) => payload.body);

async function want(member, qty) {
  await act(member, 'join');
  await shareOf(member).set({ quantities: { [product.id]: qty } });
}

beforeEach(async () => {
  [host, anil, bina] = await Promise.all(
    ['Hema', 'Anil', 'Bina'].map((name) => addMember(context, { name })),
  );
  product = await addProduct(context, { pricePaise: 100_00, stock: 25 });
  sharedId = randomUUID();
  await act(host, 'start', { address: ADDRESS, hours: 24 });
  await sendTo(anil);
});

test('only people who were sent it can open it, and they do not get the host’s address', async () => {
  const seen = await act(anil, 'get');
  expect(seen).toMatchObject({ hostId: host.uid, village: 'Ozar', joined: false });
  expect(JSON.stringify(seen)).not.toMatch(new RegExp(`${ADDRESS.mobile}|${ADDRESS.landmark}`));

  await refuses(act(bina, 'get'), 'together/not-sent');
  await refuses(act(bina, 'join'), 'together/not-sent');
  await refuses(act(bina, 'start', { address: ADDRESS, hours: 3 }), 'access/denied');
  for (const sender of [host, anil])
    await refuses(act(sender, 'sentTo', { conversationId: directId(anil.uid, bina.uid) }), 'access/denied');
});

test('somebody whom the host has blocked cannot open or join it, and is not told why', async () => {
  await storeBlock(context, host.uid, anil.uid);
  for (const action of ['get', 'join']) await refuses(act(anil, action), 'together/not-sent');
});

test('in a group, those who were members when it was sent can open it', async () => {
  const joinGroup = ({ uid }) =>
    db.doc(membershipPath('village', uid)).set({ uid, joinedAt: new Date(context.now()) });
  await refuses(act(host, 'sentTo', { conversationId: 'village' }), 'access/denied');
  await Promise.all([host, bina].map(joinGroup));
  await act(host, 'sentTo', { conversationId: 'village' });

  clock.advance(MINUTE);
  const newcomer = await addMember(context);
  await joinGroup(newcomer);
  expect((await act(bina, 'get')).id).toBe(sharedId);
  await refuses(act(newcomer, 'get'), 'together/not-sent');
});

test('only the host acts on it, and a removed person stays out', async () => {
  await want(anil, 2);
  const input = {
    personId: host.uid,
    hours: 3,
    version: 'v',
    payMethod: 'cod',
    index: 0,
    tick: 'paid',
    done: true,
  };
  for (const action of ['remove', 'extend', 'cancel', 'place', 'tick'])
    await refuses(act(anil, action, input), 'access/denied');

  const emptied = await act(host, 'remove', { personId: anil.uid });
  expect(emptied.shares).toEqual([]);
  await refuses(place(emptied), 'together/empty');
  await refuses(act(anil, 'get'), 'together/removed');
  await refuses(act(anil, 'join'), 'together/removed');
});

test('placing makes one ordinary order and freezes shares that add up to the paisa', async () => {
  await sendTo(bina);
  for (const member of [host, anil, bina]) await want(member, 2);
  expect(await stockOf(context, product)).toBe(25);

  const seen = await act(host, 'get');
  const [{ order }] = await Promise.all([place(seen), place(seen)]);
  expect((await call(host.uid, 'orders.list')).items).toMatchObject([{ id: order.id, totalPaise: 649_00 }]);
  expect(await stockOf(context, product)).toBe(19);

  await db.doc(`products/${product.id}`).update({ pricePaise: 1 });
  await act(host, 'tick', { index: 1, tick: 'paid', done: true });
  expect((await act(bina, 'get')).shares).toMatchObject([
    { uid: host.uid, totalPaise: 216_34, lines: [{ qty: 2, pricePaise: 100_00 }] },
    { uid: anil.uid, totalPaise: 216_33, paid: true, collected: false },
    { uid: bina.uid, totalPaise: 216_33, paid: false },
  ]);
  await refuses(act(anil, 'join'), 'together/closed');
  await refuses(act(host, 'remove', { personId: anil.uid }), 'together/closed');

  await fire('sharedOrderChanged', order);
  expect(pushesTo(bina)).toEqual(['Hema placed the order. Your share is ₹216.33.']);
  expect((await call(bina.uid, 'together.list')).items).toMatchObject([{ id: sharedId, status: 'placed' }]);
});

test('a change of a line or a price since the host looked needs a new look', async () => {
  await want(anil, 2);
  for (const change of [
    () => want(anil, 3),
    () => db.doc(`products/${product.id}`).update({ pricePaise: 110_00 }),
  ]) {
    const seen = await act(host, 'get');
    await change();
    await refuses(place(seen), 'together/changed');
  }
  expect((await place(await act(host, 'get'))).order.totalPaise).toBe(379_00);
});

test.each(['changed', 'first written'])(
  'a share that is %s while the order is being placed is not lost',
  async (how) => {
    await want(host, 1);
    await (how === 'changed' ? want(anil, 1) : act(anil, 'join'));
    const { version } = await act(host, 'get');

    const batch = db.batch();
    const commit = batch.commit.bind(batch);
    batch.commit = () =>
      shareOf(anil)
        .set({ quantities: { [product.id]: 5 } })
        .then(commit);
    vi.spyOn(db, 'batch').mockReturnValueOnce(batch);

    await refuses(
      placeShared(context, host.uid, { sharedId, version, payMethod: 'cod' }),
      'together/changed',
    );
    expect(await stockOf(context, product)).toBe(25);
  },
);

test.each([
  [3, 2, 3],
  [25, 11, 20],
])('with %i in stock, %i each is refused by name and orders nothing', async (stock, qty, left) => {
  await db.doc(`products/${product.id}`).update({ stock });
  for (const member of [host, anil]) await want(member, qty);
  await refuses(place(await act(host, 'get')), 'together/short', {
    shortages: [{ productId: product.id, left, uids: [host.uid, anil.uid] }],
  });
  expect((await call(host.uid, 'orders.list')).items).toEqual([]);
  expect(await stockOf(context, product)).toBe(stock);
});

test('one that is never placed reminds its host, lapses, holds no stock and is deleted', async () => {
  const sweep = () => triggers.sweepSharedOrders.run(context);
  await want(anil, 2);
  clock.advance(DAY);
  await refuses(act(anil, 'join'), 'together/closed');
  await sweep();
  await sweep();
  expect(pushesTo(host)).toHaveLength(1);

  const seen = await act(host, 'extend', { hours: 3 });
  await act(anil, 'join');
  clock.advance(2 * DAY);
  await refuses(place(seen), 'together/closed');
  expect(await stockOf(context, product)).toBe(25);

  clock.advance(30 * DAY);
  await sweep();
  await refuses(act(host, 'get'), 'item/gone');
  expect((await shareOf(anil).get()).exists).toBe(false);
});

test('cancelling tells those who joined', async () => {
  await want(anil, 2);
  await act(host, 'cancel');
  await refuses(place(await act(host, 'cancel')), 'together/closed');
  expect(pushesTo(anil)).toEqual(['The order that Hema started is not coming.']);
});

test('erasing a member takes their lines from an open one, and a host’s open one with them', async () => {
  for (const member of [host, anil]) await want(member, 2);
  await eraseMember(context, anil.uid);
  expect((await act(host, 'get')).shares).toMatchObject([{ uid: host.uid }]);
  await eraseMember(context, host.uid);
  await refuses(act(host, 'get'), 'item/gone');
  expect((await shareOf(host).parent.get()).empty).toBe(true);
});

test('erasing a member leaves a placed one whole but nameless', async () => {
  for (const member of [host, anil]) await want(member, 2);
  await place(await act(host, 'get'));
  await eraseMember(context, host.uid);
  await eraseMember(context, host.uid);

  expect(await act(anil, 'get')).toMatchObject({
    hostId: null,
    shares: [{ uid: null, totalPaise: 224_50 }, { uid: anil.uid }],
  });
  const stored = JSON.stringify((await db.doc(`sharedOrders/${sharedId}`).get()).data());
  expect(stored).not.toMatch(new RegExp(`${host.uid}|${ADDRESS.name}|${ADDRESS.mobile}`));
});
