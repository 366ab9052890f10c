import { moveOrder } from '@haatbaat/backend/services/orders/fulfil.js';
import { startPayment, takeCallback } from '@haatbaat/backend/services/orders/payments.js';
import { retryRefunds } from '@haatbaat/backend/services/orders/refunds.js';
import { readShopFor } from '@haatbaat/backend/services/orders/shop.js';
import { countWork } from '@haatbaat/backend/services/orders/find.js';
import { cancelOwnOrder } from '@haatbaat/backend/services/orders/member.js';
import { MAX_UNPAID_ORDERS } from '@haatbaat/domain/orders/limits.js';
import { HOUR, MINUTE } from '@haatbaat/domain/time.js';
import { beforeEach, describe, expect, test } from 'vitest';
import { signedCallback } from '../../dev/gateway/signature.js';
import { addMember } from '../support/members.js';
import { addOrder, ADDRESS, stockOf } from '../support/orders.js';
import { addProduct } from '../support/products.js';
import { refuses, testShop } from '../support/shop.js';

const { context, call, clock, sent, gateway, current, openGateway, refundsOf, sweep, fire } = testShop();
let uid;
let product;
let order;
let answer;

const orderOnline = (from = context) => addOrder(from, uid, [[product, 2]], { payMethod: 'online' });
const act = (action) => call(uid, `orders.${action}`, { orderId: order.id });

beforeEach(async () => {
  gateway.mode = 'pays';
  [{ uid }, product] = await Promise.all([addMember(context), addProduct(context)]);
  order = await orderOnline();
  answer = await openGateway(order);
});

/** Where everything stands once the sweep has done what it can. */
async function outcome() {
  await Promise.all([sweep(), sweep()]);
  const refunded = refundsOf(order).map(({ amountPaise }) => amountPaise);
  return { status: (await current(order)).status, stock: await stockOf(context, product), refunded };
}

const PAID = { status: 'paid', stock: 48, refunded: [] };

describe('callbacks', () => {
  test('only a signed one counts', async () => {
    const { body, headers } = signedCallback({
      outcome: 'failed',
      reference: `${order.number}-P1`,
      paymentRef: 'p',
      amountPaise: 1200_00,
    });
    const altered = Buffer.from(String(body).replace('failed', 'paid'));
    expect(await takeCallback(context, { body: altered, headers })).toBe(false);
    expect(await takeCallback(context, { body: altered, headers: {} })).toBe(false);
    await answer('authorised');
    await answer('paid', { reference: 'another-shop/1' });
    expect(await outcome()).toEqual({ status: 'placed', stock: 48, refunded: [] });
  });

  test.each(['paid', 'paid paid', 'failed paid', 'paid failed', 'failed failed paid failed paid'])(
    '"%s" ends as one paid order',
    async (outcomes) => {
      for (const one of outcomes.split(' ')) await answer(one);
      expect(await outcome()).toEqual(PAID);
    },
  );

  test('copies that arrive at once end as one paid order', async () => {
    await Promise.all(['paid', 'failed', 'paid', 'paid'].map((one) => answer(one)));
    expect(await outcome()).toEqual(PAID);
  });

  test('a paisa too little pays nothing and goes back', async () => {
    await answer('paid', { amountPaise: 1199_99 });
    expect(await outcome()).toEqual({ status: 'placed', stock: 48, refunded: [1199_99] });
  });

  test('a second payment goes back to where it came from', async () => {
    const second = await openGateway(order);
    await second('paid');
    const { paymentRef } = await answer('paid');
    expect(await outcome()).toEqual({ ...PAID, refunded: [1200_00] });
    expect(refundsOf(order)).toMatchObject([{ paymentRef }]);
    await refuses(openGateway(order), 'payment/already-paid');
  });

  test('the late failure of an earlier attempt does not fail the new one', async () => {
    await openGateway(order);
    await answer('failed');
    expect((await current(order)).status).toBe('placed');
  });
});

