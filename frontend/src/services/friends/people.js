// Everyone the member has a tie with. The list comes a page at a time and stays on the phone, so it
// is searched offline. It is saved as `{ people, total, since, next, startedAt, pagedAt }`.
import { listOrderOf } from '@haatbaat/domain/friends/listOrder.js';
import { DAY, HOUR } from '@haatbaat/domain/time.js';
import { ownMember } from '../profile/member.js';

// Changes alone do not bring a friend's new name or photo.
const START_ANEW_EVERY = 7 * DAY;

const read = async (session, route, input) => (await session.read({ route, input })).result;

/** `people` with each of `changed` put in, or taken out if it has no status. */
function withChanges(people, changed) {
  if (changed.length === 0) return people;
  const byUid = new Map([...people, ...changed].map((person) => [person.uid, person]));
  return [...byUid.values()].filter(({ status }) => status);
}

/** A page takes the place of all that the phone held in its stretch of the list. The first has every block. */
function withPage(people, page, after = '') {
  function isCovered(person) {
    const order = listOrderOf(person);
    return (order > after && (!page.next || order <= page.next)) || (!after && person.status === 'blocked');
  }
  const others = people.filter((person) => !isCovered(person));
  return withChanges(others, page.people);
}

async function startAnew(session, people = []) {
  const page = await read(session, 'friends.list', {});
  return { ...page, people: withPage(people, page), startedAt: session.now(), pagedAt: session.now() };
}

const takingAPageEvery = (interval) => ({
  key: 'friends',
  async load(session, saved) {
    const isRecent = session.now() - saved?.startedAt < START_ANEW_EVERY;
    if (!isRecent && !saved?.next) return startAnew(session, saved?.people);

    const { since, total, next: after, pagedAt } = saved;
    const [changes, page] = await Promise.all([
      read(session, 'friends.changes', { since, total }),
      after && Math.abs(session.now() - pagedAt) >= interval && read(session, 'friends.list', { after }),
    ]);
    if (!changes) return startAnew(session, saved.people);
    return {
      ...saved,
      ...changes,
      ...(page && { next: page.next, pagedAt: session.now() }),
      people: withChanges(page ? withPage(saved.people, page, after) : saved.people, changes.people),
    };
  },
});

/** For a screen that only glances at the list. */
export const ownPeople = { ...takingAPageEvery(HOUR), freshFor: HOUR };

/** For a screen that shows it: each refresh brings one more page. */
export const morePeople = takingAPageEvery(0);

/** At launch the changes share the request for the member's own record. A screen tries again if it fails. */
export function refreshSavedPeople(session) {
  const due = () => [ownMember, ownPeople].filter((resource) => !session.isFresh(resource));
  const refresh = (saved) =>
    saved && session.connection.isOnline() && Promise.allSettled(due().map(session.refresh));
  session.cache.read(ownPeople.key).then(refresh);
}

/** Puts what the server has just said about some people into the saved list. */
export const notePeople = (session, people) =>
  session.cache.update(ownPeople.key, (saved) => ({ ...saved, people: withChanges(saved.people, people) }));

/** Looks among those who are not on the phone yet. */
export const searchPeople = async (session, text) =>
  notePeople(session, (await session.call('friends.list', { text })).people);
