import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card, Icon, IconDisc, LinkRow, Stack, Text } from '../../components/index.js';
import { colors, space } from '../../constants/theme.js';
import { useMember } from '../../hooks/useMember.js';
import { useSaved } from '../../hooks/useSaved.js';
import { useT } from '../../i18n/language.js';
import { atAGlance, expertQueue, ownQuestions, QUEUES } from '../../services/forums/resources.js';
import { QuestionCard } from './QuestionCard.jsx';
import { useWithUnsent } from './useOwnQuestions.js';

const MAX_NEWS = 2;

function AskBanner({ onPress }) {
  const t = useT();
  return (
    <Card label={t('forums.askExpert')} onPress={onPress} style={styles.banner}>
      <IconDisc name="mic" size={56} />
      <Stack grow gap="none">
        <Text variant="heading" color="white" maxFontSizeMultiplier={1.4}>
          {t('forums.askExpert')}
        </Text>
        <Text variant="caption" color="white" maxFontSizeMultiplier={1.4}>
          {t('forums.askExpertHint')}
        </Text>
      </Stack>
      <Icon name="chevron-forward" size={20} color="white" />
    </Card>
  );
}

function QueueLink({ onPress }) {
  const t = useT();
  const totals = {
    own: useSaved(expertQueue('own')).data?.total,
    general: useSaved(expertQueue('general')).data?.total,
  };
  const hint = QUEUES.filter((queue) => totals[queue] > 0)
    .map((queue) => `${t(`forums.queue.${queue}`)}: ${totals[queue]}`)
    .join(' · ');
  return (
    <LinkRow
      icon="ribbon"
      tone="info"
      title={t('forums.queue.title')}
      hint={hint}
      badge={totals.own}
      onPress={onPress}
    />
  );
}

/** The top of the Forums tab: the way to ask, and the member's questions that need a look. */
export function Shortcuts() {
  const t = useT();
  const { navigate } = useNavigation();
  const { account } = useMember();
  const own = useWithUnsent(useSaved(atAGlance(ownQuestions)).data?.items ?? []);
  const news = own.filter(({ unread, unsent }) => unread || unsent);
  return (
    <>
      <AskBanner onPress={() => navigate('AskQuestion')} />
      <Card style={styles.links}>
        {account.role === 'expert' && <QueueLink onPress={() => navigate('ExpertQueue')} />}
        <LinkRow
          icon="chatbubble-ellipses"
          title={t('forums.mine')}
          badge={news.filter(({ unread }) => unread).length}
          onPress={() => navigate('MyQuestions')}
        />
      </Card>
      {news.slice(0, MAX_NEWS).map((question) => (
        <QuestionCard key={question.id} question={question} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    backgroundColor: colors.green,
  },
  links: { padding: space.md },
});
