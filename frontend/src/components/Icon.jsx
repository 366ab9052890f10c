import createIconSet from '@expo/vector-icons/createIconSet';
import { StyleSheet, View } from 'react-native';
import glyphs from '../../assets/fonts/icons.json' with { type: 'json' };
import font from '../../assets/fonts/icons.ttf';
import { radius, tones } from '../constants/theme.js';
import { inkOf } from './Text.jsx';

// Only the Ionicons that the app names. After naming a new one, run `npm run fonts`.
const Ionicons = createIconSet(glyphs, 'icons', font);

export const loadIcons = Ionicons.loadFont;

/** An Ionicon. The label beside it, or its button's label, speaks for it. */
export function Icon({ name, size = 22, color = 'body', style }) {
  return <Ionicons aria-hidden name={name} size={size} color={inkOf(color)} style={style} />;
}

export function IconDisc({ name, size = 44, tone = 'good' }) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tones[tone].ground }]}>
      <Icon name={name} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
