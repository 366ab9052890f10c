import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { LOGO } from '../constants/logo.js';
import { colors } from '../constants/theme.js';

/** Decorative. It brings its own forest tile, so it can stand on any ground. */
export function Logo({ size = 64 }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={15} fill={colors.forest} />
        <Path d={LOGO.awning} fill={colors.lime} />
        <Path d={LOGO.bubble} fill={colors.lime} />
        <Path d={LOGO.sprout} fill={colors.forest} />
      </Svg>
    </View>
  );
}
