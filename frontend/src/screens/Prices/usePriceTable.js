import { chunk } from '@haatbaat/domain/chunk.js';
import { commodityLists } from '@haatbaat/domain/prices/board.js';
import { useMemo } from 'react';
import { useMember } from '../../hooks/useMember.js';

// A commodity can have dozens of quotes, which are too many to draw in one go while the list scrolls.
const QUOTES_IN_A_PIECE = 3;

const piecesOf = (list) =>
  chunk(list, QUOTES_IN_A_PIECE).map((quotes, index, { length }) => ({
    key: quotes[0].id,
    quotes,
    opens: index === 0,
    closes: index === length - 1,
  }));

/** The mandi table under its filter, and the crops in question for which the district has no price. */
export function usePriceTable(quotes, { crop, commodity, market }) {
  const { crops } = useMember().profile;
  return useMemo(() => {
    const passes = (quote) =>
      (!crop || quote.crop === crop) &&
      (!commodity || quote.commodityId === commodity) &&
      (!market || quote.marketId === market);
    const isUnquoted = (id) => quotes.every((quote) => quote.crop !== id);
    return {
      pieces: commodityLists(quotes.filter(passes), crops).flatMap(piecesOf),
      soughtCrop: crop && isUnquoted(crop) ? crop : null,
      unquotedCrops: crop || commodity || market ? [] : crops.filter(isUnquoted),
    };
  }, [quotes, crops, crop, commodity, market]);
}
