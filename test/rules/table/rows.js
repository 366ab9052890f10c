import { chatRows } from './chatRows.js';
import { feedRows } from './feedRows.js';
import { keyRows } from './keyRows.js';
import { memberRows } from './memberRows.js';
import { WORLD } from './world.js';

/** No client reads or writes these. `me` stands for the owner's id. */
const SERVER_ONLY = [
  'accounts/me/notices/one',
  'answers/me',
  'auditLog/me',
  'barredNumbers/me',
  'buyers/me',
  'callLines/me',
  'chatInvites/me',
  'complaints/me',
  'conversations/village/removed/me',
  'conversations/village/state/epoch',
  'deletions/me',
  'districtDigests/me',
  'districtDigests/me/priceDays/one',
  'districtFavourites/me',
  'friendships/me_member',
  'groups/forum',
  'handledEvents/me',
  'imports/districtMatches',
  'liteSessions/me',
  'media/me',
  'media/me/episodes/one',
  'memberships/me',
  'news/me',
  'orderNumbers/me',
  'orders/me',
  'phoneNumbers/me',
  'postRemovals/me',
  'priceMoves/me',
  'products/me',
  'products/me/adjustments/one',
  'questions/me',
  'rateLimits/me',
  'recommendations/me',
  'reporters/me',
  'reports/me',
  'sales/me',
  'sharedOrders/open',
  'shop/settings',
  'signInCodes/me',
  'smsDays/me',
  'votes/me',
];

function serverRow(pattern) {
  const path = (uid) => pattern.replace(/\/me(?![a-z])/, `/${uid}`);
  return { path, fields: (uid) => WORLD[path(uid)] ?? { uid, userId: uid, authorId: uid }, allow: {} };
}

/**
 * Every collection, as `[title, row]`. The functions in a row take an owner's id.
 *
 * - `path`, `fields`: the owner's document, and what creates it. `stored` is what is there for the
 *   other operations and `change` is an update, if they differ from `fields`.
 * - `filters`: the query that lists the owner's documents. `batchedWith` adds a write to the create.
 * - `allow`: by operation, who is let through. Everybody else, and every other operation, is refused.
 * - `taken`, `refused`: other values for the owner's create, besides those of spoilt.js.
 * - `refusedWhen`: a create, or another `operation`, that differs in its `path`, `stored` or `changes`,
 *   or is made `by` somebody else in their own name.
 */
export const ROWS = [
  ...Object.entries({ ...memberRows, ...feedRows, ...keyRows, ...chatRows }),
  ...SERVER_ONLY.map((pattern) => [pattern.split('/').at(-2), serverRow(pattern)]),
];

export const collectionOf = (row) => row.path('owner').split('/').at(-2);
