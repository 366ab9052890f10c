import { GONE } from '@haatbaat/domain/gone.js';
import { useMemo } from 'react';
import { useT } from '../i18n/language.js';
import { groupDirectory, withMembership } from '../services/forums/groups.js';
import { useLookedAgain } from './useLookedAgain.js';
import { useQueued } from './useQueued.js';
import { useSaved } from './useSaved.js';

const NO_GROUPS = { groups: [], joinedIds: [] };

/**
 * useSaved for the forums, with unsent joins and leaves applied. `groups` and `joined` hold
 * `{ id, name, cropId | topic, memberCount, questionCount, joined }`, named in the app's language.
 */
export function useGroups() {
  const saved = useSaved(groupDirectory(useT().language));
  const unsent = useQueued('membership');
  const lists = useMemo(() => {
    const directory = unsent
      .filter(({ state }) => state === 'pending')
      .reduce((current, { payload }) => withMembership(current, payload), saved.data ?? NO_GROUPS);
    const groups = directory.groups.map((group) => ({
      ...group,
      joined: directory.joinedIds.includes(group.id),
    }));
    return { groups, joined: groups.filter((group) => group.joined) };
  }, [saved.data, unsent]);
  return { ...saved, ...lists };
}

/** One group, as SavedView takes it. It may be newer than the saved list, so only a fresh list rules it out. */
export function useGroup(groupId) {
  const { groups, error, refresh } = useGroups();
  const group = groups.find(({ id }) => id === groupId);
  const isRuledOut = useLookedAgain(refresh, !group && groupId);
  return { data: group, error: error ?? (isRuledOut ? GONE : null), refresh };
}
