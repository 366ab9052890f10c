// `npm run seed`: fills the running emulators with made-up sample data.
import { emulatorContext } from '../emulatorContext.js';
import { seedCatalogue } from './catalogue.js';
import { seedChat } from './chat.js';
import { seedFeed } from './feed.js';
import { seedForums } from './forums.js';
import { seedFriends } from './friends.js';
import { seedMedia } from './media.js';
import { seedMembers } from './members.js';
import { seedNews } from './news.js';
import { seedOrders } from './orders.js';
import { seedPrices } from './prices.js';

const IN_ORDER = [
  seedMembers,
  seedPrices,
  seedNews,
  seedMedia,
  seedCatalogue,
  seedOrders,
  seedFriends,
  seedForums,
  seedFeed,
  seedChat,
];

const context = emulatorContext();
for (const seed of IN_ORDER) await seed(context);
await context.db.terminate();
