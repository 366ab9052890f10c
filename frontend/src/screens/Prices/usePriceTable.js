import { commodityLists } from '@haatbaat/domain/prices/board.js';
import { useMemo } from 'react';
import { useMember } from '../../hooks/useMember.js';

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
      lists: commodityLists(quotes.filter(passes), crops),
      soughtCrop: crop && isUnquoted(crop) ? crop : null,
      unquotedCrops: crop || commodity || market ? [] : crops.filter(isUnquoted),
    };
  }, [quotes, crops, crop, commodity, market]);
}
