import { announceSteps } from '../services/orders/announce.js';
import { sendDueRefunds } from '../services/orders/refunds.js';
import { sweepOrders } from '../services/orders/sweep.js';

export default {
  orderChanged: {
    written: 'orders/{orderId}',
    async run(context, { params: { orderId }, before, after }) {
      if (!after) return;
      await announceSteps(context, orderId, before, after);
      if (after.refunds.length > (before?.refunds.length ?? 0)) await sendDueRefunds(context, orderId);
    },
  },
  sweepOrders: { schedule: 'every 1 minutes', run: sweepOrders },
};
