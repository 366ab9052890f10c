import { AppError } from '@haatbaat/domain/errors.js';
import { MAX_COMPLAINT_REPLIES, MAX_COMPLAINTS_PER_ORDER } from '@haatbaat/domain/orders/limits.js';
import { formatOrderNumber } from '@haatbaat/domain/orders/status.js';
import { notifyMember } from '../notices/notify.js';
import { retryOnConflict, setIfUnchanged } from '../store/conflicts.js';
import { newestPage } from '../store/newestFirst.js';
import { recordOf } from '../store/plain.js';
import { changeOrder } from './store.js';

/** Gives the order. A ticket is the order's number and a count, so that one number finds both. */
export function raiseComplaint(context, uid, { orderId, complaintId, topic, text }) {
  const complaint = context.db.doc(`complaints/${complaintId}`);
  return changeOrder(context, { orderId, owner: uid }, async (order, now, batch) => {
    const stored = await complaint.get();
    if (stored.exists) {
      if (stored.get('orderId') !== orderId) throw new AppError('access/denied');
      return order;
    }
    const complaintCount = order.complaintCount + 1;
    if (complaintCount > MAX_COMPLAINTS_PER_ORDER) throw new AppError('complaint/too-many');
    batch.create(complaint, {
      ticket: `${formatOrderNumber(order.number)}-${complaintCount}`,
      orderId,
      orderNumber: order.number,
      userId: uid,
      topic,
      text,
      status: 'open',
      replies: [],
      createdAt: new Date(now),
    });
    return { ...order, complaintCount };
  });
}

export async function complaintsAbout({ db }, { id, complaintCount }) {
  if (complaintCount === 0) return [];
  const { docs } = await db.collection('complaints').where('orderId', '==', id).get();
  return docs.map(recordOf).sort((a, b) => b.createdAt - a.createdAt);
}

export function listComplaints({ db }, { status, after, size = 50 }) {
  const all = db.collection('complaints');
  return newestPage(status ? all.where('status', '==', status) : all, { after, size }, recordOf);
}

const changeComplaint = ({ db }, complaintId, fieldsFor) =>
  retryOnConflict(async () => {
    const stored = await db.doc(`complaints/${complaintId}`).get();
    if (!stored.exists) throw new AppError('item/gone');
    const fields = fieldsFor(stored.data());
    await setIfUnchanged(db.batch(), stored, fields).commit();
    return { ...recordOf(stored), ...fields };
  });

export async function replyToComplaint(context, { complaintId, text }) {
  const complaint = await changeComplaint(context, complaintId, ({ status, replies }) => {
    if (replies.at(-1)?.text === text) return { status };
    if (status === 'closed' || replies.length >= MAX_COMPLAINT_REPLIES)
      throw new AppError('complaint/closed');
    return { status: 'answered', replies: [...replies, { text, at: context.now() }] };
  });
  await notifyMember(context, complaint.userId, {
    id: `complaint-${complaintId}-${complaint.replies.length}`,
    kind: 'orders',
    text: 'orders.complaint.answered',
    values: { ticket: complaint.ticket },
    link: `/orders/${complaint.orderId}`,
  });
  return complaint;
}

export const closeComplaint = (context, { complaintId }) =>
  changeComplaint(context, complaintId, () => ({ status: 'closed' }));
