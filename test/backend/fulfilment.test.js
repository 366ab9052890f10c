import {
  closeComplaint,
  listComplaints,
  replyToComplaint,
} from '@haatbaat/backend/services/orders/complaints.js';
import { listOrders } from '@haatbaat/backend/services/orders/find.js';
import {
  markCashCollected,
  moveOrder,
  moveOrders,
  refundLine,
  setTrackingNote,
} from '@haatbaat/backend/services/orders/fulfil.js';
import { readDailySales } from '@haatbaat/backend/services/orders/sales.js';
import { NO_SALES } from '@haatbaat/domain/orders/sales.js';
import { formatOrderNumber } from '@haatbaat/domain/orders/status.js';
import { DAY, indianDay } from '@haatbaat/domain/time.js';
import { beforeEach, expect, test } from 'vitest';
import { addMember, unusedPhone } from '../support/members.js';
import { addOrder, ADDRESS, stockOf } from '../support/orders.js';
import { addProduct } from '../support/products.js';
import { refuses, testShop } from '../support/shop.js';

const { context, call, clock, sent, openGateway, refundsOf, sweep } = testShop();
let member;
let product;

beforeEach(async () => {
  [member, product] = await Promise.all([addMember(context), addProduct(context, { pricePaise: 266_50 })]);
});

const cashOrder = (details) => addOrder(context, member.uid, [[product, 3]], details);

async function paidOrder() {
  const order = await cashOrder({ payMethod: 'online' });
  const answer = await openGateway(order);
  await answer('paid');
  return order;
}

async function moveThrough({ id: orderId }, statuses, details) {
  let order;
  for (const status of statuses.split(' ')) order = await moveOrder(context, { orderId, status, ...details });
  return order;
}

const damage = (order, requestId, qty) =>
  refundLine(context, { orderId: order.id, requestId, productId: product.id, qty });

test('a bulk move gives a result for each order, and never packs an unpaid one', async () => {
  const [cash, paid, unpaid] = [
    await cashOrder(),
    await paidOrder(),
    await cashOrder({ payMethod: 'online' }),
  ];
  const move = { orderIds: [cash.id, unpaid.id, 'no-such', paid.id], status: 'packed' };
  const results = [
    { order: { status: 'packed', timeline: [{ step: 'placed' }, { step: 'packed' }] } },
    { error: { code: 'order/wrong-state', values: { status: 'placed' } } },
    { error: { code: 'order/not-found' } },
    { order: { status: 'packed' } },
  ];
  expect(await moveOrders(context, move)).toMatchObject(results);
  expect(await moveOrders(context, move)).toMatchObject(results);

  await refuses(moveThrough(paid, 'cancelled'), 'order/too-late');
  await refuses(moveThrough(paid, 'delivered'), 'order/wrong-state');
  await moveThrough(paid, 'shipped', { trackingNote: 'Van 4' });
  await setTrackingNote(context, { orderId: paid.id, trackingNote: 'Van 5' });
  expect(await call(member.uid, 'orders.get', { orderId: paid.id })).toMatchObject({
    status: 'shipped',
    trackingNote: 'Van 5',
  });
});

test.each([
  [true, 50],
  [false, 47],
])('a returned order is refunded in full, and with restock %s leaves %i in stock', async (restock, stock) => {
  const order = await moveThrough(await paidOrder(), 'packed shipped returned returned', { restock });
  await sweep();
  expect(refundsOf(order)).toMatchObject([{ amountPaise: 848_50 }]);
  expect(await stockOf(context, product)).toBe(stock);
});

test('a damaged line is refunded once for each request, and never beyond what was sold', async () => {
  const order = await moveThrough(await paidOrder(), 'packed shipped delivered');
  await Promise.all([damage(order, 'first', 2), damage(order, 'first', 2)]);
  await refuses(damage(order, 'second', 2), 'refund/too-much', { left: 1 });
  await sweep();
  expect(refundsOf(order)).toMatchObject([{ amountPaise: 533_00, paymentRef: order.paymentRef }]);
});

