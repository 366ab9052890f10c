// What the host does, apart from placing the order. Each gives the shared order as it then stands.
import { AppError } from '@haatbaat/domain/errors.js';
import { deliveryTo } from '@haatbaat/domain/orders/shop.js';
import { DAY, HOUR } from '@haatbaat/domain/time.js';
import { readShop } from '../orders/shop.js';
import { createdFirst } from '../store/conflicts.js';
import { tell } from './notices.js';
import { changeAsHost, checkNotOver, sharedPath, sharePath } from './store.js';

const KEPT_UNPLACED = 30 * DAY;

function closingIn({ now }, hours) {
  const closesAt = now() + hours * HOUR;
  return { closesAt, remindAt: closesAt, purgeAt: closesAt + KEPT_UNPLACED };
}

export async function startShared(context, uid, { sharedId, address, hours }) {
  if (!deliveryTo(await readShop(context), address.districtId).served) throw new AppError('order/not-served');
  await createdFirst(
    context.db.doc(sharedPath(sharedId)).create({
      hostId: uid,
      address,
      status: 'open',
      ...closingIn(context, hours),
      sentTo: [],
      peopleIds: [uid],
      removedIds: [],
      orderId: null,
      shares: [],
      createdAt: new Date(context.now()),
    }),
  );
  // A repeated request finds its own document; another member's id is refused.
  return changeAsHost(context, uid, sharedId, () => null);
}

export const extendShared = (context, uid, { sharedId, hours }) =>
  changeAsHost(context, uid, sharedId, (shared) => {
    checkNotOver(context, shared);
    return closingIn(context, hours);
  });

export async function cancelShared(context, uid, { sharedId }) {
  const cancelled = await changeAsHost(context, uid, sharedId, (shared) => {
    if (shared.status === 'cancelled') return null;
    checkNotOver(context, shared);
    return { status: 'cancelled', remindAt: null };
  });
  const others = cancelled.peopleIds.filter((id) => id !== uid);
  await Promise.all(others.map((id) => tell(context, id, sharedId, 'off', { from: uid })));
  return cancelled;
}

export const removePerson = (context, uid, { sharedId, personId }) =>
  changeAsHost(context, uid, sharedId, (shared, batch) => {
    checkNotOver(context, shared);
    if (personId === uid) throw new AppError('input/invalid');
    if (!shared.peopleIds.includes(personId)) return null;
    batch.delete(context.db.doc(sharePath(sharedId, personId)));
    return {
      peopleIds: shared.peopleIds.filter((id) => id !== personId),
      removedIds: [...shared.removedIds, personId],
    };
  });

/** `tick` is `paid` or `collected`. A frozen share is named by its place, since its member may be gone. */
export const tickShare = (context, uid, { sharedId, index, tick, done }) =>
  changeAsHost(context, uid, sharedId, ({ shares }) => {
    if (!shares[index]) throw new AppError('item/gone');
    return { shares: shares.with(index, { ...shares[index], [tick]: done }) };
  });
