import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../constants/theme.js';

export function ProgressBar({ label, fraction, style }) {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.rule },
  done: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.green },
});
