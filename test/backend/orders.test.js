import { eraseMember } from '@haatbaat/backend/services/orders/erase.js';
import { moveOrder } from '@haatbaat/backend/services/orders/fulfil.js';
import { openOrdersOf } from '@haatbaat/backend/services/orders/openOrders.js';
import { placeOrder } from '@haatbaat/backend/services/orders/place.js';
import { saveShop } from '@haatbaat/backend/services/orders/shop.js';
import { addDays, indianDay } from '@haatbaat/domain/time.js';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { HOMES } from '../../dev/seed/members.js';
import { addMember } from '../support/members.js';
import { addOrder, ADDRESS, orderRequest, stockOf } from '../support/orders.js';
import { addProduct } from '../support/products.js';
import { refuses, testShop } from '../support/shop.js';

const { context, call, sent, fire, current } = testShop();
const { db } = context;
let uid;
let product;

beforeEach(async () => {
  [{ uid }, product] = await Promise.all([addMember(context), addProduct(context)]);
});

const place = async (items, details) =>
  call(uid, 'orders.place', await orderRequest(context, items, details));
// Orders wait in line within one Function instance, so a race needs several.
const instances = Array.from({ length: 4 }, () => ({ ...context }));

const ownOrders = async () => (await call(uid, 'orders.list')).items;
const editProduct = ({ id }, fields) => db.doc(`products/${id}`).update(fields);

describe('placing', () => {
  test('the server prices the order, takes the stock, remembers the address and tells the member once', async () => {
    const lines = [{ productId: product.id, qty: 1, pricePaise: 1 }];
    const order = await place([[product]], { lines, address: { ...ADDRESS, pin: '४२२ २०६' } });

    expect(order).toMatchObject({
      status: 'placed',
      subtotalPaise: 600_00,
      deliveryPaise: 49_00,
      totalPaise: 649_00,
    });
    expect(order.number).toMatch(/^[1-9]\d{7}$/);
    expect(await stockOf(context, product)).toBe(49);
    expect((await call(uid, 'orders.cart')).address).toEqual(ADDRESS);

    await fire('orderChanged', order);
    expect(sent.pushes.filter(({ userId }) => userId === uid)).toMatchObject([
      {
        payload: {
          title: 'Order placed',
          body: expect.stringContaining('₹649'),
          link: `/orders/${order.id}`,
        },
      },
    ]);
  });

  test('a double tap and a late retry make one order, even of the last unit', async () => {
    await editProduct(product, { stock: 1 });
    const request = await orderRequest(context, [[product]]);
    const taps = await Promise.all(instances.map((instance) => placeOrder(instance, uid, request)));
    const orders = [...taps, await call(uid, 'orders.place', request)];

    expect(new Set(orders.map(({ number }) => number)).size).toBe(1);
    expect(await ownOrders()).toHaveLength(1);
    expect(await stockOf(context, product)).toBe(0);
  });

  test('200 buyers at once get exactly the 20 in stock, and the rest hear that it is sold out', async () => {
    await editProduct(product, { stock: 20 });
    const request = await orderRequest(context, [[product]]);
    const buy = (_, index) =>
      placeOrder(instances[index % instances.length], `buyer-${index}`, {
        ...request,
        orderId: `rush-${index}`,
      }).then(
        ({ status }) => status,
        ({ code }) => code,
      );
    const outcomes = await Promise.all(Array.from({ length: 200 }, buy));

    expect(outcomes.sort()).toEqual([...Array(20).fill('placed'), ...Array(180).fill('stock/out')]);
    expect(await stockOf(context, product)).toBe(0);
  });

  test('short, retired and unknown lines are all named, and nothing is taken', async () => {
    const [scarce, retired] = await Promise.all([
      addProduct(context, { stock: 1 }),
      addProduct(context, { active: false }),
    ]);
    await refuses(place([[product], [scarce, 2], [retired], [{ id: 'NO-SUCH' }]]), 'stock/short', {
      left: 1,
      shortages: [
        { productId: scarce.id, left: 1 },
        { productId: retired.id, left: 0 },
        { productId: 'NO-SUCH', left: 0 },
      ],
    });
    expect(await ownOrders()).toEqual([]);
    expect(await stockOf(context, product)).toBe(50);
  });

  test('a changed price orders nothing until the new total is confirmed', async () => {
    const request = await orderRequest(context, [[product, 2]]);
    await editProduct(product, { pricePaise: 499_49 });
    await refuses(call(uid, 'orders.place', request), 'order/price-changed', { totalPaise: 1047_98 });
    expect(await stockOf(context, product)).toBe(50);
    expect(await call(uid, 'orders.place', { ...request, totalPaise: 1047_98 })).toMatchObject({
      deliveryPaise: 49_00,
    });
  });

  test('bad input is refused with its field', async () => {
    const one = (qty) => ({ productId: product.id, qty });
    const cases = [
      [{ lines: [one(21)] }, 'lines[0].qty'],
      [{ lines: [one(0)] }, 'lines[0].qty'],
      [{ lines: [one(1.5)] }, 'lines[0].qty'],
      [{ lines: [one(20), one(20)] }, 'lines'],
      [{ lines: [] }, 'lines'],
      [{ lines: undefined }, 'lines'],
      [{ lines: [null] }, 'lines[0]'],
      [{ payMethod: 'credit' }, 'payMethod'],
      [{ address: { ...ADDRESS, pin: '022206' } }, 'address.pin'],
      [{ address: { ...ADDRESS, districtId: HOMES.ta.districtId } }, 'address.districtId'],
    ];
    for (const [details, field] of cases)
      await refuses(place([[product]], details), expect.any(String), { field });
  });
});

