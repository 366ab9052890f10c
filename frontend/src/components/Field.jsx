import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../constants/theme.js';
import { Icon } from './Icon.jsx';
import { Row, Stack } from './Layout.jsx';
import { Text } from './Text.jsx';

/** The label above an input, and its error or hint below. */
export function Field({ label, icon, hint, error, children, style }) {
  return (
    <Stack gap="xs" style={style}>
      {label ? (
        <Row>
          {icon && <Icon name={icon} size={18} color="green" />}
          <Text bold color="body">
            {label}
          </Text>
        </Row>
      ) : null}
      {children}
      {error || hint ? (
        <Text role={error ? 'alert' : undefined} variant="caption" color={error ? 'danger' : 'secondary'}>
          {error || hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.green, outlineColor: colors.green, outlineWidth: 1, outlineStyle: 'solid' },
  faulty: { borderColor: colors.danger, outlineColor: colors.danger },
});
