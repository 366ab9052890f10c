import { array, boolean, object, string } from 'yup';
import { choice, digits, documentId, fault, phone, text, wholeNumber } from '../fields.js';
import { pageCursor } from '../pageCursor.js';
import { placeFields } from '../places/fields.js';
import { personName, villageName } from '../profile/schema.js';
import { replyLanguage } from '../text/fields.js';
import { MAX_BULK_ORDERS, MAX_CART_LINES, MAX_COMPLAINT_LENGTH, MAX_NOTE_LENGTH, MAX_QTY } from './limits.js';
import { ORDER_LISTS, PAY_METHODS } from './status.js';

export const COMPLAINT_TOPICS = ['late', 'damaged', 'wrong', 'quality', 'money', 'other'];
export const COMPLAINT_STATUSES = ['open', 'answered', 'closed'];

export const addressSchema = object({
  name: personName(),
  mobile: phone(),
  village: villageName(),
  landmark: text({ max: 100 }),
  ...placeFields,
  pin: digits(6).test('zone', fault('address/pin'), (pin) => !pin?.startsWith('0')),
});

const quantity = () => wholeNumber({ min: 1, max: MAX_QTY });
const isDistinct = (values) => new Set(values).size === values.length;

/** `totalPaise` is the total that the member agreed to. The server prices the lines itself. */
export const placeOrderSchema = object({
  orderId: documentId(),
  lines: array(object({ productId: documentId(), qty: quantity() }))
    .required()
    .min(1)
    .max(MAX_CART_LINES, fault('cart/full', { max: MAX_CART_LINES }))
    .test('distinct', (lines) => isDistinct(lines.map((line) => line?.productId))),
  address: addressSchema,
  payMethod: choice(PAY_METHODS),
  totalPaise: wholeNumber({ min: 1, max: Number.MAX_SAFE_INTEGER }),
  language: replyLanguage(),
});

export const complaintSchema = object({
  topic: choice(COMPLAINT_TOPICS),
  text: text({ max: MAX_COMPLAINT_LENGTH, multiline: true }).test(
    'explained',
    fault('field/required'),
    (value, { parent }) => parent.topic !== 'other' || Boolean(value),
  ),
});

// The operator's inputs.

const note = () => text({ max: MAX_NOTE_LENGTH });
const day = () => string().matches(/^20\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/);
const pageSize = () => wholeNumber({ min: 1, max: MAX_BULK_ORDERS }).default(50);

export const orderQuerySchema = object({
  list: string().oneOf(ORDER_LISTS),
  payMethod: string().oneOf(PAY_METHODS),
  from: day(),
  to: day(),
  search: text({ max: 30 }),
  after: pageCursor(),
  size: pageSize(),
});

export const moveOrdersSchema = object({
  orderIds: array(documentId())
    .required()
    .min(1)
    .max(MAX_BULK_ORDERS, fault('field/too-many', { max: MAX_BULK_ORDERS })),
  status: choice(['packed', 'shipped', 'delivered', 'cancelled', 'returned']),
  trackingNote: note(),
  reason: note().test(
    'given',
    fault('field/required'),
    (value, { parent }) => parent.status !== 'cancelled' || Boolean(value),
  ),
  restock: boolean().default(false),
  cashCollected: boolean().default(false),
});

export const trackingNoteSchema = object({ orderId: documentId(), trackingNote: note() });

export const lineRefundSchema = object({
  orderId: documentId(),
  requestId: documentId(),
  productId: documentId(),
  qty: quantity(),
});

export const complaintQuerySchema = object({
  status: string().oneOf(COMPLAINT_STATUSES),
  after: pageCursor(),
  size: pageSize(),
});

export const complaintReplySchema = object({
  complaintId: documentId(),
  text: text({ min: 2, max: MAX_COMPLAINT_LENGTH, multiline: true }),
});
