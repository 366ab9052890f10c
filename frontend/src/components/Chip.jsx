import { ScrollView, StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '../constants/theme.js';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

/** One choice of a short list. `role` is `radio`, `checkbox`, or `button` for a chip that opens a sheet. */
export function Chip({ label, icon, picture, after, selected = false, role = 'radio', style, ...props }) {
  const ink = selected ? 'white' : 'body';
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...props}
    >
      {picture ?? (icon && <Icon name={icon} size={18} color={ink} />)}
      <Text bold variant="caption" color={ink}>
        {label}
      </Text>
      {after && <Icon name={after} size={16} color={ink} />}
    </Touchable>
  );
}

/** Pick one of `{ value, label, icon?, picture? }`, in a row that scrolls out to the screen's edges. */
export function ChipRow({ label, options, value, onChange, children }) {
  return (
    <ScrollView
      horizontal
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.row}
    >
      {options.map(({ value: option, ...chip }) => (
        <Chip key={String(option)} {...chip} selected={option === value} onPress={() => onChange(option)} />
      ))}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.green, backgroundColor: colors.green },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  row: { gap: space.sm, paddingHorizontal: space.lg },
});
