import { PAGE_SIZE } from '@haatbaat/domain/console/lists.js';
import { formatOrderNumber } from '@haatbaat/domain/orders/status.js';
import { addDays, indianDay } from '@haatbaat/domain/time.js';
import { beforeAll, expect, test } from 'vitest';
import { HOMES } from '../../dev/seed/members.js';
import { testBackend } from '../support/backend.js';
import { orderInCash } from '../support/console.js';
import { addMember, unusedPhone } from '../support/members.js';
import { addProduct } from '../support/products.js';

const { context, call } = testBackend({ settings: { smsDailyTotal: 5 } });
const operate = (route, input) => call('operator', `console.${route}`, input);
const idsOf = ({ items }) => items.map(({ id }) => id);
const today = () => indianDay(context.now());

beforeAll(() => addMember(context, { uid: 'operator', role: 'operator' }));

test('each step of setting up ticks its own line, and each figure matches its list', async () => {
  const quote = (home, daysAgo) => ({
    districtId: home.districtId,
    date: addDays(today(), -daysAgo),
    market: 'Main',
    commodity: 'Onion',
    modalPaise: 2000_00,
  });
  const seller = {
    name: 'Testfield Agro',
    address: 'Market Yard, Nashik',
    licence: 'L-1',
    gstin: '27AAAAA0000A1Z5',
  };
  const steps = {
    shop: ['saveShop', { seller, delivery: { days: 3 } }],
    forums: ['createCropForums'],
    expert: ['setRole', { uid: (await addMember(context)).uid, role: 'expert', expertTags: ['onion'] }],
    products: [
      'publishProducts',
      {
        rows: [
          {
            sku: 'LIME',
            name: { en: 'Lime' },
            category: 'other',
            packSize: '1 kg',
            mrpPaise: 900,
            pricePaise: 800,
            stock: 3,
          },
        ],
      },
    ],
    prices: ['publishPrices', { rows: [quote(HOMES.en, 3), quote(HOMES.hi, 4)], source: 'mandi.csv' }],
    weather: [
      'publishWeather',
      { rows: [{ districtId: HOMES.ta.districtId, date: today(), minC: 20, maxC: 31 }] },
    ],
  };
  for (const [step, action] of Object.entries(steps)) {
    expect((await operate('today')).setUp[step], step).toBe(false);
    await operate(...action);
  }
  await call(null, 'signIn.sendCode', { phone: unusedPhone() });

  const { setUp, work, sms } = await operate('today');
  expect(Object.values(setUp)).not.toContain(false);
  expect(work).toMatchObject({ toPack: 0, lowStock: 1, stalePrices: 1 });
  expect(sms).toEqual({ sent: 1, total: 5 });
  expect(idsOf(await operate('products', { view: 'low' }))).toEqual(['LIME']);
  expect(idsOf(await operate('districts', { stale: true }))).toEqual([HOMES.hi.districtId]);
  expect((await operate('audit')).items.map(({ action }) => action).reverse()).toEqual(
    Object.values(steps).map(([route]) => route),
  );
});

test('a bulk move has a result for each order, and the log lists those that moved', async () => {
  const [member, product] = await Promise.all([addMember(context), addProduct(context)]);
  const [kept, dropped] = [
    await orderInCash(context, member, product),
    await orderInCash(context, member, product),
  ];
  await operate('moveOrders', { orderIds: [dropped.id], status: 'cancelled', reason: 'Wrong address' });

  const results = await operate('moveOrders', { orderIds: [kept.id, dropped.id], status: 'packed' });
  expect(results).toMatchObject([{ order: { status: 'packed' } }, { error: { code: 'order/wrong-state' } }]);
  const logOf = async (search) => (await operate('audit', { search })).items;
  expect(await logOf(kept.number)).toMatchObject([{ action: 'packed', outcome: 'done' }]);
  expect(await logOf(formatOrderNumber(dropped.number))).toMatchObject([
    { action: 'cancelled', note: 'Wrong address' },
  ]);
});

test('an edit keeps a sale made meanwhile, and cannot lift the price above the MRP', async () => {
  const { id: productId } = await addProduct(context, { stock: 50 });
  const opened = await operate('product', { productId });
  await orderInCash(context, await addMember(context), opened, 2);

  await expect(operate('saveProduct', { ...opened, pricePaise: opened.mrpPaise + 1 })).rejects.toThrow(
    'product/above-mrp',
  );
  await operate('saveProduct', { ...opened, brand: 'Newfield' });
  await operate('adjustStock', { id: 'count', productId, delta: -3, reason: 'Torn bags' });
  expect(await operate('product', { productId })).toMatchObject({
    brand: 'Newfield',
    stock: 45,
    adjustments: [{ delta: -3 }],
  });
});

test('products are found in any of their languages, retired ones too, a page at a time', async () => {
  const rows = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => ({
    ...{ sku: `NEEM-${index}`, name: { en: 'Neem Oil', ta: 'வேப்ப எண்ணெய்' }, category: 'pesticide' },
    ...{ packSize: '1 l', mrpPaise: 500_00, pricePaise: 450_00, stock: 99 },
  }));
  await operate('publishProducts', { rows });
  await operate('retireProduct', { productId: 'NEEM-7' });
  expect(idsOf(await operate('products', { view: 'retired' }))).toEqual(['NEEM-7']);

  const first = await operate('products', { view: 'onSale', search: 'வேப்ப' });
  const second = await operate('products', { view: 'onSale', search: 'வேப்ப', after: first.next });
  expect([...idsOf(first), ...idsOf(second)]).toEqual(rows.map(({ sku }) => sku).sort());
  expect(second.next).toBeNull();
});

test('a reported post is hidden and restored, and its author shows as suspended', async () => {
  const [author, reader] = await Promise.all([addMember(context), addMember(context)]);
  await call(reader.uid, 'friends.request', { uid: author.uid });
  await call(author.uid, 'friends.accept', { uid: reader.uid });
  const post = context.db.doc('posts/offer');
  await post.set({
    authorId: author.uid,
    groupId: null,
    readers: [author.uid, reader.uid],
    text: 'Cheap loans',
    photos: [],
  });
  const target = { kind: 'post', targetId: post.id };
  await call(reader.uid, 'friends.report', { ...target, reason: 'spam' });

  await operate('hideContent', target);
  await operate('suspend', { uid: author.uid });
  expect(await operate('reports', { status: 'hidden' })).toMatchObject({
    items: [{ content: { text: 'Cheap loans', hidden: true } }],
    suspendedIds: [author.uid],
  });
  await operate('restoreContent', target);
  expect((await post.get()).get('hidden')).toBe(false);
});
