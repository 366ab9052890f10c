import { documentId } from '@haatbaat/domain/fields.js';
import { complaintSchema, placeOrderSchema } from '@haatbaat/domain/orders/schemas.js';
import { pageCursor } from '@haatbaat/domain/pageCursor.js';
import { knownDistrict } from '@haatbaat/domain/places/fields.js';
import { replyLanguage } from '@haatbaat/domain/text/fields.js';
import { HOUR } from '@haatbaat/domain/time.js';
import { object, string } from 'yup';
import { raiseComplaint } from '../services/orders/complaints.js';
import {
  cancelOwnOrder,
  listOwnOrders,
  presentOrder,
  readCart,
  readOwnOrder,
  repriceOrder,
} from '../services/orders/member.js';
import { payInCashInstead, startPayment } from '../services/orders/payments.js';
import { placeOrder } from '../services/orders/place.js';
import { readShopFor } from '../services/orders/shop.js';
import { route } from './route.js';

const inLanguage = object({ language: replyLanguage() });
const oneOrder = inLanguage.shape({ orderId: documentId() });

/** Answers with the order as it then stands, which saves the phone a round trip. */
const changing = (input, change) => ({
  access: 'member',
  input,
  limit: { max: 60, per: HOUR },
  run: async (context, { uid }, request) =>
    presentOrder(context, await change(context, uid, request), request.language),
});

export default {
  shop: {
    access: 'anyone',
    input: object({ districtId: knownDistrict() }),
    run: (context, _, { districtId }) => readShopFor(context, districtId),
  },
  cart: route('signedIn', inLanguage, readCart),
  list: route('signedIn', inLanguage.shape({ after: pageCursor() }), listOwnOrders),
  get: route('signedIn', oneOrder, readOwnOrder),
  reprice: route('signedIn', oneOrder, repriceOrder),
  place: changing(placeOrderSchema, placeOrder),
  cancel: changing(oneOrder, cancelOwnOrder),
  payInCash: changing(oneOrder, payInCashInstead),
  complain: changing(oneOrder.concat(complaintSchema).shape({ complaintId: documentId() }), raiseComplaint),
  pay: {
    access: 'member',
    input: oneOrder.shape({
      returnUrl: string()
        .required()
        .max(300)
        .matches(/^(https?|haatbaat|exp):\/\/\S+$/),
    }),
    run: (context, { uid }, input) => startPayment(context, uid, input),
  },
};
