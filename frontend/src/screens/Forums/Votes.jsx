import { StyleSheet } from 'react-native';
import { IconButton, Row, Text } from '../../components/index.js';
import { colors, radius } from '../../constants/theme.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';

const UP = { value: 1, icon: 'thumbs-up', color: 'green', label: 'forums.voteUp' };
const DOWN = { value: -1, icon: 'thumbs-down', color: 'danger', label: 'forums.voteDown' };

/** The score of a question or an answer, between its two vote buttons. */
export function Votes({ item: { score, myVote, authorId }, onVote }) {
  const t = useT();
  const isOwn = useSession().uid === authorId;
  const button = ({ value, icon, color, label }) => (
    <IconButton
      icon={myVote === value ? icon : `${icon}-outline`}
      color={myVote === value ? color : 'body'}
      size={22}
      label={myVote === value ? `${t(label)}, ${t('forums.yourVote')}` : t(label)}
      disabled={isOwn}
      onPress={() => onVote(value)}
    />
  );
  return (
    <Row gap="none" style={styles.votes}>
      {button(UP)}
      <Text bold center role="status" aria-label={t('forums.votes', { score })} style={styles.score}>
        {score}
      </Text>
      {button(DOWN)}
    </Row>
  );
}

const styles = StyleSheet.create({
  votes: { borderRadius: radius.pill, backgroundColor: colors.hairline },
  score: { minWidth: 20 },
});
