import { StyleSheet } from 'react-native';
import { Row, Text, Touchable } from '../../components/index.js';
import { colors, space } from '../../constants/theme.js';

/** Views of one list, as `{ value, label, mark?, spokenLabel? }`. */
export function Tabs({ options, value, onChange }) {
  return (
    <Row wrap role="tablist" gap="none" style={styles.tabs}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.spokenLabel}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Text bold variant="caption" color={selected ? 'green' : 'secondary'}>
              {option.label}
            </Text>
            {option.mark}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.xs, borderBottomWidth: 1, borderBottomColor: colors.rule },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 42,
    paddingHorizontal: space.md,
    outlineOffset: -2,
  },
  selected: { boxShadow: `inset 0 -2px 0 ${colors.green}` },
});
