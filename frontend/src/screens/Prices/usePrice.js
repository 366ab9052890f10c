import { rankMarkets } from '@haatbaat/domain/prices/board.js';
import { trendOf } from '@haatbaat/domain/prices/trend.js';
import { useMember } from '../../hooks/useMember.js';
import { useSaved } from '../../hooks/useSaved.js';
import { useSession } from '../../hooks/useSession.js';
import { priceHistory } from '../../services/prices/resources.js';
import { savePreferences } from '../../services/profile/member.js';
import { useDistrict } from './useDistrict.js';

/** One series: its latest `quote`, its 30 days, and the district's markets for the same commodity. */
export function usePrice({ districtId, seriesId }) {
  const session = useSession();
  const { profile, preferences } = useMember();
  const { saved, quotes, view } = useDistrict(districtId);
  const quote = quotes.find(({ id }) => id === seriesId);

  // The chart ends on the commodity's last trading day, so one reply serves all its markets.
  const until = quote && quotes.find(({ commodityId }) => commodityId === quote.commodityId).date;
  const history = useSaved(quote ? priceHistory(districtId, quote.commodityId, until) : null);
  return {
    saved,
    view,
    quote,
    history,
    trend: history.data && trendOf(history.data[seriesId], quote, until),
    ranked: rankMarkets(quotes, quote?.commodityId),
    isOwnDistrict: districtId === profile.districtId,
    isOwnMarket: preferences.market === quote?.marketId,
    setOwnMarket: (own) => savePreferences(session, { market: own ? quote.marketId : null }),
    refresh: () => Promise.all([saved.refresh(), history.refresh()]),
  };
}
