import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../../components/index.js';
import { colors, space, TOUCH_TARGET } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { useStatusText, useSwitchboard } from './useCall.js';

function Bar({ call, onPress }) {
  const label = useT()('calls.backToCall');
  const text = `${label} · ${useStatusText(call)}`;
  return (
    <Touchable label={label} onPress={onPress} style={styles.bar}>
      <Icon name="call" size={20} color="white" />
      <Text bold variant="caption" color="white">
        {text}
      </Text>
    </Touchable>
  );
}

/** Under every screen while a call goes on out of sight. */
export function CallDock() {
  const { call, minimised, restore } = useSwitchboard();
  return call && minimised ? <Bar call={call} onPress={restore} /> : null;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    backgroundColor: colors.green,
  },
});
