import { commodityName } from '@haatbaat/domain/crops/commodities.js';
import { cropsForWord } from '@haatbaat/domain/crops/index.js';
import { formatDay, formatWeekday } from '@haatbaat/domain/dates.js';
import { districtName } from '@haatbaat/domain/places/index.js';
import { commodityLists, isOld, memberPrices, withQuoteIds } from '@haatbaat/domain/prices/board.js';
import { unpackQuotes } from '@haatbaat/domain/prices/packing.js';
import { changeInWords, formatPrice, kindOf, rangeInWords } from '@haatbaat/domain/prices/words.js';
import { nameKey } from '@haatbaat/domain/text/nameKey.js';
import { daysAhead, noSprayDay } from '@haatbaat/domain/weather/forecast.js';
import { unpackForecast } from '@haatbaat/domain/weather/merge.js';
import { formatDegrees, rainInWords, skyInWords, sprayWarning } from '@haatbaat/domain/weather/words.js';
import { readDistrict } from '../../services/prices/read.js';
import { tagOf } from '../../services/store/tagOf.js';
import { emptyState, menu, paragraph, rows, shortcut } from '../blocks.js';
import { publicLink } from '../links.js';
import { FEW, pageOf } from '../paging.js';
import { noMatch, searchBox, searchedFor } from '../search.js';
import { changeDistrict } from './place.js';

const unit = 'quintal';

export async function readBoard({ context, district, today }) {
  const { quotes, forecast } = await readDistrict(context, district.id);
  return { quotes: withQuoteIds(unpackQuotes(quotes)), days: daysAhead(unpackForecast(forecast), today) };
}

export const placeAndUnit = ({ t, district }) =>
  `${districtName(t, district.id)} · ₹${t(`prices.per.${unit}`)}`;

export const degreesOf = ({ minC, maxC }) => `${formatDegrees(maxC)}/${formatDegrees(minC)}`;

const dayOf = ({ t, today }, quote) =>
  formatDay(t, quote.date, today) + (isOld(quote, today) ? ` · ${t('prices.old')}` : '');

// An unlisted commodity's id is its own name, and an Indian letter takes nine bytes in an address.
const linkIdOf = ({ commodityId }) => (/^[\w-]{1,30}$/.test(commodityId) ? commodityId : tagOf(commodityId));

function matching(t, search) {
  const crops = cropsForWord(search);
  if (crops.length > 0) return ([quote]) => crops.includes(quote.crop);
  return ([{ commodity }]) =>
    [commodity, commodityName(t, commodity)].some((name) => nameKey(name).includes(nameKey(search)));
}

/** A crop is listed at the price that the first page shows for it, and anything else at its newest. */
const leadingQuoteAmong = (quotes) => (list) => {
  const [{ quote }] = memberPrices(quotes, [list[0].crop]);
  return list.includes(quote) ? quote : list[0];
};

function everyCommodity(visit, lists) {
  const { t, query, district } = visit;
  const q = searchedFor(visit);
  const { shown, next } = pageOf(q ? lists.filter(matching(t, q)) : lists, query);
  const entryOf = (quote) => ({
    label: commodityName(t, quote.commodity),
    value: formatPrice(quote.modalPaise, unit),
    details: [`${quote.market} · ${dayOf(visit, quote)}`],
    href: publicLink(visit, 'prices', { c: linkIdOf(quote) }),
  });
  return {
    title: t('prices.title'),
    blocks: [shown.length > 0 ? menu(shown.map(leadingQuoteAmong(lists.flat())).map(entryOf)) : noMatch(t)],
    more: next && publicLink(visit, 'prices', { q, p: next }),
    last: searchBox(visit, 'prices', t('profile.searchCrops'), { l: t.language, d: district.id }),
    back: q && publicLink(visit, 'prices'),
  };
}

function oneCommodity(visit, quotes) {
  const { t, query, today } = visit;
  const { shown, next } = pageOf(quotes, query, FEW);
  const entryOf = (quote) => ({
    label: quote.market,
    value: formatPrice(quote.modalPaise, unit),
    details: [
      [dayOf(visit, quote), kindOf(quote)].filter(Boolean).join(' · '),
      rangeInWords(t, quote, { unit }),
      changeInWords(t, quote, { unit, today }),
    ],
  });
  return {
    title: commodityName(t, quotes[0].commodity),
    blocks: [rows(shown.map(entryOf))],
    more: next && publicLink(visit, 'prices', { c: query.c, p: next }),
    back: publicLink(visit, 'prices'),
  };
}

export const prices = {
  access: 'public',
  async show(visit) {
    const { t, query, district } = visit;
    const place = districtName(t, district.id);
    const lists = commodityLists((await readBoard(visit)).quotes, []);
    if (lists.length === 0) {
      const nothing = emptyState(t('prices.noPrices', { district: place }), t('prices.noPricesHint'));
      return { title: t('prices.title'), blocks: [nothing, shortcut(changeDistrict(visit, district.id))] };
    }
    const chosen = lists.find(([quote]) => linkIdOf(quote) === query.c);
    return {
      subtitle: placeAndUnit(visit),
      ...(chosen ? oneCommodity(visit, chosen) : everyCommodity(visit, lists)),
    };
  },
};

export const weather = {
  access: 'public',
  async show(visit) {
    const { t, today } = visit;
    const district = districtName(t, visit.district.id);
    const { days } = await readBoard(visit);
    const wetDay = noSprayDay(days, today);
    const entryOf = (day) => ({
      label: `${formatDay(t, day.date, today)}, ${formatWeekday(t, day.date)}`,
      value: degreesOf(day),
      details: [[skyInWords(t, day), day.rainMm !== 0 && rainInWords(t, day)].filter(Boolean).join(' · ')],
    });
    return {
      title: t('prices.sections.weather'),
      subtitle: district,
      blocks: [
        wetDay && paragraph(sprayWarning(t, wetDay, today), 'warn'),
        days.length > 0
          ? rows(days.map(entryOf))
          : emptyState(t('prices.noForecast'), t('prices.noForecastHint', { district })),
      ],
    };
  },
};
