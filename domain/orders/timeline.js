/** Notes that `step` happened. A step is a status, or `expired`, `cash` or `refunded`. */
export const withStep = (order, step, at, details) => ({
  ...order,
  timeline: [...order.timeline, { step, at, ...details }],
});

export const withStatus = (order, status, at) => withStep({ ...order, status }, status, at);
