import { MINUTE } from '../time.js';

export const MAX_QTY = 20;
export const MAX_CART_LINES = 40;

export const FREE_DELIVERY_FROM_PAISE = 99900;
export const DELIVERY_PAISE = 4900;

/** How long stock waits for an online payment. */
export const HOLD_TIME = 30 * MINUTE;
export const MAX_PAYMENT_ATTEMPTS = 10;
/** Unpaid online orders hold stock, so one member cannot empty the shop with them. */
export const MAX_UNPAID_ORDERS = 5;

export const MAX_COMPLAINTS_PER_ORDER = 5;
export const MAX_COMPLAINT_REPLIES = 20;
export const MAX_COMPLAINT_LENGTH = 1000;
export const MAX_NOTE_LENGTH = 200;
export const MAX_BULK_ORDERS = 200;
