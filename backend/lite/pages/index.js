import { HOME } from '../links.js';
import { cart, checkout } from './cart.js';
import { chat, chats, leave } from './chats.js';
import { addFriend, block, friends, person } from './friends.js';
import { home } from './home.js';
import { directions, market, product, products } from './market.js';
import { article, news } from './news.js';
import { cancel, items, order, orders } from './orders.js';
import { otherPhones } from './otherPhones.js';
import { district, language, state } from './place.js';
import { prices, weather } from './prices.js';
import { deleteAccount, deleted, help, profile, settings, signOut } from './settings.js';
import { code, signIn } from './signIn.js';

/**
 * A page is `{ access, show(visit), submit?(visit) }`. `show` gives `{ title, subtitle?, blocks, more?,
 * last?, back? }`, drawn in that order, or a `goTo`. `submit` gives a `goTo`.
 *
 * `access` is `public` (cached, sees no cookie), `anyone`, `signedIn`, or `member` (has a profile).
 * Only a page that `isFirstStep` opens before a language and a district are chosen.
 */
export const PAGES = new Map(
  Object.entries({
    [HOME]: home,
    language,
    state,
    district,
    prices,
    weather,
    news,
    article,
    'sign-in': signIn,
    code,
    profile,
    settings,
    help,
    'sign-out': signOut,
    'other-phones': otherPhones,
    'delete-account': deleteAccount,
    deleted,
    market,
    products,
    product,
    directions,
    cart,
    checkout,
    orders,
    order,
    items,
    cancel,
    chats,
    chat,
    leave,
    friends,
    'add-friend': addFriend,
    person,
    block,
  }),
);