describe('the shop’s settings', () => {
  afterEach(() => db.doc('shop/settings').delete());

  test('a new shop serves every district and promises no date', async () => {
    expect((await call(null, 'orders.shop', ADDRESS)).delivery).toEqual({ served: true, days: null });
    expect((await place([[product]])).arrivesOn).toBeNull();
  });

  test('a narrowed shop serves only its districts, each in its own days', async () => {
    const only = (districtId) =>
      saveShop(context, { delivery: { days: 6, onlyListed: true, districts: [{ districtId, days: 2 }] } });
    await only(HOMES.ta.districtId);
    await refuses(place([[product]]), 'order/not-served');
    await only(ADDRESS.districtId);
    const order = await place([[product]]);
    expect(order.arrivesOn).toBe(addDays(indianDay(order.createdAt), 2));
  });

  test('the cap on open cash orders holds against orders at once and a switch to cash', async () => {
    await saveShop(context, { maxOpenCashOrders: 2 });
    const tries = await Promise.allSettled(
      Array.from({ length: 5 }, async () => addOrder(context, uid, [[await addProduct(context)]])),
    );
    expect(tries.flatMap(({ reason }) => reason?.code ?? [])).toEqual(Array(3).fill('order/cash-cap'));

    const { id: orderId } = await place([[product]], { payMethod: 'online' });
    await refuses(call(uid, 'orders.payInCash', { orderId }), 'order/cash-cap', { max: 2 });
    await call(uid, 'orders.cancel', { orderId: tries.find(({ value }) => value).value.id });
    expect(await call(uid, 'orders.payInCash', { orderId })).toMatchObject({ payMethod: 'cod' });
  });
});

describe('a placed order', () => {
  test('keeps what was sold, and is ordered again at today’s price', async () => {
    await editProduct(product, { 'name.hi': 'कम्पोस्ट' });
    const { id: orderId } = await place([[product, 2]]);
    await editProduct(product, { name: { en: 'Renamed' }, packSize: '20 kg', pricePaise: 650_00 });

    expect((await call(uid, 'orders.get', { orderId, language: 'hi' })).lines).toMatchObject([
      { name: 'कम्पोस्ट', packSize: '25 kg', pricePaise: 600_00 },
    ]);
    expect(await call(uid, 'orders.reprice', { orderId, language: 'hi' })).toMatchObject([
      { name: 'Renamed', qty: 2, pricePaise: 650_00 },
    ]);
  });

  test('gives its stock back once, however often it is cancelled', async () => {
    const { id: orderId } = await place([[product, 3]]);
    const cancel = () => call(uid, 'orders.cancel', { orderId });
    await Promise.all([cancel(), cancel()]);
    expect(await cancel()).toMatchObject({ status: 'cancelled', refunds: [] });
    expect(await stockOf(context, product)).toBe(50);
  });

  test('is closed to every other member', async () => {
    const request = await orderRequest(context, [[product]], { payMethod: 'online' });
    await call(uid, 'orders.place', request);
    const other = await addMember(context);
    const input = {
      orderId: request.orderId,
      returnUrl: 'haatbaat://orders',
      complaintId: 'c1',
      topic: 'late',
    };
    for (const action of ['get', 'reprice', 'cancel', 'pay', 'payInCash', 'complain']) {
      await refuses(call(other.uid, `orders.${action}`, input), 'order/not-found');
    }
    await refuses(call(other.uid, 'orders.place', request), 'access/denied');
  });

  test('is paged without a gap, also among orders of the same millisecond', async () => {
    const frozen = { ...context, now: () => Date.parse('2025-06-01') };
    for (let count = 0; count < 11; count += 1) {
      const { id: orderId } = await addOrder(frozen, uid, [[product]]);
      await moveOrder(context, { orderId, status: 'cancelled' });
    }
    const first = await call(uid, 'orders.list');
    const second = await call(uid, 'orders.list', { after: first.next });
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(11);
    expect(second).toMatchObject({ items: [{ status: 'cancelled' }], next: null });
  });

  test('stays as a sales record without the person when the member is erased', async () => {
    const order = await place([[product]]);
    await call(uid, 'orders.complain', { orderId: order.id, complaintId: uid, topic: 'late' });
    await db.doc(`carts/${uid}`).set({ quantities: {} });
    expect(await openOrdersOf(context, uid)).toHaveLength(1);
    await moveOrder(context, { orderId: order.id, status: 'cancelled', reason: 'Asha More rang to cancel' });
    expect(await openOrdersOf(context, uid)).toEqual([]);

    await eraseMember(context, uid);
    await eraseMember(context, uid);
    const record = await current(order);
    expect(record.totalPaise).toBe(649_00);
    expect(JSON.stringify(record)).not.toMatch(new RegExp(`${uid}|Asha|${ADDRESS.mobile}|Ozar|school`));
    const rest = await db.getAll(
      ...['buyers', 'carts', 'complaints'].map((name) => db.doc(`${name}/${uid}`)),
    );
    expect(rest.filter(({ exists }) => exists)).toEqual([]);
  });
});
