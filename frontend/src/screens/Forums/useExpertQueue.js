import { useEffect, useState } from 'react';
import { useLatest } from '../../hooks/useLatest.js';
import { usePaged } from '../../hooks/usePaged.js';
import { useQueued } from '../../hooks/useQueued.js';
import { useSaved } from '../../hooks/useSaved.js';
import { useT } from '../../i18n/language.js';
import { atAGlance, expertQueue, thread } from '../../services/forums/resources.js';

/** usePaged for a queue, without the questions whose answer or skip is on its way. */
export function useExpertQueue(queue) {
  const paged = usePaged(expertQueue(queue));
  const dealtWith = useQueued('answer', 'skipQuestion', 'closeFollowUp');
  const stateOf = (id) => dealtWith.find(({ payload }) => payload.questionId === id)?.state;
  const items = paged.items
    .filter(({ id }) => stateOf(id) !== 'pending')
    .map((question) => ({ ...question, refused: stateOf(question.id) === 'failed' }));
  return { ...paged, items };
}

/** Works through a queue from `firstId`. `questionId` is null once no next question is at hand. */
export function useQueueRound(queue, firstId) {
  const { language } = useT();
  const paged = useExpertQueue(queue);
  const [{ questionId, passed }, setRound] = useState({ questionId: firstId, passed: [] });
  const nextId = paged.items.find(({ id }) => id !== questionId && !passed.includes(id))?.id;
  if (!questionId && nextId) setRound({ questionId: nextId, passed });

  // The next question and the next page are fetched while this one is being answered.
  useSaved(nextId ? atAGlance(thread(nextId, language)) : null);
  const needsPage = !nextId && paged.hasMore && !paged.loadingMore && !paged.moreError;
  const loadMore = useLatest(paged.loadMore);
  useEffect(() => {
    if (needsPage) loadMore.current();
  }, [needsPage, loadMore]);

  return { paged, questionId, goOn: () => setRound({ questionId: null, passed: [...passed, questionId] }) };
}
