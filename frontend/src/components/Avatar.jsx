import { firstSyllable } from '@haatbaat/domain/text/length.js';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { radius, tones } from '../constants/theme.js';
import { useLoadable } from '../hooks/useLoadable.js';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';

const TONES = [tones.good, tones.warn, tones.info];

const toneOf = (name) =>
  TONES[[...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0) % TONES.length];

/** A photo over the first syllable of the name, or over `icon` for a group or a nameless member. */
export function Avatar({ name, photoUrl, icon = name ? null : 'person', size = 44 }) {
  const { ink, ground } = name ? toneOf(name) : tones.neutral;
  const photo = useLoadable()(photoUrl);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: ground }]}>
      {icon ? (
        <Icon name={icon} size={size / 2} color={ink} />
      ) : (
        <Text
          bold
          color={ink}
          maxFontSizeMultiplier={1}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.7 }}
        >
          {firstSyllable(name).toUpperCase()}
        </Text>
      )}
      {photo ? (
        <Image source={photo} recyclingKey={photo} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radius.pill },
});
