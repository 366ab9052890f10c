// An import step leaves a record of which prices it moved. A trigger fires the alerts from that,
// so none is lost when an import is cut short, and the import does not wait for them.
import { lastOldDayOn, marketPrices } from '@haatbaat/domain/prices/board.js';
import { packQuotes, unpackQuotes } from '@haatbaat/domain/prices/packing.js';
import { seriesId } from '@haatbaat/domain/prices/series.js';
import { indianDay } from '@haatbaat/domain/time.js';
import { FieldValue } from 'firebase-admin/firestore';
import { readDistrict } from './read.js';

const datedId = (quote) => seriesId(quote) + quote.date;

/**
 * Takes each district's `news` and the `lastDay` that it had prices for. Every quote after that day is
 * news, so `moves` lists only the others. An old file moves nothing.
 */
export function recordMoves({ db, now }, batch, districts) {
  const lastOldDay = lastOldDayOn(indianDay(now()));
  const [moves, allAfter] = [{}, {}];
  for (const { districtId, news, lastDay } of districts) {
    const fresh = news.filter(({ date }) => date > lastOldDay);
    if (fresh.length === 0) continue;
    moves[districtId] = packQuotes(fresh.filter(({ date }) => date <= lastDay));
    allAfter[districtId] = lastDay > lastOldDay ? lastDay : lastOldDay;
  }
  if (Object.keys(moves).length === 0) return;
  batch.create(db.collection('priceMoves').doc(), {
    moves,
    allAfter,
    publishedAt: FieldValue.serverTimestamp(),
  });
}

/** The markets' prices that a step set in a district, and that still stand. */
export async function readMovedPrices(context, { moves, allAfter = {} }, districtId) {
  const listed = new Set(unpackQuotes(moves[districtId]).map(datedId));
  const { quotes } = await readDistrict(context, districtId);
  return marketPrices(unpackQuotes(quotes)).filter(
    (quote) => quote.date > allAfter[districtId] || listed.has(datedId(quote)),
  );
}
