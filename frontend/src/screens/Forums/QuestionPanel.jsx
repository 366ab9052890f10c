import { cropName } from '@haatbaat/domain/crops/index.js';
import { formatMoment } from '@haatbaat/domain/dates.js';
import { AuthorLine } from '../../components/AuthorLine.jsx';
import { Card, Divider, Notice, Pill, Row, Stack, Text } from '../../components/index.js';
import { ListenButton } from '../../components/ListenButton.jsx';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { Votes } from './Votes.jsx';
import { MenuButton, WritingContent } from './Writing.jsx';
import { WrittenText } from './WrittenText.jsx';

function Tags({ question: { cropTag, problem } }) {
  const t = useT();
  if (!cropTag && !problem) return null;
  return (
    <Row wrap>
      {cropTag && <Pill tone="good" icon="leaf" label={cropName(t, cropTag)} />}
      {problem && <Pill tone="warn" icon="medkit" label={t(`forums.problems.${problem}`)} />}
    </Row>
  );
}

function FollowUp({ followUp, onMenu }) {
  const t = useT();
  const { now } = useSession();
  return (
    <Stack gap="xs">
      <Divider />
      <Row spread>
        <Text bold variant="caption" color="secondary">
          {t('forums.addedAt', { time: formatMoment(t, followUp.createdAt, now()) })}
        </Text>
        <MenuButton writing={followUp} onPress={() => onMenu('answer', followUp)} />
      </Row>
      <WritingContent writing={followUp} />
    </Stack>
  );
}

/** The question, with what its asker has added since. */
export function QuestionPanel({ question, followUps, asker, onVote, onMenu }) {
  const t = useT();
  if (question.deleted) {
    return (
      <Card>
        <Notice tone="neutral" icon="trash-outline" text={t('forums.deletedQuestion')} />
        <Tags question={question} />
      </Card>
    );
  }
  const spoken = [question.title, question.body, ...followUps.map(({ body }) => body)]
    .filter(Boolean)
    .join('\n');
  return (
    <Card role="region" aria-label={t('forums.question')}>
      <AuthorLine
        compact
        uid={question.authorId}
        member={asker}
        time={question.createdAt}
        after={<MenuButton writing={question} onPress={() => onMenu('question', question)} />}
      />
      <WrittenText bold selectable language={question.language} role="heading" variant="heading">
        {question.title}
      </WrittenText>
      <Tags question={question} />
      <WritingContent writing={question} />
      {followUps.map((followUp) => (
        <FollowUp key={followUp.id} followUp={followUp} onMenu={onMenu} />
      ))}
      {!question.queued && (
        <Row wrap spread>
          <Votes item={question} onVote={(pressed) => onVote('question', question, pressed)} />
          <ListenButton text={spoken} language={question.language} />
        </Row>
      )}
    </Card>
  );
}
