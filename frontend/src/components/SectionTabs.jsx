import { StyleSheet, View } from 'react-native';
import { colors, space } from '../constants/theme.js';
import { useBarScale } from '../hooks/useBarScale.js';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

/** Two to four sections of one screen, as `{ value, label, icon }`, from edge to edge. */
export function SectionTabs({ options, value, onChange }) {
  const barScale = useBarScale();
  const maxScale = options.length > 3 ? barScale : 1.25;
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map(({ value: option, label, icon }) => {
        const selected = option === value;
        const color = selected ? 'green' : 'secondary';
        return (
          <Touchable
            key={option}
            role="tab"
            label={label}
            aria-selected={selected}
            onPress={() => onChange(option)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Icon name={icon} size={20} color={color} />
            <Text bold center variant="caption" color={color} maxFontSizeMultiplier={maxScale}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingTop: 6,
    paddingBottom: 2,
    borderBottomWidth: 3,
    borderBottomColor: colors.card,
  },
  selected: { borderBottomColor: colors.green },
});
