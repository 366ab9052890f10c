import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { Stack, Text } from '../../components/index.js';
import { VideoPlayer } from '../../components/VideoPlayer.jsx';
import { VoicePlayer } from '../../components/VoicePlayer.jsx';
import { colors, radius, space } from '../../constants/theme.js';
import { useLoadable } from '../../hooks/useLoadable.js';
import { useT } from '../../i18n/language.js';

/** What a member wrote, showed or said, in full. */
export function Content({ title, text, photoUrls, videoUrl, voiceUrl }) {
  const t = useT();
  const loadable = useLoadable();
  return (
    <Stack gap="sm" style={styles.quote}>
      {title ? <Text bold>{title}</Text> : null}
      {text ? <Text color="body">{text}</Text> : null}
      {photoUrls.filter(loadable).map((url) => (
        <Image
          key={url}
          source={url}
          accessibilityLabel={t('console.pictures')}
          contentFit="contain"
          style={styles.photo}
        />
      ))}
      {loadable(videoUrl) && <VideoPlayer uri={videoUrl} />}
      {loadable(voiceUrl) && <VoicePlayer uri={voiceUrl} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  quote: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.page },
  photo: { aspectRatio: 4 / 3 },
});
