// Names and public keys of the people in a member's chats, and the times at which their keys changed.
import { kidOf, publicKeysOf } from '@haatbaat/domain/chat/device.js';
import { PEOPLE_PER_REQUEST } from '@haatbaat/domain/chat/limits.js';
import { chunk } from '@haatbaat/domain/chunk.js';

const savedIn = ({ session }) => session.cache.list('chat/people', { keep: true });

export const personOf = (chat, uid) => chat.store.getState().people[uid];

function show(chat, people) {
  if (people.length === 0) return;
  const byUid = Object.fromEntries(people.map((person) => [person.uid, person]));
  chat.store.setState((state) => ({ people: { ...state.people, ...byUid } }));
}

const everyKeyOf = (person) => [...publicKeysOf(person), ...person.keys.map(({ publicKey }) => publicKey)];

/** A key that this phone has not seen before always counts, whatever date the server puts on it. */
export function keyChangesOf(person, before, now) {
  const changes = person.keys.slice(1).map(({ publishedAt }) => publishedAt);
  if (!before || everyKeyOf(before).length === 0) return changes;

  const added = changes
    .filter((time) => !before.keys.some(({ publishedAt }) => publishedAt === time))
    .map((time) => Math.max(time, before.checkedAt));
  const hasUnseenKey = everyKeyOf(person).some((key) => !everyKeyOf(before).includes(key));
  return [...before.keyChanges, ...(added.length === 0 && hasUnseenKey ? [now] : added)];
}

/** Brings people from SQLite into the store, and asks the server nothing. */
export async function recallPeople(chat, uids) {
  const missing = [...new Set(uids)].filter((uid) => !personOf(chat, uid));
  const rows = await Promise.all(missing.map((uid) => savedIn(chat).get(uid)));
  show(
    chat,
    rows.filter((row) => row && !personOf(chat, row.id)).map(({ value }) => value),
  );
}

export async function refreshPeople(chat, uids) {
  const { session } = chat;
  await recallPeople(chat, uids);
  for (const some of chunk([...new Set(uids)], PEOPLE_PER_REQUEST)) {
    const fetched = await session.call('chat.people', { uids: some }, { repeatable: true });
    const checkedAt = session.now();
    const people = fetched.map((person) => ({
      ...person,
      checkedAt,
      keyChanges: keyChangesOf(person, personOf(chat, person.uid), checkedAt),
    }));
    show(chat, people);
    await savedIn(chat).put(people.map((value) => ({ id: value.uid, value })));
  }
}

/** Fetches only those who are unknown, or were last checked longer than `freshFor` ago. */
export async function loadPeople(chat, uids, freshFor = Infinity) {
  await recallPeople(chat, uids);
  const isFresh = (uid) => chat.session.now() - personOf(chat, uid)?.checkedAt < freshFor;
  const wanted = uids.filter((uid) => !isFresh(uid));

  // On a slow link many messages from one person arrive before the first answer does.
  const unasked = wanted.filter((uid) => !chat.lookups.has(uid));
  const lookup = refreshPeople(chat, unasked).finally(() =>
    unasked.forEach((uid) => chat.lookups.delete(uid)),
  );
  unasked.forEach((uid) => chat.lookups.set(uid, lookup));
  await Promise.all(wanted.map((uid) => chat.lookups.get(uid)));
}

export const knownPublicKey = (chat, uid, kid) =>
  personOf(chat, uid)?.keys.find(({ publicKey }) => kidOf(publicKey) === kid)?.publicKey ?? null;

export async function findPublicKey(chat, uid, kid) {
  await recallPeople(chat, [uid]);
  if (!knownPublicKey(chat, uid, kid)) await refreshPeople(chat, [uid]);
  return knownPublicKey(chat, uid, kid);
}
