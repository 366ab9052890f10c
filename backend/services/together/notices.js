import { formatRupees } from '@haatbaat/domain/money.js';
import { newSteps } from '../orders/announce.js';
import { notifyMember } from '../notices/notify.js';
import { sharedPath } from './store.js';

/** What a step of the host's order means to a neighbour. Its payment troubles are the host's own. */
const NEWS_OF_STEP = {
  placed: 'placed',
  paid: 'placed',
  cash: 'placed',
  delivered: 'delivered',
  cancelled: 'off',
  returned: 'off',
  expired: 'off',
};

export const tell = (context, uid, sharedId, news, more) =>
  notifyMember(context, uid, {
    id: `together-${sharedId}-${news}`,
    kind: 'orders',
    text: `together.notices.${news}`,
    link: `/together/${sharedId}`,
    ...more,
  });

export async function tellNeighbours(context, orderId, before, after) {
  const allNews = newSteps(orderId, before, after).flatMap(({ step }) => NEWS_OF_STEP[step] ?? []);
  if (allNews.length === 0) return;
  const { hostId, shares = [] } = (await context.db.doc(sharedPath(after.sharedId)).get()).data() ?? {};
  for (const news of allNews) {
    const tellOne = ({ uid, totalPaise }) =>
      tell(context, uid, after.sharedId, news, {
        from: hostId,
        values: { amount: formatRupees(totalPaise) },
      });
    await Promise.all(shares.filter(({ uid }) => uid && uid !== hostId).map(tellOne));
  }
}
