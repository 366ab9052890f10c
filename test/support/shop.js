import { startPayment, takeCallback } from '@haatbaat/backend/services/orders/payments.js';
import { readOrder } from '@haatbaat/backend/services/orders/store.js';
import { triggers } from '@haatbaat/backend/triggers/index.js';
import { expect } from 'vitest';
import { payments } from '../../dev/gateway/payments.js';
import { signedCallback } from '../../dev/gateway/signature.js';
import { testBackend } from './backend.js';

const OUTAGE = new Error('The gateway is down');

export const refuses = (work, code, values = {}) => expect(work).rejects.toMatchObject({ code, values });

/**
 * `testBackend` with the stand-in gateway's signatures. Unlike a real gateway, this one pays every
 * refund that it is asked for, so a refund sent twice shows twice in `gateway.refunds`.
 */
export function testShop() {
  const gateway = { refunds: [], mode: 'pays' };
  async function refund(request) {
    if (gateway.mode === 'down') throw OUTAGE;
    if (gateway.mode === 'pays') gateway.refunds.push(request);
    return { done: gateway.mode === 'pays' };
  }
  const backend = testBackend({
    payments: { ...payments, refund },
    log: { warn() {}, error: (_, error) => error === OUTAGE || console.error(error) },
  });
  const { context } = backend;

  return {
    ...backend,
    gateway,
    current: (order) => readOrder(context, { orderId: order.id }),
    sweep: () => triggers.sweepOrders.run(context),
    refundsOf: ({ number }) => gateway.refunds.filter(({ refundId }) => refundId.startsWith(number)),

    /** Opens the gateway's page, and gives a function that sends its callback. */
    async openGateway(order) {
      const { url } = await startPayment(context, order.userId, {
        orderId: order.id,
        returnUrl: 'haatbaat://orders',
      });
      const { reference, amountPaise } = JSON.parse(new URL(url).searchParams.get('attempt'));
      return async (outcome, changes) => {
        const answer = { outcome, reference, amountPaise, paymentRef: `pay-${reference}`, ...changes };
        expect(await takeCallback(context, signedCallback(answer))).toBe(true);
        return answer;
      };
    },

    /** Delivers the event of an order's change since `before` to a trigger, twice. */
    async fire(trigger, { id }, before) {
      const event = {
        params: { orderId: id },
        before,
        after: (await context.db.doc(`orders/${id}`).get()).data(),
      };
      await Promise.all([event, event].map((same) => triggers[trigger].run(context, same)));
    },
  };
}
