import { StyleSheet, View } from 'react-native';
import { colors, space } from '../constants/theme.js';
import { sharedStyle } from './sharedStyle.js';

export const spacing = sharedStyle((gap, align) => ({
  gap: space[gap],
  ...(align && { alignItems: align }),
}));

/** Children side by side. `gap` is a key of `space`, or `none`. */
export function Row({ gap = 'sm', align = 'center', spread, wrap, grow, style, ...props }) {
  const layout = [styles.row, spacing(gap, align), spread && styles.spread, wrap && styles.wrap];
  return <View style={[layout, grow && styles.grow, style]} {...props} />;
}

/** Children one under another. */
export function Stack({ gap = 'md', align, grow, style, ...props }) {
  return <View style={[spacing(gap, align), grow && styles.grow, style]} {...props} />;
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  divider: { height: 1, backgroundColor: colors.rule },
});
