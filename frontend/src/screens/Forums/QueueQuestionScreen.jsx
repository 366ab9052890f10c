import { Button, EmptyState, ErrorState, Loading, Notice, SavedView } from '../../components/index.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { closeFollowUp, skipQuestion } from '../../services/forums/marks.js';
import { Thread } from './Thread.jsx';
import { useQueueRound } from './useExpertQueue.js';
import { useThread } from './useThread.js';

function Turn({ queue, questionId, onDone }) {
  const t = useT();
  const session = useSession();
  const thread = useThread(questionId);
  const { question, seenUntil } = thread;

  async function skip() {
    // The general queue is the last resort, so a question that is skipped there stays in it.
    if (queue === 'own') await skipQuestion(session, { questionId });
    onDone();
  }
  const noReply = {
    label: t('forums.queue.noReply'),
    icon: 'checkmark-done',
    onPress: () => closeFollowUp(session, { questionId, seenUntil }).then(onDone),
  };
  const cameBack = question?.expertAnswered && question.waitingSince > 0;
  return (
    <Thread
      thread={thread}
      notice={cameBack && <Notice icon="arrow-undo" text={t('forums.queue.cameBack')} action={noReply} />}
      sendLabel={t('forums.queue.sendAndNext')}
      otherActions={
        <Button
          compact
          kind="neutral"
          icon="play-skip-forward"
          label={t('forums.queue.skip')}
          onPress={skip}
        />
      }
      onSent={onDone}
    />
  );
}

/** One question of an expert's queue after another. */
export function QueueQuestionScreen({ navigation, route }) {
  const t = useT();
  const { queue } = route.params;
  const { paged, questionId, goOn } = useQueueRound(queue, route.params.questionId);
  if (questionId) return <Turn key={questionId} queue={queue} questionId={questionId} onDone={goOn} />;
  if (paged.moreError) return <ErrorState error={paged.moreError} onRetry={paged.loadMore} />;
  if (paged.hasMore) return <Loading />;

  const back = {
    label: t('forums.queue.title'),
    icon: 'list',
    onPress: () => navigation.popTo('ExpertQueue'),
  };
  return (
    <SavedView saved={paged}>
      {() => <EmptyState icon="checkmark-done-outline" title={t('forums.queue.end')} action={back} />}
    </SavedView>
  );
}
