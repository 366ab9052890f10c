import { View } from 'react-native';
import { Icon } from '../../components/index.js';
import { useT } from '../../i18n/language.js';

// Each state has a shape of its own, so that none depends on colour alone.
const ICONS = {
  sending: 'time-outline',
  sent: 'checkmark',
  delivered: 'checkmark-done',
  read: 'checkmark-done-circle',
  failed: 'alert-circle',
};
const ON_LIGHT = { read: 'info', failed: 'danger', otherwise: 'secondary' };
const ON_DARK = { read: 'readTick', otherwise: 'onForestSoft' };

export function Ticks({ state, onDark }) {
  const t = useT();
  if (!state) return null;
  const inks = onDark ? ON_DARK : ON_LIGHT;
  return (
    <View accessible role="img" aria-label={t(`chat.states.${state}`)}>
      <Icon name={ICONS[state]} size={18} color={inks[state] ?? inks.otherwise} />
    </View>
  );
}
