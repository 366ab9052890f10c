import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, space, tones, TOUCH_TARGET } from '../constants/theme.js';
import { Badge } from './Badge.jsx';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

const KINDS = {
  primary: { ink: colors.white, ground: colors.green },
  secondary: tones.good,
  danger: tones.danger,
  neutral: tones.neutral,
  plain: { ink: colors.green },
};
const DISABLED = { ink: colors.secondary, ground: colors.hairline };

/** `primary` is a screen's one main action. A `compact` button is as wide as its label. */
export function Button({
  label,
  icon,
  kind = 'primary',
  compact,
  busy,
  disabled,
  spokenLabel,
  style,
  ...props
}) {
  const { ink, ground } = disabled ? DISABLED : KINDS[kind];
  return (
    <Touchable
      label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        compact && styles.compact,
        kind !== 'plain' && { backgroundColor: ground },
        style,
      ]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text bold center variant={compact ? 'caption' : 'body'} color={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  icon,
  label,
  color = 'body',
  size = 24,
  badge,
  filled,
  disabled,
  style,
  ...props
}) {
  return (
    <Touchable
      label={badge ? `${label}, ${badge}` : label}
      disabled={disabled}
      style={[styles.round, filled && styles.filled, disabled && styles.faded, style]}
      {...props}
    >
      <Icon name={icon} size={size} color={filled ? 'white' : color} />
      <Badge count={badge} style={styles.badge} />
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' };
const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
  },
  round: { ...centred, width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: radius.pill },
  filled: { backgroundColor: colors.green },
  faded: { opacity: 0.4 },
  badge: { position: 'absolute', top: 2, right: 0 },
});
