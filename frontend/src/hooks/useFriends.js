import { groupBy } from '@haatbaat/domain/groupBy.js';
import { useMemo } from 'react';
import { ownPeople } from '../services/friends/people.js';
import { useSaved } from './useSaved.js';

// Each script's code points are in alphabetical order, and localeCompare is slow on Hermes.
function byName(people) {
  return people
    .filter(({ name }) => name)
    .map((person) => [person.name.toLowerCase(), person])
    .sort(([a], [b]) => Number(a > b) - Number(a < b))
    .map(([, person]) => person);
}

/**
 * A useSaved result with `friends`, `received`, `sent` and `blocked`, each a list by name of
 * `{ uid, name, village, districtId, photoUrl?, expert? }`, and `statusOf(uid)`.
 */
export function useFriends({ freshFor } = {}) {
  const saved = useSaved({ ...ownPeople, freshFor });
  const people = saved.data?.people;
  const lists = useMemo(() => {
    const byStatus = groupBy(byName(people ?? []), ({ status }) => status);
    const having = (status) => byStatus.get(status) ?? [];
    return {
      friends: having('accepted'),
      received: having('received'),
      sent: having('sent'),
      blocked: having('blocked'),
      statusOf: (uid) => people?.find((person) => person.uid === uid)?.status ?? null,
    };
  }, [people]);
  return { ...saved, ...lists };
}
