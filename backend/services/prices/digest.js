// A district's digest holds the latest quote of each of its series.
import { cropOfCommodity } from '@haatbaat/domain/crops/commodities.js';
import { findDistrict } from '@haatbaat/domain/places/index.js';
import { lastDatesBy, splitDormant } from '@haatbaat/domain/prices/merge.js';
import { packQuotes, unpackQuotes } from '@haatbaat/domain/prices/packing.js';

export const latestIn = (digest) =>
  unpackQuotes(digest.get('quotes')).concat(unpackQuotes(digest.get('dormantQuotes')));

/** The digest's price fields, from `latest` with the newest first. */
export function digestOf(districtId, latest) {
  const { current, dormant } = splitDormant(latest);
  const latestDate = current[0].date;
  const crops = [...lastDatesBy(current, cropOfCommodity)].filter(([crop]) => crop);
  return {
    stateId: findDistrict(districtId).stateId,
    latestDate,
    crops: crops.map(([crop]) => crop),
    // A crop that is not listed here was last quoted on `latestDate`.
    cropDates: Object.fromEntries(crops.filter(([, date]) => date !== latestDate)),
    quotes: packQuotes(current),
    dormantQuotes: packQuotes(dormant),
  };
}
