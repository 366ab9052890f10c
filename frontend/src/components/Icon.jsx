import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { radius, tones } from '../constants/theme.js';
import { inkOf } from './Text.jsx';

/** An Ionicon. The label beside it, or its button's label, speaks for it. */
export function Icon({ name, size = 22, color = 'body', style }) {
  return <Ionicons aria-hidden name={name} size={size} color={inkOf(color)} style={style} />;
}

export function IconDisc({ name, size = 44, tone = 'good' }) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tones[tone].ground }]}>
      <Icon name={name} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
