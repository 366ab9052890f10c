// Random orders, callbacks, moves and sweeps, some of them at once, against the real services.
import { sumOf } from '@haatbaat/domain/sumOf.js';
import { randomUUID } from 'node:crypto';
import { moveOrder, refundLine } from '@haatbaat/backend/services/orders/fulfil.js';
import { payInCashInstead } from '@haatbaat/backend/services/orders/payments.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { HOUR, MINUTE } from '@haatbaat/domain/time.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addOrder, stockOf } from '../support/orders.js';
import { addProduct } from '../support/products.js';
import { testShop } from '../support/shop.js';

const { context, clock, gateway, current, openGateway, refundsOf, sweep } = testShop();

const STOCK = 9;
const choose = (items, pick) => items[pick % items.length];

async function moveThrough(orderId, statuses, details) {
  for (const status of statuses) await moveOrder(context, { orderId, status, ...details });
}

const onAnOrder = (work) => (world, step) => work(choose(world.orders, step.pick), step, world);

const STEPS = {
  async place(world, { pick, qty }) {
    const items = world.products.slice(pick % 2).map((product) => [product, qty]);
    const order = await addOrder(context, randomUUID(), items, {
      payMethod: pick % 5 === 4 ? 'cod' : 'online',
    });
    world.orders.push(order);
    world.attempts.push({ order, answer: await openGateway(order) });
  },
  retry: onAnOrder(async (order, { flag }, { attempts }) => {
    attempts.push({ order, answer: await openGateway(order), changes: flag ? { amountPaise: 100 } : {} });
  }),
  async pay({ attempts, taken }, { pick }) {
    const { order, answer, changes } = choose(attempts, pick);
    const { paymentRef, amountPaise } = await answer('paid', changes);
    taken.set(paymentRef, { orderId: order.id, amountPaise });
  },
  fail: ({ attempts }, { pick }) => choose(attempts, pick).answer('failed'),
  cash: onAnOrder(({ id, userId }) => payInCashInstead(context, userId, { orderId: id })),
  cancel: onAnOrder(({ id }) => moveThrough(id, ['cancelled'])),
  sendBack: onAnOrder(({ id }, _, { restock }) =>
    moveThrough(id, ['packed', 'shipped', 'returned'], { restock }),
  ),
  deliverDamaged: onAnOrder(async ({ id, lines: [line] }, { qty }, { damages }) => {
    if ((await current({ id })).status !== 'delivered')
      await moveThrough(id, ['packed', 'shipped', 'delivered'], { cashCollected: true });
    await refundLine(context, { orderId: id, requestId: randomUUID(), productId: line.productId, qty });
    damages.push({ orderId: id, amountPaise: qty * line.pricePaise });
  }),
  wait: (_, { qty }) => clock.advance(qty * 11 * MINUTE),
  sweep(_, { flag }) {
    gateway.mode = flag ? 'pays' : 'down';
    return sweep();
  },
};

const step = fc.record({
  kind: fc.constantFrom(...Object.keys(STEPS), 'place', 'pay', 'pay'),
  pick: fc.nat(59),
  qty: fc.integer({ min: 1, max: 3 }),
  flag: fc.boolean(),
});
const rounds = fc.array(fc.array(step, { minLength: 1, maxLength: 2 }), { minLength: 10, maxLength: 14 });

async function take(world, one) {
  try {
    await STEPS[one.kind](world, one);
  } catch (error) {
    if (!(error instanceof AppError) || error.code === 'server/busy') throw error;
  }
}

/** Judged by what a member can see, not by the server's own mark. */
function isOffTheShelf({ status, holdUntil }, { restock }) {
  if (status === 'payment_failed') return holdUntil !== null;
  return status === 'returned' ? !restock : status !== 'cancelled';
}

async function checkStock(world) {
  const orders = (await Promise.all(world.orders.map(current))).filter((order) =>
    isOffTheShelf(order, world),
  );
  for (const product of world.products) {
    const lines = orders.flatMap((order) => order.lines).filter(({ productId }) => productId === product.id);
    const stock = await stockOf(context, product);
    expect(stock).toBeGreaterThanOrEqual(0);
    expect(stock + sumOf(lines, ({ qty }) => qty)).toBe(STOCK);
  }
}

const paiseIn = (entries) => sumOf(entries, ({ amountPaise }) => amountPaise);

function checkMoney({ taken, damages }, order) {
  const refunds = refundsOf(order);
  expect(new Set(refunds.map(({ refundId }) => refundId)).size).toBe(refunds.length);
  for (const { paymentRef } of refunds) {
    expect(paiseIn(refunds.filter((one) => one.paymentRef === paymentRef))).toBeLessThanOrEqual(
      taken.get(paymentRef).amountPaise,
    );
  }

  const ofOrder = (entries) => paiseIn([...entries].filter(({ orderId }) => orderId === order.id));
  const sold =
    order.payMethod === 'online' && ['paid', 'packed', 'shipped', 'delivered'].includes(order.status);
  expect(ofOrder(taken.values()) - paiseIn(refunds)).toBe(sold ? order.totalPaise - ofOrder(damages) : 0);
}

test('stock plus units held or sold is constant, and the shop keeps exactly what it sold', async () => {
  const seen = new Set();
  const run = async (plan, restock) => {
    const products = await Promise.all(
      [266_50, 600_00].map((pricePaise) => addProduct(context, { pricePaise, stock: STOCK })),
    );
    const world = { products, restock, orders: [], attempts: [], taken: new Map(), damages: [] };
    await STEPS.place(world, { pick: 0, qty: 3 });
    for (const round of plan) {
      await Promise.all(round.map((one) => take(world, one)));
      await checkStock(world);
    }

    clock.advance(2 * HOUR);
    await STEPS.sweep(world, { flag: true });
    await checkStock(world);
    for (const order of await Promise.all(world.orders.map(current))) {
      checkMoney(world, order);
      for (const { step: name, reason } of [...order.timeline, ...order.refunds])
        seen.add(name ?? `refund: ${reason}`);
    }
  };
  await fc.assert(fc.asyncProperty(rounds, fc.boolean(), run), {
    seed: 20250923,
    numRuns: 12,
    unbiased: true,
    endOnFailure: true,
  });

  const refunds = ['cancelled', 'returned', 'damaged', 'stray'].map((reason) => `refund: ${reason}`);
  expect([...seen], 'the runs reach every way of ending').toEqual(
    expect.arrayContaining(['expired', 'cash', ...refunds]),
  );
});
