import { formatDuration, formatMoment } from '@haatbaat/domain/dates.js';
import { findLanguage } from '@haatbaat/domain/languages.js';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { GroupPicture } from '../../components/GroupPicture.jsx';
import { Card, Pill, Remark, Row, Stack, Text } from '../../components/index.js';
import { space } from '../../constants/theme.js';
import { useSession } from '../../hooks/useSession.js';
import { useLoadable } from '../../hooks/useLoadable.js';
import { useTextScale } from '../../hooks/useTextScale';
import { useT } from '../../i18n/language.js';
import { WrittenText } from './WrittenText.jsx';

// With large text the title moves under the picture, so that a long word is not split.
const TITLE_WIDTH = 160;

/** The first of these that holds is the one thing that a card says about its question. */
const STATUSES = [
  { field: 'refused', text: 'common.notSent', tone: 'danger', icon: 'alert-circle' },
  { field: 'unsent', text: 'forums.status.unsent', tone: 'neutral', icon: 'time-outline' },
  { field: 'hidden', text: 'forums.status.hidden', tone: 'danger', icon: 'eye-off' },
  { field: 'unread', text: 'forums.status.unread', tone: 'danger', icon: 'notifications' },
  { field: 'followedUp', text: 'forums.status.followUp', tone: 'warn', icon: 'arrow-undo' },
  { field: 'acceptedAnswerId', text: 'forums.status.solved', tone: 'good', icon: 'checkmark-circle' },
  { field: 'expertAnswered', text: 'forums.status.expertAnswered', tone: 'info', icon: 'ribbon' },
  { field: 'waiting', text: 'forums.status.waiting', tone: 'warn', icon: 'hourglass-outline' },
];

/** A question in a list. In an expert's queue, where all of them wait, its time is when the wait began. */
export function QuestionCard({ question, inQueue, onPress }) {
  const t = useT();
  const navigation = useNavigation();
  const { now } = useSession();
  const textScale = useTextScale();
  const { id, cropTag, voiceSec, language, waitingSince, score = 0, answerCount = 0 } = question;
  const thumbUrl = useLoadable()(question.thumbUrl);

  const facts = {
    ...question,
    waiting: waitingSince && !inQueue,
    followedUp: waitingSince && question.expertAnswered,
  };
  const status = STATUSES.find(({ field }) => facts[field]);
  const title = question.deleted ? t('forums.deletedQuestion') : question.title;
  const when = formatMoment(t, inQueue ? waitingSince : question.createdAt, now());
  const details = language === t.language ? when : `${when} · ${findLanguage(language).name}`;
  const spoken = [
    title,
    status && t(status.text),
    t('forums.answers', { count: answerCount }),
    t('forums.votes', { score }),
    details,
  ];
  return (
    <Card
      gap="sm"
      label={spoken.filter(Boolean).join(', ')}
      onPress={onPress ?? (() => navigation.navigate('Question', { questionId: id }))}
      style={styles.card}
    >
      <Row wrap gap="md" align="flex-start">
        <GroupPicture group={{ cropId: cropTag }} size={56}>
          {thumbUrl && <Image source={thumbUrl} accessibilityLabel="" style={StyleSheet.absoluteFill} />}
        </GroupPicture>
        <Stack gap="none" style={[styles.title, { flexBasis: TITLE_WIDTH * textScale }]}>
          <WrittenText
            bold
            language={question.deleted ? t.language : language}
            color={question.deleted ? 'secondary' : 'text'}
          >
            {title}
          </WrittenText>
          <Text variant="small" color="secondary">
            {details}
          </Text>
        </Stack>
      </Row>
      <Row wrap spread>
        <Row wrap gap="md">
          <Remark icon="thumbs-up-outline" text={score} />
          <Remark icon="chatbubble-outline" text={answerCount} />
          {voiceSec > 0 && <Remark icon="mic" color="green" text={formatDuration(voiceSec)} />}
        </Row>
        {status && <Pill tone={status.tone} icon={status.icon} label={t(status.text)} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  title: { flexGrow: 1, flexShrink: 1 },
});
