// A district's digest holds the latest quote of each of its series.
import { isDeepStrictEqual } from 'node:util';
import { cropOfCommodity } from '@haatbaat/domain/crops/commodities.js';
import { findDistrict } from '@haatbaat/domain/places/index.js';
import { lastDatesBy, splitDormant } from '@haatbaat/domain/prices/merge.js';
import { packQuotes, unpackQuotes } from '@haatbaat/domain/prices/packing.js';

export const PRICE_FIELDS = ['stateId', 'latestDate', 'crops', 'cropDates', 'quotes', 'dormantQuotes'];

export const latestIn = (digest) =>
  unpackQuotes(digest.get('quotes')).concat(unpackQuotes(digest.get('dormantQuotes')));

/** The fields to write so that `digest` holds `latest`, which has the newest first. */
export function digestUpdate(digest, latest) {
  const { current, dormant } = splitDormant(latest);
  const latestDate = current[0].date;
  const crops = [...lastDatesBy(current, cropOfCommodity)].filter(([crop]) => crop);
  const seldomChanged = Object.entries({
    stateId: findDistrict(digest.id).stateId,
    crops: crops.map(([crop]) => crop).sort(),
    // A crop that is not listed here was last quoted on `latestDate`.
    cropDates: Object.fromEntries(crops.filter(([, date]) => date !== latestDate)),
    dormantQuotes: packQuotes(dormant),
  });
  const changed = seldomChanged.filter(([field, value]) => !isDeepStrictEqual(value, digest.get(field)));
  return { latestDate, quotes: packQuotes(current), ...Object.fromEntries(changed) };
}
