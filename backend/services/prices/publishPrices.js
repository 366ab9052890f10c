import { cropOfCommodity } from '@haatbaat/domain/crops/commodities.js';
import { groupBy } from '@haatbaat/domain/groupBy.js';
import { districtDay } from '@haatbaat/domain/imports/steps.js';
import { findDistrict } from '@haatbaat/domain/places/index.js';
import { isOld, marketPrices } from '@haatbaat/domain/prices/board.js';
import { mergeDay, mergeLatest, splitDormant } from '@haatbaat/domain/prices/merge.js';
import { packQuotes, unpackQuotes } from '@haatbaat/domain/prices/packing.js';
import { marketName, seriesId } from '@haatbaat/domain/prices/series.js';
import { remember } from '@haatbaat/domain/remember.js';
import { sumOf } from '@haatbaat/domain/sumOf.js';
import { indianDay } from '@haatbaat/domain/time.js';
import { FieldValue } from 'firebase-admin/firestore';
import { retryOnConflict, setIfUnchanged } from '../store/conflicts.js';
import { readAll } from '../store/pages.js';
import { digestPath, historyPath } from './paths.js';

function withShortMarket(quote) {
  const market = marketName(quote.market);
  return market === quote.market ? quote : { ...quote, market };
}

/** Each district-day of `quotes`, as its own quotes and its document. */
export async function readDays(db, quotes) {
  const days = [...groupBy(quotes, districtDay).values()];
  const snapshots = await readAll(
    db,
    days.map(([{ districtId, date }]) => `${historyPath(districtId)}/${date}`),
  );
  return snapshots.map((snapshot, index) => ({ snapshot, ofDay: days[index] }));
}

/** For each district-day of a step: its document, and what laying the step over it comes to. */
async function compareWithHistory(db, quotes) {
  return (await readDays(db, quotes.map(withShortMarket))).map(({ snapshot, ofDay }) => ({
    snapshot,
    ...mergeDay(unpackQuotes(snapshot.get('quotes')), ofDay),
  }));
}

function countsOf(days, total) {
  const [added, changed] = ['added', 'changed'].map((list) => sumOf(days, (day) => day[list].length));
  return { added, changed, unchanged: total - added - changed };
}

export const latestIn = (digest) => [
  ...unpackQuotes(digest.get('quotes')),
  ...unpackQuotes(digest.get('dormantQuotes')),
];

/** A district's digest, from the latest quote of each of its series. */
export function digestOf(districtId, latest) {
  const { current: quotes, dormant } = splitDormant(latest);
  const latestDate = quotes[0].date;
  const crops = [...groupBy(quotes, ({ commodity }) => cropOfCommodity(commodity))]
    .filter(([crop]) => crop)
    .map(([crop, [{ date }]]) => [crop, date]);
  const fields = {
    stateId: findDistrict(districtId).stateId,
    latestDate,
    crops: crops.map(([crop]) => crop),
    // A crop that is not listed here was last quoted on `latestDate`.
    cropDates: Object.fromEntries(crops.filter(([, date]) => date !== latestDate)),
    quotes: packQuotes(quotes),
    dormantQuotes: packQuotes(dormant),
  };
  return { quotes, fields };
}

/** The markets' prices that `news` has just set. An old file sets none, so it fires no alert. */
function freshMoves(quotes, news, today) {
  const datedId = (quote) => seriesId(quote) + quote.date;
  const isFresh = remember((date) => !isOld({ date }, today));
  const fresh = new Set(news.filter(({ date }) => isFresh(date)).map(datedId));
  return marketPrices(quotes).filter((quote) => fresh.has(datedId(quote)));
}

/** What publishing one step of checked quotes would do, as `{ added, changed, unchanged }`. */
export const previewPrices = async ({ db }, quotes) =>
  countsOf(await compareWithHistory(db, quotes), quotes.length);

/** Publishes one step of checked quotes in one commit. What is there already costs no write. */
export function publishPrices({ db, now }, quotes) {
  const digestPaths = [...new Set(quotes.map(({ districtId }) => digestPath(districtId)))];
  return retryOnConflict(async () => {
    const [days, digests] = await Promise.all([
      compareWithHistory(db, quotes),
      readAll(db, digestPaths, { fieldMask: ['quotes', 'dormantQuotes'] }),
    ]);
    const touched = days.filter(({ added, changed }) => added.length + changed.length > 0);
    const news = groupBy(
      touched.flatMap(({ added, changed }) => [...added, ...changed]),
      (quote) => quote.districtId,
    );

    const batch = db.batch();
    const moves = {};
    for (const day of touched) {
      setIfUnchanged(batch, day.snapshot, { date: day.snapshot.id, quotes: packQuotes(day.quotes) });
    }
    for (const digest of digests.filter(({ id }) => news.has(id))) {
      const next = digestOf(digest.id, mergeLatest(latestIn(digest), news.get(digest.id)));
      setIfUnchanged(batch, digest, next.fields);
      const moved = freshMoves(next.quotes, news.get(digest.id), indianDay(now()));
      if (moved.length > 0) moves[digest.id] = packQuotes(moved);
    }
    // A trigger fires the alerts, so that none is lost when an import is cut short.
    if (Object.keys(moves).length > 0) {
      batch.create(db.collection('priceMoves').doc(), { moves, publishedAt: FieldValue.serverTimestamp() });
    }
    if (touched.length > 0) await batch.commit();
    return countsOf(days, quotes.length);
  });
}
