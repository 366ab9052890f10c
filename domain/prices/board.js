// Which of a district's quotes a member sees, and in what order.
import { commodityId, cropOfCommodity } from '../crops/commodities.js';
import { CROPS } from '../crops/index.js';
import { groupBy } from '../groupBy.js';
import { addDays } from '../time.js';
import { FRESH_DAYS } from './limits.js';
import { latestDateFirst } from './merge.js';
import { marketId, seriesId } from './series.js';

export const HEADER_PLACES = 3;
const MAIN_COMMODITIES = new Set(CROPS.map(({ commodities }) => commodities[0]));
const CROPS_LAST_TO_FIRST = CROPS.map(({ id }) => id).reverse();

const inOrder =
  (...comparisons) =>
  (a, b) =>
    comparisons.reduce((order, compare) => order || compare(a, b), 0);
const mostFirst = (measure) => (a, b) => Number(measure(b)) - Number(measure(a));
const byId = (a, b) => Number(seriesId(a) > seriesId(b)) - Number(seriesId(a) < seriesId(b));
const dearestFirst = mostFirst((quote) => quote.modalPaise);
const bestFirst = inOrder(latestDateFirst, dearestFirst, byId);
const sorted = (list, ...comparisons) => [...list].sort(inOrder(...comparisons));

export const lastOldDayOn = (today) => addDays(today, -FRESH_DAYS - 1);

export const isOld = (quote, today) => quote.date <= lastOldDayOn(today);

/** Quotes with the ids that everything below goes by. */
export const withQuoteIds = (quotes) =>
  quotes.map((quote) => ({
    ...quote,
    id: seriesId(quote),
    marketId: marketId(quote.market),
    commodityId: commodityId(quote.commodity),
    crop: cropOfCommodity(quote.commodity),
  }));

/** Picks the chosen market's quote, or else the newest. A tie goes to the main yard, which quotes the most. */
function leadingQuotePicker(allQuotes, chosenMarketId) {
  const markets = groupBy(allQuotes, (quote) => quote.marketId);
  return (quotes) =>
    sorted(
      quotes,
      mostFirst((quote) => quote.marketId === chosenMarketId),
      latestDateFirst,
      mostFirst((quote) => MAIN_COMMODITIES.has(quote.commodityId)),
      mostFirst((quote) => quote.grade.toUpperCase() === 'FAQ'),
      mostFirst((quote) => markets.get(quote.marketId).length),
      byId,
    )[0] ?? null;
}

/** Quotes in lists by `keyOf`: the newest first, and of those field crops, vegetables, fruit and then the rest. */
const listsBy = (quotes, keyOf) =>
  sorted(
    groupBy(sorted(quotes, bestFirst), keyOf).values(),
    ([a], [b]) => latestDateFirst(a, b),
    mostFirst(([quote]) => CROPS_LAST_TO_FIRST.indexOf(quote.crop)),
    mostFirst((list) => list.length),
    ([a], [b]) => byId(a, b),
  );

/**
 * `{ crop, quote }` for each of the member's crops, with a null quote where the district has none.
 * What the district trades most fills the header's spare places.
 */
export function memberPrices(quotes, crops, chosenMarketId) {
  const leadingQuote = leadingQuotePicker(quotes, chosenMarketId);
  const own = sorted(
    crops.map((crop) => ({ crop, quote: leadingQuote(quotes.filter((quote) => quote.crop === crop)) })),
    mostFirst(({ quote }) => crops.length > HEADER_PLACES && quote !== null),
  );
  const others = quotes.filter((quote) => !crops.includes(quote.crop));
  const spare = listsBy(others, (quote) => quote.crop ?? quote.commodityId)
    .slice(0, Math.max(HEADER_PLACES - own.length, 0))
    .map((list) => ({ crop: list[0].crop, quote: leadingQuote(list) }));
  return [...own, ...spare];
}

/** The mandi table: a list of quotes for each commodity, with the member's crops on top. */
export const commodityLists = (quotes, crops) =>
  sorted(
    listsBy(quotes, (quote) => quote.commodityId),
    mostFirst(([quote]) => crops.includes(quote.crop)),
  );

/** A market's price for a commodity is its best on the last day that it traded it. */
export const marketPrices = (quotes) =>
  [...groupBy(quotes, (quote) => `${commodityId(quote.commodity)}|${marketId(quote.market)}`).values()].map(
    (list) => list.reduce((best, quote) => (bestFirst(quote, best) < 0 ? quote : best)),
  );

export const rankMarkets = (quotes, wantedCommodityId) =>
  sorted(marketPrices(quotes.filter((quote) => quote.commodityId === wantedCommodityId)), dearestFirst, byId);
