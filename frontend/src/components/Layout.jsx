import { StyleSheet, View } from 'react-native';
import { colors, space } from '../constants/theme.js';

/** Children side by side. `gap` is a key of `space`, or `none`. */
export function Row({ gap = 'sm', align = 'center', spread, wrap, grow, style, ...props }) {
  const layout = [
    styles.row,
    { gap: space[gap], alignItems: align },
    spread && styles.spread,
    wrap && styles.wrap,
  ];
  return <View style={[layout, grow && styles.grow, style]} {...props} />;
}

/** Children one under another. */
export function Stack({ gap = 'md', align, grow, style, ...props }) {
  return <View style={[{ gap: space[gap], alignItems: align }, grow && styles.grow, style]} {...props} />;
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
