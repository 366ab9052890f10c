import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Artwork } from '../../components/Artwork.jsx';
import { IconButton, Row, Stack, Text, Touchable } from '../../components/index.js';
import { PlayButton } from '../../components/PlayButton.jsx';
import { colors, space, TOUCH_TARGET } from '../../constants/theme.js';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen.js';
import { useT } from '../../i18n/language.js';
import { trackLook } from './kinds.js';
import { PlayerSheet } from './PlayerSheet.jsx';
import { useListening } from './useListening.js';

function statusOf(t, { live }, phase) {
  if (phase === 'reconnecting') return { tone: 'warn', label: t('media.reconnecting') };
  if (phase === 'loading' || phase === 'waiting') return { tone: 'neutral', label: t('common.loading') };
  return live && phase === 'playing' ? { tone: 'danger', label: t('media.live') } : null;
}

function ProgressLine({ player }) {
  const percent = useStore(
    player.store,
    ({ position, duration }) => duration && Math.round((position / duration) * 100),
  );
  return <View style={[styles.progress, { width: `${percent}%` }]} />;
}

function Bar({ track, player, close }) {
  const t = useT();
  const [expanded, setExpanded] = useState(false);
  const phase = useStore(player.store, (state) => state.phase);
  const error = useStore(player.store, (state) => state.error);
  const status = statusOf(t, track, phase);
  const caption = error ? t.error(error) : (status?.label ?? track.by);
  return (
    <View role="region" aria-label={t('media.nowPlaying')} style={styles.dock}>
      <ProgressLine player={player} />
      <Row gap="none" style={styles.bar}>
        <Touchable
          label={`${track.title}, ${caption}`}
          onPress={() => setExpanded(true)}
          style={styles.track}
        >
          <Artwork url={track.thumbUrl} size={40} {...trackLook(track)} />
          <Stack grow gap="none">
            <Text bold variant="caption" color="onForest" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {track.title}
            </Text>
            <Text
              aria-live="polite"
              variant="caption"
              color="onForestSoft"
              numberOfLines={error ? undefined : 1}
              maxFontSizeMultiplier={1.4}
            >
              {caption}
            </Text>
          </Stack>
        </Touchable>
        <PlayButton phase={phase} ground="lime" ink="forest" onPress={player.toggle} />
        <IconButton icon="close" color="onForestSoft" label={t('media.stop')} onPress={close} />
      </Row>
      <PlayerSheet
        visible={expanded}
        onClose={() => setExpanded(false)}
        track={track}
        player={player}
        status={status}
      />
    </View>
  );
}

/** Under every screen while an episode or a station is on. A tap opens the full controls. */
export function MiniPlayer() {
  const { track, player, close } = useListening();
  const typing = useKeyboardOpen();
  return track && !typing ? <Bar track={track} player={player} close={close} /> : null;
}

const styles = StyleSheet.create({
  dock: { backgroundColor: colors.forest },
  progress: { height: 3, maxWidth: '100%', backgroundColor: colors.lime },
  bar: { paddingTop: 3, paddingBottom: 6 },
  track: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
  },
});
