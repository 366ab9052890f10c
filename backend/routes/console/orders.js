import { documentId } from '@haatbaat/domain/fields.js';
import {
  complaintQuerySchema,
  complaintReplySchema,
  lineRefundSchema,
  moveOrdersSchema,
  orderQuerySchema,
  trackingNoteSchema,
} from '@haatbaat/domain/orders/schemas.js';
import { shopSchema } from '@haatbaat/domain/orders/shop.js';
import { formatOrderNumber } from '@haatbaat/domain/orders/status.js';
import { object } from 'yup';
import { closeComplaint, listComplaints, replyToComplaint } from '../../services/orders/complaints.js';
import { listOrders, readWholeOrder } from '../../services/orders/find.js';
import { markCashCollected, moveOrders, refundLine, setTrackingNote } from '../../services/orders/fulfil.js';
import { retryRefunds } from '../../services/orders/refunds.js';
import { readShop, saveShop } from '../../services/orders/shop.js';
import { action, lookup } from './kinds.js';

const oneOrder = object({ orderId: documentId() });

const onOrder = (input, run, noteOf = () => '') =>
  action(input, run, (values, order) => ({
    subject: order ? formatOrderNumber(order.number) : values.orderId,
    note: noteOf(values),
  }));

const onComplaint = (input, run) =>
  action(input, run, ({ complaintId }, complaint) => ({ subject: complaint?.ticket ?? complaintId }));

function describeMove({ orderIds, status, reason, trackingNote }, results) {
  const moved = results?.filter(({ order }) => order).map(({ order }) => formatOrderNumber(order.number));
  const refused = moved?.length === 0;
  return {
    action: status,
    subject: (refused || !moved ? orderIds : moved).join(', '),
    note: reason || trackingNote,
    refused,
  };
}

export default {
  orders: lookup(orderQuerySchema, listOrders),
  order: lookup(oneOrder, readWholeOrder),
  moveOrders: action(moveOrdersSchema, moveOrders, describeMove),
  setTrackingNote: onOrder(trackingNoteSchema, setTrackingNote, ({ trackingNote }) => trackingNote),
  collectCash: onOrder(oneOrder, markCashCollected),
  refundLine: onOrder(lineRefundSchema, refundLine, ({ productId, qty }) => `${qty} × ${productId}`),
  retryRefunds: onOrder(oneOrder, retryRefunds),

  complaints: lookup(complaintQuerySchema, listComplaints),
  replyToComplaint: onComplaint(complaintReplySchema, replyToComplaint),
  closeComplaint: onComplaint(object({ complaintId: documentId() }), closeComplaint),

  shop: lookup(object(), readShop),
  saveShop: action(shopSchema, saveShop, (parts) => ({ subject: Object.keys(parts).join(', ') })),
};
