import account from './account.js';
import calls from './calls.js';
import catalogue from './catalogue.js';
import chat from './chat.js';
import feed from './feed.js';
import forums from './forums.js';
import friends from './friends.js';
import media from './media.js';
import news from './news.js';
import orders from './orders.js';
import prices from './prices.js';
import profile from './profile.js';
import together from './together.js';

/**
 * What each area adds to the app. Every part is optional.
 *   screens      `{ Name: { getComponent, title?, path, options? } }`; with no title it draws its own Header
 *   tabs         `{ Name: { getComponent, useBadge? } }`, for its tab on Home
 *   HomeStrip    drawn in Home's header     HomeAction   an icon in Home's top bar
 *   Overlay      drawn over every screen    Dock         drawn under every screen
 *   senders      for the queue; they also run while their account is not the open one
 *   start        `(session) => stop`, while the account is open
 *   erase        `(session, { deleted })`, at sign-out, for what the area keeps outside the cache
 */
export const areas = [
  profile,
  prices,
  news,
  media,
  catalogue,
  orders,
  friends,
  feed,
  forums,
  chat,
  calls,
  together,
  account,
];

export const partsNamed = (name) => areas.map((area) => area[name]).filter(Boolean);
