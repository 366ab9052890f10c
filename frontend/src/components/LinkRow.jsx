import { StyleSheet, View } from 'react-native';
import { colors, LARGE_TEXT_SCALE, radius, space, TOUCH_TARGET } from '../constants/theme.js';
import { useTextScale } from '../hooks/useTextScale';
import { Badge } from './Badge.jsx';
import { Icon, IconDisc } from './Icon.jsx';
import { PictureRow } from './PictureRow.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

/** A row that leads somewhere. `picture` replaces the icon's disc, and `after` the chevron. */
export function LinkRow({ icon, picture, tone, title, hint, badge, after, style, ...props }) {
  // With large text a tick stands above its words, and could be taken for the row before's.
  const isBoxed = useTextScale() >= LARGE_TEXT_SCALE && 'aria-checked' in props;
  return (
    <Touchable
      label={[title, hint, badge].filter(Boolean).join(', ')}
      style={[styles.row, isBoxed && styles.boxed, style]}
      {...props}
    >
      <PictureRow
        picture={picture ?? <IconDisc name={icon} tone={tone} />}
        after={
          <>
            <Badge count={badge} />
            {after ?? <Icon name="chevron-forward" size={20} color="secondary" />}
          </>
        }
      >
        <Text bold color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {hint ? (
          <Text variant="caption" color="secondary">
            {hint}
          </Text>
        ) : null}
      </PictureRow>
    </Touchable>
  );
}

export function CheckRow({ checked, ...props }) {
  const box = (
    <Icon name={checked ? 'checkbox' : 'square-outline'} size={28} color={checked ? 'green' : 'secondary'} />
  );
  return <LinkRow role="checkbox" aria-checked={checked} after={box} {...props} />;
}

/** The whole row is the switch, which is easier to hit than the system's small one. */
export function SwitchRow({ value, onChange, ...props }) {
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb}>{value && <Icon name="checkmark" size={16} color="green" />}</View>
    </View>
  );
  return (
    <LinkRow role="switch" aria-checked={value} onPress={() => onChange(!value)} after={track} {...props} />
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', minHeight: TOUCH_TARGET },
  boxed: {
    marginHorizontal: -space.sm,
    padding: space.sm - 1,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.inputBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.green },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.white,
  },
});
