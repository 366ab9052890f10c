import { EmptyState, Heading, Notice, PagedList, SavedView, Screen } from '../../components/index.js';
import { ReportSheet } from '../../components/ReportSheet.jsx';
import { useMember } from '../../hooks/useMember.js';
import { useOnline } from '../../hooks/useNetwork.js';
import { useT } from '../../i18n/language.js';
import { toast } from '../../stores/feedback.js';
import { AnswerCard } from './AnswerCard.jsx';
import { QuestionPanel } from './QuestionPanel.jsx';
import { ReplyBox } from './ReplyBox.jsx';
import { useThreadMenus } from './useThreadMenus.js';

/** Draws a useThread result. The other props are for an expert who is working through a queue. */
export function Thread({ thread, notice, sendLabel, otherActions, onSent }) {
  const t = useT();
  const online = useOnline();
  const { uid, account, profile } = useMember();
  const { paged, question, isAsker, acceptedId } = thread;
  const menus = useThreadMenus(paged);
  const cardOf = ({ authorId }) => (authorId === uid ? profile : paged.members[authorId]);

  if (!question) {
    return (
      <Screen footer={otherActions}>
        <SavedView saved={paged} />
        {thread.unsent.map((answer) => (
          <AnswerCard key={answer.id} answer={answer} author={profile} />
        ))}
      </Screen>
    );
  }

  function confirmSent() {
    if (!online) toast(t('common.savedForLater'));
    else if (!onSent) toast(t('common.sending'), { tone: 'info' });
    onSent?.();
  }
  const isOpen = !question.queued && !question.deleted && !question.hidden;
  const replyBox = isOpen && !account.suspended && (
    <ReplyBox
      key={question.id}
      questionId={question.id}
      seenUntil={thread.seenUntil}
      cropTag={question.cropTag}
      label={t(isAsker ? 'forums.addMore' : 'forums.yourAnswer')}
      mayAttachProduct={account.role === 'expert' && !isAsker}
      sendLabel={sendLabel}
      otherActions={otherActions}
      onSent={confirmSent}
    />
  );
  const header = (
    <>
      {notice}
      {question.hidden && <Notice tone="danger" text={t('forums.hiddenNotice')} />}
      {isAsker && question.waitingSince > 0 && <Notice tone="good" text={t('forums.waitingNotice')} />}
      <QuestionPanel
        question={question}
        followUps={thread.followUps}
        asker={cardOf(question)}
        onVote={thread.vote}
        onMenu={menus.open}
      />
      {question.answerCount > 0 && (
        <Heading icon="chatbubbles" text={t('forums.answers', { count: question.answerCount })} />
      )}
    </>
  );
  const renderAnswer = (answer) => (
    <AnswerCard
      answer={answer}
      author={cardOf(answer)}
      accepted={answer.id === acceptedId}
      onAccept={isAsker ? thread.accept : null}
      onVote={thread.vote}
      onMenu={menus.open}
    />
  );
  return (
    <Screen scroll={Boolean(question.queued)} footer={replyBox || otherActions}>
      {question.queued ? (
        header
      ) : (
        <PagedList
          paged={paged}
          items={thread.answers}
          header={header}
          renderItem={renderAnswer}
          empty={
            <EmptyState
              icon="chatbubbles-outline"
              title={t('forums.noAnswers')}
              hint={t(isAsker ? 'forums.addMoreHint' : 'forums.noAnswersHint')}
            />
          }
        />
      )}
      <ReportSheet target={menus.reporting} onClose={menus.closeReport} />
    </Screen>
  );
}
