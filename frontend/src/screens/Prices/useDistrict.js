import { memberPrices, withQuoteIds } from '@haatbaat/domain/prices/board.js';
import { unpackQuotes } from '@haatbaat/domain/prices/packing.js';
import { daysAhead, noSprayDay } from '@haatbaat/domain/weather/forecast.js';
import { unpackForecast } from '@haatbaat/domain/weather/merge.js';
import { useMemo } from 'react';
import { useMember } from '../../hooks/useMember.js';
import { useSaved } from '../../hooks/useSaved.js';
import { districtDigest } from '../../services/prices/resources.js';
import { useView } from './useView.js';

/** A district's quotes and coming days, saved first and then refreshed. With no id it is the member's own. */
export function useDistrict(chosenId) {
  const { profile, preferences } = useMember();
  const districtId = chosenId ?? profile.districtId;
  const saved = useSaved(districtDigest(districtId));
  const view = useView();
  const { quotes: packedQuotes, forecast } = saved.data ?? {};

  const quotes = useMemo(() => withQuoteIds(unpackQuotes(packedQuotes)), [packedQuotes]);
  const prices = useMemo(
    () => memberPrices(quotes, profile.crops, preferences.market),
    [quotes, profile.crops, preferences.market],
  );
  const days = useMemo(() => daysAhead(unpackForecast(forecast), view.today), [forecast, view.today]);
  return { districtId, saved, view, quotes, prices, days, wetDay: noSprayDay(days, view.today) };
}
