import { tellNeighbours } from '../services/together/notices.js';
import { sweepShared } from '../services/together/sweep.js';

export default {
  sharedOrderChanged: {
    written: 'orders/{orderId}',
    async run(context, { params: { orderId }, before, after }) {
      if (after?.sharedId) await tellNeighbours(context, orderId, before, after);
    },
  },
  sweepSharedOrders: { schedule: 'every 10 minutes', run: sweepShared },
};
