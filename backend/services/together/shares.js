import { createHash } from 'node:crypto';
import { pooledLines, priceShares, shareKey } from '@haatbaat/domain/together/shares.js';
import { priceLines, wantedLines } from '../orders/lines.js';

/** Fills in each share's `{ productId, qty }` from the order's lines. One for no product is dropped. */
export const withProducts = (shares, orderLines) =>
  shares.map((share) => ({
    ...share,
    lines: share.lines.flatMap(({ productId, qty }) =>
      orderLines.filter((line) => line.productId === productId).map((line) => ({ ...line, qty })),
    ),
  }));

/** What people's own documents ask for, at today's prices. */
export async function currentShares(context, documents, language) {
  const wishes = documents.map((share) => ({ uid: share.id, lines: wantedLines(share.get('quantities')) }));
  return priceShares(withProducts(wishes, await priceLines(context, pooledLines(wishes), language)));
}

/** Changes whenever anybody's lines or their prices do. The host places the version that they saw. */
export const versionOf = (shares) =>
  createHash('sha256').update(shares.map(shareKey).join(';')).digest('hex').slice(0, 16);
