import { findDistrict } from '@haatbaat/domain/places/index.js';
import { commodityId as idOfCommodity } from '@haatbaat/domain/crops/commodities.js';
import { CHART_DAYS } from '@haatbaat/domain/prices/limits.js';
import { latestDateFirst } from '@haatbaat/domain/prices/merge.js';
import { statesNear } from '@haatbaat/domain/prices/nearby.js';
import { unpackQuotes } from '@haatbaat/domain/prices/packing.js';
import { seriesId } from '@haatbaat/domain/prices/series.js';
import { addDays, daysBetween } from '@haatbaat/domain/time.js';
import { digestPath, historyPath } from './paths.js';

const PLACES_OFFERED = 8;
const NEIGHBOURING_STATES = 5;

/** A district's packed `quotes` and `forecast`, for one read. */
export async function readDistrict({ db }, districtId) {
  const [digest] = await db.getAll(db.doc(digestPath(districtId)), { fieldMask: ['quotes', 'forecast'] });
  return { quotes: digest.get('quotes') ?? '', forecast: digest.get('forecast') ?? '' };
}

/** By series id, a commodity's modal price in paise on each of the 30 days up to `until`, or null for a gap. */
export async function readHistory({ db }, { districtId, commodityId, until }) {
  const from = addDays(until, 1 - CHART_DAYS);
  const days = await db
    .collection(historyPath(districtId))
    .where('date', '>=', from)
    .where('date', '<=', until)
    .get();
  const history = {};
  for (const quote of days.docs.flatMap((day) => unpackQuotes(day.get('quotes')))) {
    if (idOfCommodity(quote.commodity) !== commodityId) continue;
    const series = (history[seriesId(quote)] ??= Array(CHART_DAYS).fill(null));
    series[daysBetween(from, quote.date)] = quote.modalPaise;
  }
  return history;
}

/** Other districts with a price for a crop, as `{ districtId, date }`: in the state, or else near it, or else anywhere. */
export async function findPlacesWithCrop({ db }, { districtId, crop }) {
  const { stateId } = findDistrict(districtId);
  const anywhere = db
    .collection('districtDigests')
    .where('crops', 'array-contains', crop)
    .orderBy('latestDate', 'desc')
    .select('cropDates', 'latestDate')
    .limit(PLACES_OFFERED);
  const nearby = statesNear(stateId).slice(0, NEIGHBOURING_STATES);
  for (const query of [
    anywhere.where('stateId', '==', stateId),
    anywhere.where('stateId', 'in', nearby),
    anywhere,
  ]) {
    const others = (await query.get()).docs.filter(({ id }) => id !== districtId);
    const places = others.map((digest) => ({
      districtId: digest.id,
      date: digest.get('cropDates')[crop] ?? digest.get('latestDate'),
    }));
    if (places.length > 0) return places.sort(latestDateFirst);
  }
  return [];
}
