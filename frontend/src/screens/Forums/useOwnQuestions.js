import { useCached } from '../../hooks/useCached.js';
import { useQueued } from '../../hooks/useQueued.js';
import { useSaved } from '../../hooks/useSaved.js';
import { atAGlance, ownQuestions } from '../../services/forums/resources.js';

/** The cards of `questions`, headed by those still in the queue that `belongs` accepts. */
export function useWithUnsent(questions, belongs = () => true) {
  const unsent = useQueued('question')
    .filter(({ id, payload }) => belongs(payload) && !questions.some((question) => question.id === id))
    .map(({ id, payload, state, createdAt }) => ({
      ...payload,
      id,
      createdAt,
      voiceSec: payload.voice?.durationSec,
      unsent: true,
      refused: state === 'failed',
    }));
  return [...unsent.reverse(), ...questions];
}

/** For the tab's badge. It spends data only while a question of the member's is known to be waiting. */
export function useUnreadAnswerCount() {
  const questions = useCached(ownQuestions.key)?.value.items ?? [];
  useSaved(questions.some(({ waitingSince }) => waitingSince) ? atAGlance(ownQuestions) : null);
  return questions.filter(({ unread }) => unread).length;
}
