import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../constants/theme.js';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';

/** A count in a dot, or nothing for zero. */
export function Badge({ count, color = 'danger', style }) {
  if (!count) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors[color] }, style]}>
      <Text bold variant="small" color="white" script="Latin" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

/** A short fact or status. Without an icon, `dot` marks it as a status. */
export function Pill({ label, tone = 'neutral', icon, dot, style }) {
  const { ink, ground } = tones[tone];
  return (
    <View style={[styles.pill, dot && styles.status, { backgroundColor: ground }, style]}>
      {dot && <View style={[styles.dot, { backgroundColor: ink }]} />}
      {icon && <Icon name={icon} size={15} color={ink} />}
      <Text bold variant="caption" color={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    flexShrink: 1,
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.chip,
  },
  status: { paddingHorizontal: 10, borderRadius: radius.control },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
