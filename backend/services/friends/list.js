import { MINUTE } from '@haatbaat/domain/time.js';
import { readMemberCards } from '../profile/members.js';
import { countOf } from '../store/pages.js';
import { sidesOf, statusOf } from './sides.js';

// A write can become visible a little after the time that it carries.
const OVERLAP = MINUTE;

async function peopleIn(context, { docs }) {
  const sides = docs.map((side) => ({ uid: side.get('friendId'), status: statusOf(side) }));
  const cards = await readMemberCards(
    context,
    sides.map(({ uid }) => uid),
  );
  return sides.map((side) => ({ ...side, ...cards[side.uid] }));
}

/**
 * The member's friends, requests and blocks, each a member card with `uid` and `status`. With the
 * `since` of an earlier reply it gives only what changed, and `total` shows whether any have gone.
 */
export async function listPeople(context, uid, { since } = {}) {
  const sides = sidesOf(context, uid);
  const [changed, total] = await Promise.all([
    (since ? sides.where('updatedAt', '>', new Date(since)) : sides).get(),
    countOf(sides),
  ]);
  return {
    people: await peopleIn(context, changed),
    total,
    since: changed.readTime.toMillis() - OVERLAP,
  };
}
