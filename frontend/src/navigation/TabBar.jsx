import { StyleSheet, View } from 'react-native';
import { Badge, Icon, Text, Touchable } from '../components/index.js';
import { colors, radius, space, TOUCH_TARGET } from '../constants/theme.js';
import { useBarScale } from '../hooks/useBarScale.js';
import { useT } from '../i18n/language.js';
import { TABS } from './routes.js';

const useNoBadge = () => 0;

function Tab({ label, icon, useBadge = useNoBadge, selected, onPress }) {
  const count = useBadge();
  const color = selected ? 'green' : 'secondary';
  return (
    <Touchable
      role="tab"
      label={count ? `${label}, ${count}` : label}
      aria-selected={selected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        <Icon name={selected ? icon : `${icon}-outline`} size={23} color={color} />
        <Badge count={count} style={styles.badge} />
      </View>
      <Text
        bold
        variant="small"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={useBarScale()}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A long label takes room from the short ones, where equal widths would cut it. */
export function TabBar({ state, navigation }) {
  const t = useT();

  function press({ key, name }) {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }
  return (
    <View role="tablist" style={styles.bar}>
      {TABS.map(({ name, label, icon, useBadge }, index) => (
        <Tab
          key={name}
          label={t(label)}
          icon={icon}
          useBadge={useBadge}
          selected={index === state.index}
          onPress={() => press(state.routes[index])}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.rule, backgroundColor: colors.card },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    minWidth: TOUCH_TARGET,
    paddingTop: 6,
    paddingBottom: space.xs,
  },
  pill: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.tint },
  badge: { position: 'absolute', top: -4, right: -2 },
});