describe('the 30 minutes', () => {
  test('an order with no answer fails and releases its stock', async () => {
    clock.advance(28 * MINUTE);
    expect(await outcome()).toMatchObject({ status: 'placed', stock: 48 });
    clock.advance(2 * MINUTE);
    expect(await outcome()).toMatchObject({ status: 'payment_failed', stock: 50 });
    await refuses(openGateway(order), 'payment/closed');
    await refuses(act('payInCash'), 'payment/closed');
  });

  test('run from the first failure, and a later one does not stretch them', async () => {
    clock.advance(20 * MINUTE);
    await answer('failed');
    clock.advance(28 * MINUTE);
    const retry = await openGateway(order);
    await retry('failed');
    expect(await outcome()).toMatchObject({ status: 'payment_failed', stock: 48 });
    clock.advance(2 * MINUTE);
    expect(await outcome()).toMatchObject({ status: 'payment_failed', stock: 50 });
  });

  test.each(['before', 'after'])(
    'a payment at minute 31, %s the sweep, is refunded in full, once',
    async (when) => {
      clock.advance(31 * MINUTE);
      if (when === 'after') await sweep();
      await answer('paid');
      await sweep();
      await answer('paid');
      expect(await outcome()).toEqual({ status: 'payment_failed', stock: 50, refunded: [1200_00] });
    },
  );

  test('a switch to cash keeps the stock for good, and money that still comes goes back', async () => {
    await answer('failed');
    await act('payInCash');
    await answer('paid');
    clock.advance(HOUR);
    expect(await outcome()).toEqual({ status: 'placed', stock: 48, refunded: [1200_00] });
    expect(await current(order)).toMatchObject({ payMethod: 'cod', paidPaise: 0 });
  });

  test('one member cannot hold stock with any number of unpaid orders', async () => {
    for (let count = 1; count < MAX_UNPAID_ORDERS; count += 1) await orderOnline();
    await refuses(orderOnline(), 'order/unpaid-cap');
  });
});

describe('refunds', () => {
  const CANCELLED = { status: 'cancelled', stock: 50, refunded: [1200_00] };

  test('a cancelled order shows its refund as pending, then done, and the member hears each step', async () => {
    await answer('paid');
    expect((await act('cancel')).refunds).toMatchObject([{ amountPaise: 1200_00, state: 'pending' }]);
    const cancelled = await current(order);
    await fire('orderChanged', order);
    await fire('orderChanged', order, cancelled);

    expect((await act('get')).refunds).toMatchObject([{ amountPaise: 1200_00, state: 'done' }]);
    expect(await outcome()).toEqual(CANCELLED);
    const titles = sent.pushes.filter(({ userId }) => userId === uid).map(({ payload }) => payload.title);
    expect(titles.sort()).toEqual(['Cancelled', 'Paid', 'Refunded']);
  });

  test('a payment after the order was cancelled is refunded in full, once', async () => {
    await act('cancel');
    await Promise.all([answer('paid'), answer('paid')]);
    expect(await outcome()).toEqual(CANCELLED);
  });

  test.each(['member', 'operator'])(
    'when the member cancels as the operator packs (%s first), one wins',
    async (first) => {
      await answer('paid');
      const moves = [
        () => cancelOwnOrder(context, uid, { orderId: order.id }),
        () => moveOrder(context, { orderId: order.id, status: 'packed' }),
      ];
      const results = await Promise.allSettled(
        (first === 'member' ? moves : moves.reverse()).map((move) => move()),
      );
      const winners = results.flatMap(({ value }) => value?.status ?? []);
      expect(winners).toHaveLength(1);
      expect(await outcome()).toEqual(winners[0] === 'packed' ? { ...PAID, status: 'packed' } : CANCELLED);
    },
  );

  test('one that the gateway refuses or delays is asked for until it is paid', async () => {
    await answer('paid');
    await act('cancel');
    gateway.mode = 'down';
    await sweep();
    expect((await countWork(context)).refundFailed).toBe(1);
    expect((await act('get')).refunds).toMatchObject([{ state: 'pending' }]);

    gateway.mode = 'delays';
    expect((await retryRefunds(context, { orderId: order.id })).refunds).toMatchObject([
      { state: 'pending', tries: 2 },
    ]);
    expect((await countWork(context)).refundFailed).toBe(0);

    gateway.mode = 'pays';
    expect((await outcome()).refunded).toEqual([]);
    clock.advance(10 * MINUTE);
    expect(await outcome()).toEqual(CANCELLED);
  });
});

test('with no adapter there is only cash on delivery', async () => {
  const bare = { ...context, payments: undefined };
  expect((await readShopFor(bare, ADDRESS.districtId)).payOnline).toBe(false);
  await refuses(orderOnline(bare), 'payment/off');
});

test("the gateway's page leads back only to the app", async () => {
  const live = { ...context, settings: { appUrl: 'https://app.example' } };
  async function leadsTo(returnUrl) {
    const { url } = await startPayment(live, uid, { orderId: order.id, returnUrl });
    return JSON.parse(new URL(url).searchParams.get('attempt')).returnUrl;
  }
  for (const own of ['https://app.example/cart', 'haatbaat://orders', 'http://127.0.0.1:8081/orders'])
    expect(await leadsTo(own)).toBe(own);
  for (const other of [
    'https://other.example/',
    'https://app.example.other.example/',
    'http://localhost:1@other.example/',
  ])
    expect(await leadsTo(other)).toBe(`https://app.example/orders/${order.id}`);
});
