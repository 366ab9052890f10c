import { AppError } from '@haatbaat/domain/errors.js';
import { parse } from '@haatbaat/domain/fields.js';
import { isShort } from '@haatbaat/domain/orders/lines.js';
import { placeOrderSchema } from '@haatbaat/domain/orders/schemas.js';
import { totalsOf } from '@haatbaat/domain/orders/totals.js';
import { pooledLines } from '@haatbaat/domain/together/shares.js';
import { addOrder } from '../orders/place.js';
import { currentShares, versionOf } from './shares.js';
import { changeAsHost, checkNotOver, readShareDocuments } from './store.js';

const frozen = ({ lines, ...share }) => ({
  ...share,
  lines: lines.map(({ productId, qty }) => ({ productId, qty })),
  paid: false,
  collected: false,
});

function checkEnough(lines) {
  const shortages = lines
    .filter(isShort)
    .map(({ productId, qty, left, uids }) => ({ productId, qty, left, uids }));
  if (shortages.length > 0) throw new AppError('together/short', { shortages });
}

/** Places everybody's lines as the host's own order, and freezes the shares in the same batch. */
export const placeShared = (context, uid, { sharedId, version, payMethod, language }) =>
  changeAsHost(context, uid, sharedId, async (shared, batch) => {
    if (shared.status === 'placed') return null;
    checkNotOver(context, shared);

    const documents = await readShareDocuments(context, shared);
    const shares = await currentShares(context, documents, language);
    if (shares.length === 0) throw new AppError('together/empty');
    const lines = pooledLines(shares);
    checkEnough(lines);
    if (versionOf(shares) !== version) throw new AppError('together/changed');

    const orderId = context.db.collection('orders').doc().id;
    const request = {
      orderId,
      lines,
      address: shared.address,
      payMethod,
      totalPaise: totalsOf(lines).totalPaise,
    };
    await addOrder(context, batch, uid, { ...parse(placeOrderSchema, request), sharedId });

    // A share that is written after it was read above fails the whole batch.
    for (const { ref, exists, updateTime } of documents)
      batch.delete(ref, exists ? { lastUpdateTime: updateTime } : { exists });
    return {
      status: 'placed',
      orderId,
      shares: shares.map(frozen),
      address: null,
      remindAt: null,
      purgeAt: null,
    };
  });
