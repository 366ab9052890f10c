import { useEffect, useState } from 'react';
import { usePaged } from '../../hooks/usePaged.js';
import { useQueued } from '../../hooks/useQueued.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { changeInLists, dropFromLists } from '../../services/feed/openLists.js';
import { postPage } from '../../services/feed/resources.js';
import { commentsWithUnsent, FEED_KINDS, withUnsent } from '../../services/feed/unsent.js';
import { useOnSent } from './useOnSent.js';
import { useWithOwnCard } from './useWithOwnCard.js';

/** usePaged for a post's comments, with the `post` itself. Both show the member's unsent writes. */
export function usePost(postId) {
  const session = useSession();
  const paged = usePaged(postPage(postId, useT().language));
  const queued = useQueued(...FEED_KINDS);
  const members = useWithOwnCard(paged.members);
  const stored = paged.data?.post;

  useOnSent('membership', paged.refresh);
  useOnSent('deleteComment', ({ commentId }) =>
    paged.changeItems((comments) => comments.filter(({ id }) => id !== commentId)),
  );

  // The lists behind this screen take over what has been learnt since it opened.
  const [openedAt] = useState(session.now);
  const learnt = paged.savedAt > openedAt ? stored : null;
  useEffect(() => {
    if (!learnt) return;
    const { id, closed, likes, liked, comments } = learnt;
    if (closed) dropFromLists(session, (post) => post.id === id);
    else changeInLists(session, id, (post) => ({ ...post, likes, liked, comments }));
  }, [session, learnt]);

  return {
    ...paged,
    members,
    post: stored && (withUnsent(stored, queued) ?? { id: postId, closed: true }),
    // A card saved from a list says nothing of the comments: they are still to load.
    data: paged.data?.isPreview ? undefined : paged.data,
    savedAt: paged.data?.isPreview ? undefined : paged.savedAt,
    items: commentsWithUnsent(session.uid, postId, paged.items, queued),
  };
}