test('a cash refund is only recorded, and only once the cash was collected', async () => {
  const order = await cashOrder();
  await refuses(markCashCollected(context, { orderId: order.id }), 'order/wrong-state');
  await moveThrough(order, 'packed shipped delivered');
  await refuses(damage(order, 'torn', 1), 'refund/not-paid');
  expect((await listOrders(context, { list: 'cashDue' })).items).toMatchObject([{ id: order.id }]);

  await markCashCollected(context, { orderId: order.id });
  expect((await damage(order, 'torn', 1)).refunds).toMatchObject([{ amountPaise: 266_50, state: 'done' }]);
  await sweep();
  expect(refundsOf(order)).toEqual([]);
  expect((await listOrders(context, { list: 'cashDue' })).items).toEqual([]);
});

test('orders are found by day, list, method, number and mobile, and the day’s totals follow them', async () => {
  clock.advance(10 * DAY - (context.now() % DAY));
  const day = indianDay(context.now());
  const mobile = unusedPhone();
  const delivered = await moveThrough(
    await cashOrder({ address: { ...ADDRESS, mobile } }),
    'packed shipped delivered',
    { cashCollected: true },
  );
  await damage(delivered, 'torn', 1);
  const cancelled = await moveThrough(await paidOrder(), 'cancelled');
  const paid = await paidOrder();

  const found = async (query) => (await listOrders(context, query)).items.map(({ id }) => id);
  expect(await found({ from: day, to: day })).toEqual([paid.id, cancelled.id, delivered.id]);
  expect(await found({ from: day, payMethod: 'cod' })).toEqual([delivered.id]);
  expect(await found({ from: day, list: 'toPack', payMethod: 'online' })).toEqual([paid.id]);
  expect(await found({ search: `#${formatOrderNumber(cancelled.number)}` })).toEqual([cancelled.id]);
  expect(await found({ search: `+91 ${mobile}` })).toEqual([delivered.id]);
  expect(await found({ search: member.phone, size: 2 })).toEqual([paid.id, cancelled.id]);
  expect(await found({ search: 'a/b' })).toEqual([]);

  const sales = await readDailySales(context);
  expect(sales).toHaveLength(30);
  expect(sales.at(-2)).toMatchObject(NO_SALES);
  expect(sales.at(-1)).toEqual({
    day,
    orders: 2,
    salesPaise: 1430_50,
    onlinePaise: 1697_00,
    cashPaise: 848_50,
    refundedPaise: 1115_00,
  });
});

test('a complaint gets one ticket, shows the reply, and takes none once closed', async () => {
  const { id: orderId, number } = await cashOrder();
  const complaint = { orderId, complaintId: 'torn-bag', topic: 'damaged', text: 'One bag was torn.' };
  await refuses(
    call(member.uid, 'orders.complain', { ...complaint, topic: 'other', text: ' ' }),
    'field/required',
  );
  await call(member.uid, 'orders.complain', complaint);
  const ticket = `${formatOrderNumber(number)}-1`;
  expect((await call(member.uid, 'orders.complain', complaint)).complaints).toMatchObject([
    { ticket, status: 'open' },
  ]);
  expect((await listComplaints(context, { status: 'open' })).items).toMatchObject([{ ticket }]);

  const reply = { complaintId: 'torn-bag', text: 'We will refund it.' };
  await replyToComplaint(context, reply);
  await replyToComplaint(context, reply);
  await closeComplaint(context, reply);
  await refuses(replyToComplaint(context, { ...reply, text: 'One more thing' }), 'complaint/closed');
  expect((await call(member.uid, 'orders.get', { orderId })).complaints).toMatchObject([
    { status: 'closed', replies: [{ text: reply.text }] },
  ]);
  expect(sent.pushes).toMatchObject([
    { userId: member.uid, payload: { body: expect.stringContaining(ticket) } },
  ]);
});
