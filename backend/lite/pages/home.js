// The first page. It shows the district's main prices itself, so a returning visitor waits for one request.
import { commodityName } from '@haatbaat/domain/crops/commodities.js';
import { formatDay } from '@haatbaat/domain/dates.js';
import { districtName } from '@haatbaat/domain/places/index.js';
import { HEADER_PLACES, memberPrices } from '@haatbaat/domain/prices/board.js';
import { formatPrice } from '@haatbaat/domain/prices/words.js';
import { sumOf } from '@haatbaat/domain/sumOf.js';
import { countFriendRequests } from '../../services/friends/sides.js';
import { countUnread, recentChats } from '../../services/lite/chatList.js';
import { menu, rows } from '../blocks.js';
import { goTo, publicLink } from '../links.js';
import { MENU_SIZE } from '../paging.js';
import { unreadBadge } from './chats.js';
import { language as languagePage } from './place.js';
import { degreesOf, placeAndUnit, readBoard } from './prices.js';

function topPrices({ t, today, profile, preferences }, quotes) {
  const quoted = (profile?.crops ?? []).filter((crop) => quotes.some((quote) => quote.crop === crop));
  return memberPrices(quotes, quoted, preferences?.market)
    .slice(0, HEADER_PLACES)
    .map(({ quote }) => ({
      label: commodityName(t, quote.commodity),
      value: formatPrice(quote.modalPaise, 'quintal'),
      details: [
        quote.marketId === preferences?.market && quote.market,
        quote.date !== today && formatDay(t, quote.date, today),
      ],
    }));
}

async function readWaiting({ context, uid }) {
  if (!uid) return {};
  const [chats, requests] = await Promise.all([
    recentChats(context, uid, MENU_SIZE),
    countFriendRequests(context, uid),
  ]);
  const counts = await Promise.all(chats.map((chat) => countUnread(context, uid, chat)));
  return { requests, unread: sumOf(counts, Number) };
}

export const home = {
  access: 'anyone',
  isFirstStep: true,
  async show(visit) {
    const { t, language, district, uid } = visit;
    if (!language) return languagePage.show(visit);
    if (!district) return goTo('state', { l: language });
    if (visit.query.d) visit.keep({ language, districtId: district.id });

    const [{ quotes, days }, { unread, requests }] = await Promise.all([
      readBoard(visit),
      readWaiting(visit),
    ]);
    const weather = days.find(({ date }) => date === visit.today);
    return {
      title: t('common.appName'),
      subtitle: quotes.length > 0 ? placeAndUnit(visit) : districtName(t, district.id),
      blocks: [
        rows(topPrices(visit, quotes)),
        menu([
          { label: t('prices.title'), href: publicLink(visit, 'prices') },
          {
            label: t('prices.sections.weather'),
            value: weather && degreesOf(weather),
            href: publicLink(visit, 'weather'),
          },
          { label: t('news.title'), href: publicLink(visit, 'news') },
          { label: t('common.tabs.chats'), badge: unreadBadge(unread), href: 'chats' },
          { label: t('common.tabs.market'), href: 'market' },
          { label: t('orders.title'), href: 'orders' },
          uid
            ? { label: t('friends.title'), badge: requests, href: 'friends' }
            : { label: t('signIn.title'), href: 'sign-in' },
          { label: t('account.settings'), details: [visit.profile?.name], href: 'settings' },
        ]),
      ],
    };
  },
};
