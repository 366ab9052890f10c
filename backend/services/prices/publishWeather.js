import { groupBy } from '@haatbaat/domain/groupBy.js';
import { addCounts, NO_COUNTS } from '@haatbaat/domain/imports/steps.js';
import { indianDay } from '@haatbaat/domain/time.js';
import { mergeForecast, packForecast, unpackForecast } from '@haatbaat/domain/weather/merge.js';
import { retryOnConflict, setIfUnchanged } from '../store/conflicts.js';
import { readAll } from '../store/pages.js';
import { digestPath } from './paths.js';

async function compareWithDigests({ db, now }, forecasts) {
  const incoming = groupBy(forecasts, (day) => day.districtId);
  const digests = await readAll(db, [...incoming.keys()].map(digestPath));
  return digests.map((digest) => {
    const kept = [...unpackForecast(digest.get('pastForecast')), ...unpackForecast(digest.get('forecast'))];
    return { digest, kept, ...mergeForecast(kept, incoming.get(digest.id), now()) };
  });
}

const countsOf = (districts) => districts.map(({ counts }) => counts).reduce(addCounts, NO_COUNTS);

/** What publishing one step of checked forecasts would do, as `{ added, changed, unchanged }`. */
export const previewWeather = async (context, forecasts) =>
  countsOf(await compareWithDigests(context, forecasts));

/** Publishes one step of checked forecasts in one commit, with a write for each district that changes. */
export function publishWeather(context, forecasts) {
  return retryOnConflict(async () => {
    const districts = await compareWithDigests(context, forecasts);
    const today = indianDay(context.now());
    const batch = context.db.batch();
    for (const { digest, kept, days } of districts) {
      if (packForecast(days) === packForecast(kept)) continue;
      setIfUnchanged(batch, digest, {
        forecastUntil: days.at(-1).date,
        forecast: packForecast(days.filter(({ date }) => date >= today)),
        pastForecast: packForecast(days.filter(({ date }) => date < today)),
      });
    }
    await batch.commit();
    return countsOf(districts);
  });
}
