// A series is the run of quotes for one commodity, variety and grade in one market.
import { commodityId } from '../crops/commodities.js';
import { remember } from '../remember.js';
import { nameKey } from '../text/nameKey.js';

/** Agmarknet calls one market "Rajkot" in some reports and "Rajkot APMC" in others. */
export const marketName = (name) =>
  name
    .replace(/\(\s*APMC\s*\)|\bA\.?P\.?M\.?C\b\.?/gi, '')
    .replace(/\s+/g, ' ')
    .replace(/^[ ,-]+|[ ,-]+$/g, '') || name;

export const marketId = (name) => nameKey(marketName(name));

const joinIds = (ofMarket, ofCommodity, ofName) => (quote) =>
  `${ofCommodity(quote.commodity)}_${ofMarket(quote.market)}_${ofName(quote.variety)}_${ofName(quote.grade)}`;

export const seriesId = joinIds(marketId, commodityId, nameKey);

/** `seriesId` for a long list. */
export const seriesIdFinder = () => joinIds(remember(marketId), remember(commodityId), remember(nameKey));
