// A member's own cart and orders.
import { moveTo } from '@haatbaat/domain/orders/lifecycle.js';
import { expireIfDue } from '@haatbaat/domain/orders/payment.js';
import { newestPage } from '../store/newestFirst.js';
import { readAll } from '../store/pages.js';
import { complaintsAbout } from './complaints.js';
import { lineIn, priceLines, wantedLines } from './lines.js';
import { changeOrder, orderOf, readOrder } from './store.js';

export async function readCart(context, uid, { language }) {
  const [cart, buyer] = await readAll(context.db, [`carts/${uid}`, `buyers/${uid}`]);
  const { quantities, addedPaise } = cart.data() ?? {};
  const lines = await priceLines(context, wantedLines(quantities), language);
  return {
    lines: lines.map((line) => ({ ...line, addedPaise: addedPaise[line.productId] })),
    address: buyer.get('address') ?? null,
  };
}

// A refund that the gateway refused is tried again, so to the member it is still on its way.
const refundView = ({ id, amountPaise, state }) => ({
  id,
  amountPaise,
  state: state === 'done' ? state : 'pending',
});

/** An order as its member gets it: in one language, with its complaints, without the bookkeeping. */
export async function presentOrder(context, order, language) {
  const { userId, stockTaken, attempt, complaintCount, lines, refunds, ...shown } = expireIfDue(
    order,
    context.now(),
  );
  const complaints = await complaintsAbout(context, order);
  return {
    ...shown,
    lines: lines.map(lineIn(language)),
    refunds: refunds.map(refundView),
    complaints: complaints.map(({ userId, orderId, orderNumber, ...complaint }) => complaint),
  };
}

export const readOwnOrder = async (context, uid, { orderId, language }) =>
  presentOrder(context, await readOrder(context, { orderId, owner: uid }), language);

function cardOf(order, language) {
  const { id, number, status, payMethod, holdUntil, totalPaise, createdAt, arrivesOn, lines, refunds } =
    order;
  const { name, category, image } = lineIn(language)(lines[0]);
  return {
    id,
    number,
    status,
    payMethod,
    holdUntil,
    totalPaise,
    createdAt,
    arrivesOn,
    firstLine: { name, category, image },
    otherLines: lines.length - 1,
    refunds: refunds.map(refundView),
  };
}

export const listOwnOrders = ({ db, now }, uid, { language, after, size = 10 }) =>
  newestPage(db.collection('orders').where('userId', '==', uid), { after, size }, (snapshot) =>
    cardOf(expireIfDue(orderOf(snapshot), now()), language),
  );

export const cancelOwnOrder = (context, uid, { orderId }) =>
  changeOrder(context, { orderId, owner: uid }, (order, now) => moveTo(order, { status: 'cancelled' }, now));

/** A past order's lines at today's prices. */
export async function repriceOrder(context, uid, { orderId, language }) {
  const { lines } = await readOrder(context, { orderId, owner: uid });
  return priceLines(context, lines, language);
}
