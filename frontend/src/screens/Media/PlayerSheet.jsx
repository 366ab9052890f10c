import { formatDuration } from '@haatbaat/domain/dates.js';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Artwork } from '../../components/Artwork.jsx';
import {
  Button,
  ChipRow,
  ErrorNotice,
  PictureRow,
  Pill,
  Row,
  Sheet,
  Stack,
  Text,
} from '../../components/index.js';
import { PlayButton } from '../../components/PlayButton.jsx';
import { SeekBar } from '../../components/SeekBar.jsx';
import { useT } from '../../i18n/language.js';
import { dataCost, trackLook } from './kinds.js';

const SKIP_SECONDS = 15;
const RATES = [0.75, 1, 1.25, 1.5, 2].map((value) => ({ value, label: `${value}×` }));

function Timeline({ position, duration, onSeek }) {
  return (
    <Stack gap="none">
      <SeekBar position={position} duration={duration} onSeek={onSeek} />
      <Row spread aria-hidden>
        <Text variant="caption" color="secondary">
          {formatDuration(position)}
        </Text>
        <Text variant="caption" color="secondary">
          {duration > 0 && formatDuration(duration)}
        </Text>
      </Row>
    </Stack>
  );
}

function Controls({ track, player, status }) {
  const t = useT();
  const { phase, position, duration, rate, error } = useStore(player.store);
  const cost = dataCost(t, track);
  const skip = (direction, icon, label) =>
    !track.live && (
      <Button
        kind="neutral"
        icon={icon}
        label={String(SKIP_SECONDS)}
        spokenLabel={t(label, { seconds: SKIP_SECONDS })}
        disabled={duration === 0}
        onPress={() => player.seek(position + direction * SKIP_SECONDS)}
      />
    );

  return (
    <>
      <PictureRow gap="xs" picture={<Artwork url={track.thumbUrl} size={80} {...trackLook(track)} />}>
        <Text variant="heading">{track.title}</Text>
        <Row wrap gap="xs">
          {status && <Pill dot {...status} />}
          {cost && <Pill icon="cellular" label={cost} />}
        </Row>
      </PictureRow>
      <ErrorNotice error={error} />
      {!track.live && <Timeline position={position} duration={duration} onSeek={player.seek} />}
      <Row gap="xl" style={styles.transport}>
        {skip(-1, 'play-back', 'media.skipBack')}
        <PlayButton phase={phase} size={72} onPress={player.toggle} />
        {skip(1, 'play-forward', 'media.skipForward')}
      </Row>
      {!track.live && (
        <Stack gap="xs">
          <Text bold variant="caption" color="secondary">
            {t('media.speed')}
          </Text>
          <ChipRow label={t('media.speed')} options={RATES} value={rate} onChange={player.setRate} />
        </Stack>
      )}
    </>
  );
}

export function PlayerSheet({ visible, onClose, ...playing }) {
  return (
    <Sheet visible={visible} title={playing.track.by} onClose={onClose}>
      <Controls {...playing} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  transport: { justifyContent: 'center' },
});
