import { formatDuration } from '@haatbaat/domain/dates.js';
import { StyleSheet } from 'react-native';
import { usePlayer } from '../hooks/usePlayer.js';
import { useT } from '../i18n/language.js';
import { openAudio } from '../services/playback/audioOutput.js';
import { Row, Stack } from './Layout.jsx';
import { ErrorNotice } from './Notice.jsx';
import { PlayButton } from './PlayButton.jsx';
import { SeekBar } from './SeekBar.jsx';
import { Text } from './Text.jsx';

/** A voice note, fetched on the first tap. `onDark` suits a green bubble. */
export function VoicePlayer({ uri, durationSec, onDark = false, style }) {
  const t = useT();
  const { player, phase, position, duration, error } = usePlayer(openAudio, { uri, durationSec });
  const ink = onDark ? 'white' : 'green';
  return (
    <Stack gap="xs" style={[styles.player, style]}>
      <Row>
        <PlayButton
          phase={phase}
          of={t('media.voice.note')}
          ground={ink}
          ink={onDark ? 'greenDeep' : 'white'}
          onPress={player.toggle}
        />
        <SeekBar
          position={position}
          duration={duration}
          color={ink}
          onSeek={player.seek}
          style={styles.bar}
        />
        <Text variant="caption" color={onDark ? 'white' : 'secondary'} maxFontSizeMultiplier={1.4}>
          {formatDuration(position || Math.round(duration))}
        </Text>
      </Row>
      <ErrorNotice error={error} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  player: { minWidth: 210 },
  bar: { flex: 1 },
});
