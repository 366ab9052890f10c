// A series is the run of quotes for one commodity, variety and grade in one market.
import { commodityId } from '../crops/commodities.js';
import { remember } from '../remember.js';
import { nameKey } from '../text/nameKey.js';

/** Agmarknet calls one market "Rajkot" in some reports and "Rajkot APMC" in others. */
export const marketName = remember(
  (name) =>
    name
      .replace(/\(\s*APMC\s*\)|\bA\.?P\.?M\.?C\b\.?/gi, '')
      .replace(/\s+/g, ' ')
      .replace(/^[ ,-]+|[ ,-]+$/g, '') || name,
);

export const marketId = remember((name) => nameKey(marketName(name)));

const kindId = remember(nameKey);

export const seriesId = ({ commodity, market, variety, grade }) =>
  `${commodityId(commodity)}_${marketId(market)}_${kindId(variety)}_${kindId(grade)}`;
