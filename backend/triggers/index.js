import account from './account.js';
import calls from './calls.js';
import chat from './chat.js';
import operatorConsole from './console.js';
import feed from './feed.js';
import forums from './forums.js';
import orders from './orders.js';
import prices from './prices.js';
import together from './together.js';

/**
 * Every trigger by its name. A trigger has one of `created` or `written` (a document path) or
 * `schedule`, and `run(context, { id, params, before, after })`, which must be safe to run twice.
 */
export const triggers = {
  ...account,
  ...calls,
  ...chat,
  ...operatorConsole,
  ...feed,
  ...forums,
  ...orders,
  ...prices,
  ...together,
};
