import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space } from '../constants/theme.js';
import { spacing } from './Layout.jsx';
import { Touchable } from './Touchable.jsx';

/** A white card. With `onPress` all of it is one button, so it should hold no other. */
export function Card({ gap = 'md', style, ...props }) {
  const Surface = props.onPress ? Touchable : View;
  return <Surface style={[styles.card, spacing(gap), style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: space.lg, borderRadius: radius.card, backgroundColor: colors.card, ...shadows.card },
});
