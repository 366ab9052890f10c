import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, TOUCH_TARGET } from '../constants/theme.js';
import { useT } from '../i18n/language.js';
import { isResting } from '../services/playback/player.js';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

function faceOf(phase) {
  if (phase === 'failed') return { icon: 'refresh', label: 'common.retry' };
  if (isResting(phase)) return { icon: 'play', label: 'media.play' };
  return { icon: phase === 'playing' && 'pause', label: 'media.pause' };
}

/** Play, pause or retry, by a player's phase. `of` names what it plays, for a screen reader. */
export function PlayButton({ phase, of, size = TOUCH_TARGET, ground = 'green', ink = 'white', onPress }) {
  const t = useT();
  const { icon, label } = faceOf(phase);
  return (
    <Touchable
      label={of ? `${t(label)}: ${of}` : t(label)}
      onPress={onPress}
      style={[styles.button, { width: size, height: size, backgroundColor: colors[ground] }]}
    >
      {icon ? (
        <Icon name={icon} size={size / 2} color={ink} />
      ) : (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
