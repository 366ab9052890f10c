/** `sent`, `delivered` or `read`, for the member's own stored message, by the other side's cursor. */
export function receiptOf({ sentAt, provisional }, { deliveredAt = 0, readAt = 0 } = {}) {
  if (provisional || sentAt > deliveredAt) return 'sent';
  return sentAt > readAt ? 'delivered' : 'read';
}
