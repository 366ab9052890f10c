import { useKeptUri } from '../../hooks/useKeptUri.js';
import { useMember } from '../../hooks/useMember.js';
import { useQueued } from '../../hooks/useQueued.js';

/** The member's photo, which may still be waiting to upload. */
export function useOwnPhoto() {
  const { profile } = useMember();
  const [unsent] = useQueued('profilePhoto');
  const unsentUri = useKeptUri(unsent?.payload.photo);
  return unsent ? unsentUri : profile?.photoUrl;
}
