import { isCash, isSale, refundedPaise } from './status.js';

export const NO_SALES = { orders: 0, salesPaise: 0, onlinePaise: 0, cashPaise: 0, refundedPaise: 0 };

/** What an order, as it stands, adds to the totals of the day on which it was placed. */
export const salesOf = (order) => ({
  orders: isSale(order) ? 1 : 0,
  salesPaise: isSale(order) ? order.totalPaise - refundedPaise(order) : 0,
  onlinePaise: isCash(order) ? 0 : order.paidPaise,
  cashPaise: isCash(order) ? order.paidPaise : 0,
  refundedPaise: refundedPaise(order),
});
