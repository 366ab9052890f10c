import { voteAfterPress, withVote } from '@haatbaat/domain/forums/votes.js';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useCached } from '../../hooks/useCached.js';
import { usePaged } from '../../hooks/usePaged.js';
import { usePolling } from '../../hooks/usePolling.js';
import { useQueued } from '../../hooks/useQueued.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { acceptAnswer, castVote, markRead } from '../../services/forums/marks.js';
import { ownQuestions, thread } from '../../services/forums/resources.js';

/** Votes show at once. The screen remembers them too, since only the first page of answers is saved. */
function useVotes(questionId) {
  const session = useSession();
  const queued = useQueued('vote');
  const [known, setKnown] = useState({ values: {} });
  if (known.queued !== queued) {
    const latest = queued.map(({ payload, state }) => [
      payload.targetId,
      state === 'pending' ? payload.value : null,
    ]);
    setKnown({ queued, values: { ...known.values, ...Object.fromEntries(latest) } });
  }
  return {
    counted: (item) => withVote(item, known.values[item.id] ?? item.myVote ?? 0),
    vote: (targetType, { id, myVote }, pressed) =>
      castVote(session, { questionId, targetType, targetId: id, value: voteAfterPress(myVote, pressed) }),
  };
}

/** An asker who stays on their question sees the answer arrive, and it stops being news. */
function useAskersWatch(paged, isAsker) {
  const session = useSession();
  const { id, waitingSince } = paged.data?.question ?? {};
  const inView = useIsFocused() && isAsker;
  const isNews = useCached(ownQuestions.key)?.value.items.some((own) => own.id === id && own.unread);

  useEffect(() => {
    if (inView && isNews) markRead(session, id);
  }, [session, inView, isNews, id]);

  usePolling(paged, isAsker && waitingSince);
}

/** A question with its follow-ups and answers, and everything about it that the member has not sent yet. */
export function useThread(questionId) {
  const session = useSession();
  const { language } = useT();
  const isHere = ({ payload }) => payload.questionId === questionId;
  const asWriting = (item) => ({
    ...item.payload,
    id: item.id,
    authorId: session.uid,
    createdAt: item.createdAt,
    queued: item,
  });

  const unsentQuestion = useQueued('question').find(({ id }) => id === questionId);
  const unsentChoice = useQueued('acceptAnswer').find(isHere);
  const paged = usePaged(unsentQuestion ? null : thread(questionId, language));
  const { counted, vote } = useVotes(questionId);

  const { question: stored, followUps = [] } = paged.data ?? {};
  const question = unsentQuestion ? asWriting(unsentQuestion) : stored && counted(stored);
  const isAsker = question?.authorId === session.uid;
  const unsent = useQueued('answer')
    .filter((item) => isHere(item) && ![...followUps, ...paged.items].some(({ id }) => id === item.id))
    .map(asWriting);
  useAskersWatch(paged, isAsker);

  return {
    paged,
    question,
    isAsker,
    unsent,
    followUps: isAsker ? [...followUps, ...unsent] : followUps,
    answers: [...(isAsker ? [] : unsent), ...paged.items.map(counted)],
    acceptedId: unsentChoice ? unsentChoice.payload.answerId : stored?.acceptedAnswerId,
    seenUntil: (followUps.at(-1) ?? stored)?.createdAt,
    vote,
    accept: (answerId) => acceptAnswer(session, { questionId, answerId }),
  };
}
