// Everyone the member has a tie with. The whole list is on the phone, so search works offline.
import { DAY, MINUTE } from '@haatbaat/domain/time.js';

// Changes alone do not bring a friend's new name or photo.
const WHOLE_LIST_EVERY = 7 * DAY;
const WHOLE_LIST_TIMEOUT = 2 * MINUTE;

/** `people` with each of `changed` put in, or taken out if it has no status. */
function withChanges(people, changed) {
  const byUid = new Map([...people, ...changed].map((person) => [person.uid, person]));
  return [...byUid.values()].filter(({ status }) => status);
}

async function loadPeople(session, saved) {
  if (saved && session.now() - saved.wholeAt < WHOLE_LIST_EVERY) {
    const { people: changed, total, since } = await session.call('friends.list', { since: saved.since });
    const people = changed.length > 0 ? withChanges(saved.people, changed) : saved.people;
    if (people.length === total) return { ...saved, people, since };
  }
  const { people, since } = await session.call('friends.list', {}, { timeoutMs: WHOLE_LIST_TIMEOUT });
  return { people, since, wholeAt: session.now() };
}

export const ownPeople = { key: 'friends', load: loadPeople };

/** Puts what the server has just said about one person into the saved list. */
export const notePerson = (session, person) =>
  session.cache.update(ownPeople.key, (saved) => ({ ...saved, people: withChanges(saved.people, [person]) }));
