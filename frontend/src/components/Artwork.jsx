import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { radius, tones } from '../constants/theme.js';
import { useLightMode } from '../hooks/useNetwork.js';
import { Icon } from './Icon.jsx';

function Picture({ url }) {
  return useLightMode() ? null : (
    <Image source={url} recyclingKey={url} accessibilityLabel="" style={StyleSheet.absoluteFill} />
  );
}

/** A square tile with an icon, under the picture at `url` where there is one and data to spare. */
export function Artwork({ url, icon, tone = 'good', size = 64 }) {
  const { ink, ground } = tones[tone];
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor: ground }]}>
      <View style={[styles.disc, { backgroundColor: ink }]} />
      <Icon name={icon} size={size / 2} color={ink} />
      {url ? <Picture url={url} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radius.control },
  disc: {
    position: 'absolute',
    top: '-25%',
    right: '-25%',
    width: '75%',
    height: '75%',
    borderRadius: radius.pill,
    opacity: 0.1,
  },
});
