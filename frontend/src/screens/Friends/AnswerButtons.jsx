import { StyleSheet } from 'react-native';
import { Button, Row } from '../../components/index.js';
import { useT } from '../../i18n/language.js';

/** Accept or decline a request. `friendship` is a useFriendship result. */
export function AnswerButtons({ friendship }) {
  const t = useT();
  const { accept, decline, busy } = friendship;
  return (
    <Row wrap>
      <Button
        icon="checkmark"
        label={t('friends.accept')}
        busy={busy}
        onPress={accept}
        style={styles.answer}
      />
      <Button
        kind="neutral"
        icon="close"
        label={t('friends.decline')}
        disabled={busy}
        onPress={decline}
        style={styles.answer}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  answer: { flexGrow: 1 },
});
