// A member's friends, requests and blocks. Each is a member card with `uid` and `status`.
import { isDeepStrictEqual } from 'node:util';
import { PEOPLE_A_PAGE } from '@haatbaat/domain/friends/listOrder.js';
import { matcherFor, searchWords } from '@haatbaat/domain/text/fold.js';
import { MINUTE } from '@haatbaat/domain/time.js';
import { readMemberCards } from '../profile/members.js';
import { countOf, pagesOf } from '../store/pages.js';
import { labelsOf, prefixesOf } from './labels.js';
import { sidesOf, statusOf } from './sides.js';

// A write can become visible a little after the time that it carries.
const OVERLAP = MINUTE;

function relabel(side, person) {
  const labels = labelsOf(person);
  const { order, prefixes } = side.data();
  if (isDeepStrictEqual(labels, { order, prefixes })) return null;
  return side.ref.update(labels, { lastUpdateTime: side.updateTime });
}

/** Also mends the labels of anybody who has a new name. One that cannot be mended waits for the next time. */
async function peopleIn(context, sides) {
  const uids = sides.map((side) => side.get('friendId'));
  const cards = await readMemberCards(context, uids);
  const people = uids.map((uid, index) => ({ uid, status: statusOf(sides[index]), ...cards[uid] }));
  await Promise.allSettled(sides.map((side, index) => relabel(side, people[index])));
  return people;
}

async function tally(sides) {
  const counted = await sides.count().get();
  return { total: counted.data().count, since: counted.readTime.toMillis() };
}

/** A query by label passes over a side that was stored without any, so those are labelled first. */
async function tallyLabelled(context, sides) {
  const [counted, labelled] = await Promise.all([tally(sides), countOf(sides.orderBy('order'))]);
  if (labelled < counted.total) for await (const page of pagesOf(sides)) await peopleIn(context, page);
  return counted;
}

function narrowed(sides, text) {
  const [longest] = searchWords(text).sort((a, b) => b.length - a.length);
  return longest ? sides.where('prefixes', 'array-contains', prefixesOf(longest).at(-1)) : sides;
}

/**
 * A page of `people`, and in `next` the `after` of the one that follows. `text` finds words that begin
 * a name or a village. A first page has the `total` and `since` that listChanges takes.
 */
export async function pageOfPeople(context, uid, { after, text = '', size = PEOPLE_A_PAGE }) {
  const sides = sidesOf(context, uid);
  const counted = after ? null : await tallyLabelled(context, sides);
  const inOrder = narrowed(sides, text).orderBy('order');
  const { docs } = await (after ? inOrder.startAfter(after) : inOrder).limit(size + 1).get();
  const matches = matcherFor(text);
  const people = await peopleIn(context, docs.slice(0, size));
  return {
    ...counted,
    people: people.filter(({ name, village }) => matches([name, village].join(' '))),
    next: docs.length > size ? docs[size - 1].get('order') : null,
  };
}

/** The app covers what blocked people write, so they come with its first page although they stand last. */
export async function listPeople(context, uid, { after, text }) {
  const page = await pageOfPeople(context, uid, { after, text });
  if (after || text || !page.next) return page;
  const blocks = await sidesOf(context, uid).where('status', '==', 'blocked').get();
  return { ...page, people: [...page.people, ...(await peopleIn(context, blocks.docs))] };
}

/**
 * The `people` who changed after an earlier reply, with a new `total` and `since`. It is null when
 * the list must be read anew: somebody has gone from it, or more than a page has changed.
 */
export async function listChanges(context, uid, { since, total }) {
  const sides = sidesOf(context, uid);
  const counted = await tally(sides);
  const { docs } = await sides
    .where('updatedAt', '>', new Date(since - OVERLAP))
    .limit(PEOPLE_A_PAGE + 1)
    .get();
  const added = docs
    .map(({ createTime }) => createTime.toMillis())
    .filter((at) => at > since && at <= counted.since);
  if (docs.length > PEOPLE_A_PAGE || total + added.length !== counted.total) return null;
  return { ...counted, people: await peopleIn(context, docs) };
}
