import { FRESH_DAYS } from '@haatbaat/domain/prices/limits.js';
import { addDays, indianDay } from '@haatbaat/domain/time.js';
import { cappedCount, readPage } from './lists.js';

const digestsIn = ({ db }) => db.collection('districtDigests');

/** Those whose newest quote members already see marked as old. */
const staleDigests = (context) =>
  digestsIn(context).where('latestDate', '<', addDays(indianDay(context.now()), -FRESH_DAYS));

export const countStaleDistricts = (context) => cappedCount(staleDigests(context));

/** Districts that have prices, the longest silent first. */
export const listDistricts = (context, { stale, after }) =>
  readPage(digestsIn(context), after, (all) =>
    (stale ? staleDigests(context) : all).orderBy('latestDate').select('latestDate', 'crops'),
  );
