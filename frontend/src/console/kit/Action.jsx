import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../components/index.js';
import { colors, radius, space } from '../../constants/theme.js';

export const CONTROL_HEIGHT = 36;

export function Action({ kind = 'neutral', ...props }) {
  return (
    <Button compact kind={kind} style={[styles.action, kind === 'neutral' && styles.outlined]} {...props} />
  );
}

/** `title` gives the mouse the words that a screen reader gets. */
export function IconAction(props) {
  return (
    <span title={props.label}>
      <IconButton size={20} style={styles.icon} {...props} />
    </span>
  );
}

const styles = StyleSheet.create({
  action: {
    alignSelf: 'auto',
    flexShrink: 0,
    gap: 6,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
  },
  outlined: { borderWidth: 1, borderColor: colors.rule, backgroundColor: colors.card },
  icon: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
});
