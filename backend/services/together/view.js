import { expireIfDue } from '@haatbaat/domain/orders/payment.js';
import { lineIn } from '../orders/lines.js';
import { readOrder } from '../orders/store.js';
import { readMemberCards } from '../profile/members.js';
import { newestPage } from '../store/newestFirst.js';
import { checkMayOpen } from './guests.js';
import { currentShares, versionOf, withProducts } from './shares.js';
import { readShareDocuments, sharedOf, sharedPath } from './store.js';

async function beforePlacing(context, shared, language) {
  const shares = await currentShares(context, await readShareDocuments(context, shared), language);
  return { address: shared.address, shares, version: versionOf(shares), order: null };
}

async function afterPlacing(context, { orderId, shares }, language) {
  const order = expireIfDue(await readOrder(context, { orderId }), context.now());
  const { id, status, payMethod, holdUntil, arrivesOn, totalPaise } = order;
  return {
    address: order.address,
    shares: withProducts(shares, order.lines.map(lineIn(language))),
    order: { id, status, payMethod, holdUntil, arrivesOn, totalPaise },
  };
}

/** Of the host's address, neighbours get only the village and the district. */
export async function presentShared(context, uid, shared, language) {
  const { id, hostId, status, closesAt, peopleIds, orderId, sentTo } = shared;
  const [{ address, ...parts }, members] = await Promise.all([
    (orderId ? afterPlacing : beforePlacing)(context, shared, language),
    readMemberCards(context, peopleIds),
  ]);
  const { village = '', districtId } = address;
  const marks = { joined: peopleIds.includes(uid), sent: sentTo.length > 0 };
  return { id, hostId, status, closesAt, village, districtId, members, ...marks, ...parts };
}

export async function openShared(context, uid, { sharedId }) {
  const shared = sharedOf(await context.db.doc(sharedPath(sharedId)).get());
  await checkMayOpen(context, uid, shared);
  return shared;
}

/** The shared orders that a member started or joined, newest first. */
export async function listShared(context, uid, { after }) {
  const joined = context.db.collection('sharedOrders').where('peopleIds', 'array-contains', uid);
  const page = await newestPage(joined, { after, size: 10 }, (snapshot) => {
    const { id, hostId, status, closesAt, createdAt } = sharedOf(snapshot);
    return { id, hostId, status, closesAt, createdAt };
  });
  const hostIds = page.items.map(({ hostId }) => hostId);
  return { ...page, members: await readMemberCards(context, hostIds) };
}
