// Takes quotes back, and leaves their districts as if they had never been published.
import { groupBy } from '@haatbaat/domain/groupBy.js';
import { mergeLatest, sameFigures } from '@haatbaat/domain/prices/merge.js';
import { packQuotes, unpackQuotes } from '@haatbaat/domain/prices/packing.js';
import { seriesId } from '@haatbaat/domain/prices/series.js';
import { sumOf } from '@haatbaat/domain/sumOf.js';
import { FieldValue } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { retryOnConflict, setIfUnchanged } from '../store/conflicts.js';
import { pagesOf } from '../store/pages.js';
import { digestUpdate, latestIn, PRICE_FIELDS } from './digest.js';
import { digestPath, historyPath } from './paths.js';
import { readDays } from './publishPrices.js';

const DAYS_AT_A_TIME = 10;
const NO_PRICES = Object.fromEntries(PRICE_FIELDS.map((field) => [field, FieldValue.delete()]));

/** Each district-day that holds some of `quotes`, parted into what is `gone` and what is `left`. */
async function findInHistory(db, quotes) {
  return (await readDays(db, quotes)).flatMap(({ districtId, snapshot, ofDay }) => {
    const named = new Map(ofDay.map((quote) => [seriesId(quote), quote]));
    const parts = groupBy(unpackQuotes(snapshot.get('quotes')), (quote) =>
      sameFigures(quote, named.get(seriesId(quote)) ?? {}),
    );
    const [gone, left = []] = [parts.get(true), parts.get(false)];
    return gone ? { districtId, snapshot, gone, left } : [];
  });
}

/** The latest quotes of the series in `ids`, each with the one before it. It reads back only as far as that takes. */
async function findLatestAgain(db, days, ids) {
  const leftOn = new Map(days.map(({ snapshot, left }) => [snapshot.id, left]));
  const history = db.collection(historyPath(days[0].districtId)).orderBy('date', 'desc');
  let latest = [];
  for await (const page of pagesOf(history, DAYS_AT_A_TIME)) {
    const quotes = page.flatMap((day) => leftOn.get(day.id) ?? unpackQuotes(day.get('quotes')));
    latest = mergeLatest(
      latest,
      quotes.filter((quote) => ids.has(seriesId(quote))),
    );
    if (latest.filter(({ previous }) => previous).length === ids.size) break;
  }
  return latest;
}

async function withdrawInDistrict(db, batch, days) {
  const digest = await db.doc(digestPath(days[0].districtId)).get();
  const ids = new Set(days.flatMap(({ gone }) => gone.map(seriesId)));
  const others = latestIn(digest).filter((quote) => !ids.has(seriesId(quote)));
  const latest = mergeLatest([...others, ...(await findLatestAgain(db, days, ids))], []);

  setIfUnchanged(batch, digest, latest.length > 0 ? digestUpdate(digest, latest) : NO_PRICES);
  for (const { snapshot, left } of days) {
    if (left.length > 0) setIfUnchanged(batch, snapshot, { quotes: packQuotes(left) });
    else batch.delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });
  }
}

/** Withdraws one step of quotes in one commit. One that has since been given other figures stays. */
export function withdrawPrices({ db }, quotes) {
  return retryOnConflict(async () => {
    const days = await findInHistory(db, quotes);
    const batch = db.batch();
    const districts = groupBy(days, (day) => day.districtId).values();
    await pMap(districts, (ofOne) => withdrawInDistrict(db, batch, ofOne), { concurrency: 10 });
    await batch.commit();
    return { withdrawn: sumOf(days, ({ gone }) => gone.length) };
  });
}

/** For the audit log. */
export const describeWithdrawal = ({ withdrawn }) => ({ note: `−${withdrawn}`, refused: withdrawn === 0 });
