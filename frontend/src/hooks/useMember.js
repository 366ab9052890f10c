import { useMemo } from 'react';
import { ownMember } from '../services/profile/member.js';
import { useCached } from './useCached.js';
import { useQueued } from './useQueued.js';
import { useSession } from './useSession.js';

/** `{ uid, account, profile, preferences }`, with unsent changes already applied. */
export function useMember() {
  const { uid } = useSession();
  const { value: saved } = useCached(ownMember.key);
  const [profile] = useQueued('profile');
  const [preferences] = useQueued('preferences');
  return useMemo(
    () => ({
      uid,
      account: saved.account,
      profile: profile ? { ...saved.profile, ...profile.payload } : saved.profile,
      preferences: { ...saved.preferences, ...preferences?.payload },
    }),
    [uid, saved, profile, preferences],
  );
}
