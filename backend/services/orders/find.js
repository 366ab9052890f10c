// The operator's reads. None costs more as the orders pile up.
import { normalisePhone, phoneFault } from '@haatbaat/domain/phone.js';
import { compactDigits } from '@haatbaat/domain/text/digits.js';
import { DAY, startOfIndianDay } from '@haatbaat/domain/time.js';
import { Filter } from 'firebase-admin/firestore';
import { cappedCount } from '../console/lists.js';
import { findUidByPhone } from '../signIn/signIn.js';
import { newestPage } from '../store/newestFirst.js';
import { complaintsAbout } from './complaints.js';
import { orderOf, readOrder } from './store.js';

/** A mobile number is the buyer's own or the one on the parcel. A ticket starts with its order's number. */
async function matching(context, search) {
  const mobile = normalisePhone(search);
  if (phoneFault(mobile))
    return Filter.where('number', '==', compactDigits(search.replace('#', '')).slice(0, 8));
  const uid = await findUidByPhone(context, mobile);
  const onParcel = Filter.where('address.mobile', '==', mobile);
  return uid ? Filter.or(onParcel, Filter.where('userId', '==', uid)) : onParcel;
}

const filtersFor = ({ list, payMethod, from, to }) =>
  [
    list && Filter.where('lists', 'array-contains', list),
    payMethod && Filter.where('payMethod', '==', payMethod),
    from && Filter.where('createdAt', '>=', new Date(startOfIndianDay(from))),
    to && Filter.where('createdAt', '<', new Date(startOfIndianDay(to) + DAY)),
  ].filter(Boolean);

/** A page of whole orders for an `orderQuerySchema` value. A search looks past the other filters. */
export async function listOrders(context, { search, after, size = 50, ...wanted }) {
  const filters = search ? [await matching(context, search)] : filtersFor(wanted);
  const query = filters.reduce((narrowed, filter) => narrowed.where(filter), context.db.collection('orders'));
  return newestPage(query, { after, size }, orderOf);
}

export async function readWholeOrder(context, { orderId }) {
  const order = await readOrder(context, { orderId });
  return { ...order, complaints: await complaintsAbout(context, order) };
}

/** How much waits for the operator, each figure counted up to a thousand. */
export async function countWork({ db }) {
  const inList = (list) => db.collection('orders').where('lists', 'array-contains', list);
  const queries = {
    toPack: inList('toPack'),
    cashDue: inList('cashDue'),
    refundFailed: inList('refundFailed'),
    openComplaints: db.collection('complaints').where('status', '==', 'open'),
  };
  const counted = async ([name, query]) => [name, await cappedCount(query)];
  return Object.fromEntries(await Promise.all(Object.entries(queries).map(counted)));
}
