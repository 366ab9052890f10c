import { useEffect } from 'react';
import { useLatest } from '../../hooks/useLatest.js';
import { usePaged } from '../../hooks/usePaged.js';
import { useQueued } from '../../hooks/useQueued.js';
import { useSession } from '../../hooks/useSession.js';
import { openList } from '../../services/feed/openLists.js';
import { FEED_KINDS, postsWithUnsent } from '../../services/feed/unsent.js';
import { useOnSent } from './useOnSent.js';
import { useWithOwnCard } from './useWithOwnCard.js';

/** usePaged for posts, with the member's own writes shown at once. `belongs(post)` picks the new ones for this list. */
export function usePostList(resource, belongs) {
  const session = useSession();
  const paged = usePaged(resource);
  const queued = useQueued(...FEED_KINDS);
  const members = useWithOwnCard(paged.members);

  const latest = useLatest({ ...paged, key: resource.key, belongs });
  useEffect(() => openList(session, () => latest.current), [session, latest]);
  useOnSent('membership', paged.refresh);

  return { ...paged, members, items: postsWithUnsent(session.uid, paged.items, queued, belongs) };
}
