import { groupBy } from '@haatbaat/domain/groupBy.js';
import { districtDays } from '@haatbaat/domain/imports/steps.js';
import { mergeDay, mergeLatest } from '@haatbaat/domain/prices/merge.js';
import { packQuotes, unpackQuotes } from '@haatbaat/domain/prices/packing.js';
import { marketName } from '@haatbaat/domain/prices/series.js';
import { sumOf } from '@haatbaat/domain/sumOf.js';
import { presumedAbsent, retryOnConflict, setIfUnchanged } from '../store/conflicts.js';
import { readAll } from '../store/pages.js';
import { digestUpdate, latestIn, PRICE_FIELDS } from './digest.js';
import { recordMoves } from './moves.js';
import { digestPath, historyPath } from './paths.js';

const dayPath = ([{ districtId, date }]) => `${historyPath(districtId)}/${date}`;

function withShortMarket(quote) {
  const market = marketName(quote.market);
  return market === quote.market ? quote : { ...quote, market };
}

/** Each district-day of `quotes`, as its own quotes and its document. One that `isNew` costs no read. */
export async function readDays(db, quotes, isNew = () => false) {
  const days = districtDays(quotes).flat();
  const stored = await readAll(db, days.filter(([quote]) => !isNew(quote)).map(dayPath));
  return days.map((ofDay) => ({
    districtId: ofDay[0].districtId,
    snapshot: isNew(ofDay[0]) ? presumedAbsent(db.doc(dayPath(ofDay))) : stored.shift(),
    ofDay,
  }));
}

/** For each district-day of a step: its document, and what laying the step over it comes to. */
async function compareWithHistory(db, quotes, isNew) {
  return (await readDays(db, quotes.map(withShortMarket), isNew)).map(({ ofDay, ...day }) => ({
    ...day,
    ...mergeDay(unpackQuotes(day.snapshot.get('quotes')), ofDay),
  }));
}

function countsOf(days, total) {
  const [added, changed] = ['added', 'changed'].map((list) => sumOf(days, (day) => day[list].length));
  return { added, changed, unchanged: total - added - changed };
}

async function readDigests(db, quotes) {
  const paths = [...new Set(quotes.map((quote) => quote.districtId))].map(digestPath);
  const digests = await readAll(db, paths, { fieldMask: PRICE_FIELDS });
  return new Map(digests.map((digest) => [digest.id, digest]));
}

/** What publishing one step of checked quotes would do, as `{ added, changed, unchanged }`. */
export const previewPrices = async ({ db }, quotes) =>
  countsOf(await compareWithHistory(db, quotes), quotes.length);

/** Publishes one step of checked quotes in one commit. What is there already costs no write. */
export function publishPrices(context, quotes) {
  const { db } = context;
  return retryOnConflict(async (attempt) => {
    const digests = await readDigests(db, quotes);
    const lastDayOf = (districtId) => digests.get(districtId).get('latestDate') ?? '';
    // A day after the digest's last has no history yet. After a conflict nothing is presumed.
    const isNew = ({ districtId, date }) => attempt === 1 && date > lastDayOf(districtId);
    const days = await compareWithHistory(db, quotes, isNew);
    const touched = days.filter(({ added, changed }) => added.length + changed.length > 0);

    const batch = db.batch();
    const moved = [];
    for (const [districtId, ofDistrict] of groupBy(touched, (day) => day.districtId)) {
      const news = [];
      for (const { snapshot, quotes: ofDay, added, changed } of ofDistrict) {
        setIfUnchanged(batch, snapshot, { date: snapshot.ref.id, quotes: packQuotes(ofDay) });
        news.push(...added, ...changed);
      }
      const digest = digests.get(districtId);
      setIfUnchanged(batch, digest, digestUpdate(digest, mergeLatest(latestIn(digest), news)));
      moved.push({ districtId, news, lastDay: lastDayOf(districtId) });
    }
    recordMoves(context, batch, moved);
    if (touched.length > 0) await batch.commit();
    return countsOf(days, quotes.length);
  });
}
