import { useMemo } from 'react';
import { useMember } from '../../hooks/useMember.js';

/** A page's `members` with this member among them: what they have just written is in no page yet. */
export function useWithOwnCard(members) {
  const { uid, profile } = useMember();
  return useMemo(() => ({ ...members, [uid]: profile }), [members, uid, profile]);
}
