import { checkedLines } from '@haatbaat/domain/orders/lines.js';
import { priceShares } from '@haatbaat/domain/together/shares.js';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';

export const OWN_SHARE = 'togetherShare';
export const TICK = 'togetherTick';

const keyOf = (sharedId) => `together/${sharedId}`;

export const sharedList = { key: 'together', route: 'together.list' };

export const sharedOrder = (sharedId, language) => ({
  key: keyOf(sharedId),
  route: 'together.get',
  input: { sharedId, language },
});

/** Calls one of the host's routes, and saves the shared order that it answers with. */
export async function actOnShared(session, action, input) {
  const shared = await session.call(`together.${action}`, input);
  await session.cache.write(keyOf(shared.id), shared);
  return shared;
}

const linesOf = ({ shares }, uid) => shares.find((share) => share.uid === uid)?.lines ?? [];

/** The shared order with these as the member's lines. Once it is placed, nothing changes it. */
function withOwnLines(shared, uid, lines) {
  if (shared.order) return shared;
  const shares = new Map(shared.shares.map((share) => [share.uid, share])).set(uid, { uid, lines });
  return { ...shared, shares: priceShares([...shares.values()]) };
}

const withTick = (shared, { index, tick, done }) => ({
  ...shared,
  shares: shared.shares.map((share, place) => (place === index ? { ...share, [tick]: done } : share)),
});

/** The shared order as it will be once these queued items have gone. */
export const withUnsent = (shared, uid, items) =>
  items
    .filter(({ state }) => state === 'pending')
    .reduce(
      (soFar, { kind, payload }) =>
        kind === TICK ? withTick(soFar, payload) : withOwnLines(soFar, uid, payload.lines),
      shared,
    );

/** Queued, because goods are often handed out where there is no signal. */
export const tickShare = (session, payload) =>
  session.queue.add({
    id: `${keyOf(payload.sharedId)}/${payload.index}/${payload.tick}`,
    kind: TICK,
    lane: keyOf(payload.sharedId),
    payload,
  });

/** Adds each line's `qty`, which may be negative, to the member's own share. */
export async function addToShare(session, sharedId, additions) {
  const key = keyOf(sharedId);
  await session.queue.add({
    id: key,
    kind: OWN_SHARE,
    payload(waiting) {
      const lines = waiting?.lines ?? linesOf(session.cache.peek(key).value, session.uid);
      const qtyOf = (id) => lines.find(({ productId }) => productId === id)?.qty ?? 0;
      const changes = additions.map((line) => ({ ...line, qty: qtyOf(line.productId) + line.qty }));
      return { sharedId, lines: checkedLines(lines, changes) };
    },
  });
}

async function sendShare(session, { sharedId, lines }) {
  const { cache, uid } = session;
  const join = () => session.call('together.join', { sharedId });
  if (!(await cache.read(keyOf(sharedId)))?.value.joined) await join();

  const quantities = Object.fromEntries(lines.map(({ productId, qty }) => [productId, qty]));
  try {
    await session.firestore((db) =>
      setDoc(doc(db, 'sharedOrders', sharedId, 'shares', uid), { quantities, updatedAt: serverTimestamp() }),
    );
  } catch (error) {
    // The rules give no reason. The route does: closed, removed or suspended.
    if (error.code === 'access/denied') await join();
    throw error;
  }
  await cache.update(keyOf(sharedId), (shared) => ({ ...withOwnLines(shared, uid, lines), joined: true }));
}

async function sendTick(session, payload) {
  await session.call('together.tick', payload);
  await session.cache.update(keyOf(payload.sharedId), (shared) => withTick(shared, payload));
}

export const togetherSenders = {
  [TICK]: sendTick,
  [OWN_SHARE]: sendShare,
  togetherInvite: (session, sending) => session.call('together.sentTo', sending),
};
