import { formatDuration } from '@haatbaat/domain/dates.js';
import { formatSize } from '@haatbaat/domain/files.js';
import { Image } from 'expo-image';
import { VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../constants/theme.js';
import { usePhone } from '../hooks/usePhone.js';
import { usePlayer } from '../hooks/usePlayer.js';
import { useT } from '../i18n/language.js';
import { openVideo } from '../services/playback/videoOutput.js';
import { useDevice } from '../stores/device.js';
import { Stack } from './Layout.jsx';
import { ErrorNotice } from './Notice.jsx';
import { PlayButton } from './PlayButton.jsx';
import { Text } from './Text.jsx';

const CAPTIONS = { loading: 'common.loading', reconnecting: 'media.reconnecting', failed: 'common.retry' };

/** Waits for the speed test, so that a slow link is never taken for a fast one. */
function AutoPlay({ player }) {
  const { speed } = usePhone().server;
  useEffect(() => {
    // A browser refuses to play on a page that has not been touched, as when it was opened by a link.
    if (useDevice.getState().dataSaver || navigator.userActivation?.hasBeenActive === false) return undefined;
    let stillWanted = true;
    speed.check().then((slow) => stillWanted && !slow && player.play());
    return () => {
      stillWanted = false;
      player.stop();
    };
  }, [player, speed]);
  return null;
}

/**
 * A video, from `uri` or from the uri that `load()` gives. Until it is tapped it shows its length and
 * size, and fetches nothing. `autoPlay` is ignored on a slow link and with data saver.
 */
export function VideoPlayer({
  uri,
  load,
  live,
  title,
  posterUrl,
  durationSec,
  sizeBytes,
  aspectRatio = 16 / 9,
  autoPlay = false,
  style,
}) {
  const t = useT();
  const { player, phase, output, error } = usePlayer(openVideo, { uri, load, live, durationSec });
  const facts = [durationSec && formatDuration(durationSec), sizeBytes && formatSize(sizeBytes)];
  const caption = CAPTIONS[phase] ? t(CAPTIONS[phase]) : facts.filter(Boolean).join(' · ');

  return (
    <Stack gap="sm" style={style}>
      <View style={[styles.frame, { aspectRatio }]}>
        {output && (
          <VideoView
            playsInline
            player={output.video}
            contentFit="contain"
            fullscreenOptions={{ enable: true }}
            style={styles.video}
          />
        )}
        {(!output || phase in CAPTIONS) && (
          <Stack gap="sm" align="center" style={styles.cover}>
            {posterUrl ? (
              <Image source={posterUrl} accessibilityLabel="" style={StyleSheet.absoluteFill} />
            ) : null}
            <PlayButton
              phase={phase}
              of={title ?? t('media.video')}
              size={64}
              ground="white"
              ink="forest"
              onPress={player.toggle}
            />
            {caption ? (
              <View style={styles.caption}>
                <Text bold aria-live="polite" variant="caption" color="white" maxFontSizeMultiplier={1.4}>
                  {caption}
                </Text>
              </View>
            ) : null}
          </Stack>
        )}
      </View>
      <ErrorNotice error={error} />
      {autoPlay && <AutoPlay player={player} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', overflow: 'hidden', borderRadius: radius.control, backgroundColor: colors.black },
  video: { width: '100%', height: '100%' },
  cover: { position: 'absolute', inset: 0, justifyContent: 'center', backgroundColor: colors.forestRaised },
  caption: {
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.forest,
  },
});
