import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_LOOKS } from '../constants/catalogue.js';
import { radius } from '../constants/theme.js';
import { useLightMode } from '../hooks/useNetwork.js';
import { Icon } from './Icon.jsx';

// Keeps a DiscountTag off the pack.
const TAG_ROOM = 12;

const UnlessLightMode = ({ children }) => (useLightMode() ? null : children);

/**
 * A pack on its category's tint, with the category's icon until the picture comes.
 * A `large` picture is not fetched on a slow link or with data saver on.
 * `sharpUri` replaces `uri` once it has come.
 */
export function ProductPicture({
  uri,
  sharpUri,
  category,
  size = 64,
  large = false,
  tagged = false,
  onLoad,
  style,
}) {
  const { icon, ink, ground } = CATEGORY_LOOKS[category] ?? CATEGORY_LOOKS.other;
  const [loaded, setLoaded] = useState(null);
  const headroom = tagged ? TAG_ROOM : 0;
  const picture = uri ? (
    <Image
      source={sharpUri || uri}
      placeholder={sharpUri ? { uri } : null}
      placeholderContentFit="contain"
      recyclingKey={uri}
      accessibilityLabel=""
      contentFit="contain"
      onLoad={() => {
        setLoaded(uri);
        onLoad?.();
      }}
      style={[StyleSheet.absoluteFill, { top: headroom }]}
    />
  ) : null;
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size + headroom, backgroundColor: ground }, style]}
    >
      {(!uri || (loaded !== uri && !sharpUri)) && <Icon name={icon} size={size * 0.4} color={ink} />}
      {large && picture ? <UnlessLightMode>{picture}</UnlessLightMode> : picture}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radius.control },
});
