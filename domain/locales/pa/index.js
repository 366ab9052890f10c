import account from './account.json' with { type: 'json' };
import calls from './calls.json' with { type: 'json' };
import catalogue from './catalogue.json' with { type: 'json' };
import chat from './chat.json' with { type: 'json' };
import commodities from './commodities.json' with { type: 'json' };
import common from './common.json' with { type: 'json' };
import family from './family.json' with { type: 'json' };
import feed from './feed.json' with { type: 'json' };
import forums from './forums.json' with { type: 'json' };
import friends from './friends.json' with { type: 'json' };
import media from './media.json' with { type: 'json' };
import news from './news.json' with { type: 'json' };
import orders from './orders.json' with { type: 'json' };
import places from './places.json' with { type: 'json' };
import prices from './prices.json' with { type: 'json' };
import profile from './profile.json' with { type: 'json' };
import signIn from './signIn.json' with { type: 'json' };
import together from './together.json' with { type: 'json' };

export default {
  account,
  calls,
  catalogue,
  chat,
  commodities,
  common,
  family,
  feed,
  forums,
  friends,
  media,
  news,
  orders,
  places,
  prices,
  profile,
  signIn,
  together,
};
