import { listOrderOf } from '@haatbaat/domain/friends/listOrder.js';
import { groupBy } from '@haatbaat/domain/groupBy.js';
import { useMemo } from 'react';
import { morePeople } from '../services/friends/people.js';
import { useSaved } from './useSaved.js';

function byName(people) {
  return people
    .filter(({ name }) => name)
    .map((person) => [listOrderOf(person), person])
    .sort(([a], [b]) => Number(a > b) - Number(a < b))
    .map(([, person]) => person);
}

/**
 * A useSaved result with `friends`, `received`, `sent` and `blocked`, each a list by name of
 * `{ uid, name, village, districtId, photoUrl?, expert? }`, `statusOf(uid)`, and whether the server `hasMore`.
 */
export function useFriends(resource = morePeople) {
  const saved = useSaved(resource);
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
  const hasMore = Boolean(saved.data?.next) && people.length !== saved.data.total;
  return { ...saved, ...lists, hasMore };
}
