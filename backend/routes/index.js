import account from './account.js';
import calls from './calls.js';
import catalogue from './catalogue.js';
import chat from './chat.js';
import operatorConsole from './console.js';
import feed from './feed.js';
import forums from './forums.js';
import friends from './friends.js';
import media from './media.js';
import news from './news.js';
import orders from './orders.js';
import prices from './prices.js';
import profile from './profile.js';
import signIn from './signIn.js';
import together from './together.js';

const resources = {
  account,
  calls,
  catalogue,
  chat,
  console: operatorConsole,
  feed,
  forums,
  friends,
  media,
  news,
  orders,
  prices,
  profile,
  signIn,
  together,
};

/** Every route by its name, such as `orders.place`. A route is `{ access, input?, limit?, run }`. */
export const routes = new Map(
  Object.entries(resources).flatMap(([resource, actions]) =>
    Object.entries(actions).map(([action, route]) => [`${resource}.${action}`, route]),
  ),
);
