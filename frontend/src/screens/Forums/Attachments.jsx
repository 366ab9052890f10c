// The photo and the recording of a draft, each with a way to take it out.
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { IconButton, Row, Text } from '../../components/index.js';
import { VoicePlayer } from '../../components/VoicePlayer.jsx';
import { colors, radius, space, TOUCH_TARGET } from '../../constants/theme.js';
import { useKeptUri } from '../../hooks/useKeptUri.js';
import { useT } from '../../i18n/language.js';

export function Attached({ name, onRemove, children }) {
  const t = useT();
  return (
    <Row style={styles.attached}>
      <Row grow>{children}</Row>
      <IconButton
        icon="trash-outline"
        color="danger"
        label={`${t('common.remove')}: ${name}`}
        onPress={onRemove}
      />
    </Row>
  );
}

export function AttachedVoice({ voice, onRemove }) {
  const t = useT();
  const uri = useKeptUri(voice);
  return (
    <Attached name={t('media.voice.note')} onRemove={onRemove}>
      {uri && <VoicePlayer key={uri} uri={uri} durationSec={voice.durationSec} style={styles.player} />}
    </Attached>
  );
}

export function AttachedPhoto({ photo, onRemove }) {
  const t = useT();
  return (
    <Attached name={t('forums.photo')} onRemove={onRemove}>
      <Image source={useKeptUri(photo.thumbnail)} accessibilityLabel="" style={styles.photo} />
      <Text color="body">{t('forums.photo')}</Text>
    </Attached>
  );
}

const styles = StyleSheet.create({
  attached: { padding: space.xs, borderRadius: radius.control, backgroundColor: colors.wash },
  player: { flex: 1 },
  photo: { width: 64, height: TOUCH_TARGET, borderRadius: radius.chip },
});
