import { useWindowDimensions } from 'react-native';
import { MAX_BAR_SCALE } from '../constants/theme.js';

const NARROWEST_PHONE = 320;

/** How far text may grow in a bar that is already full on the narrowest phone. */
export const useBarScale = () =>
  Math.min(Math.max(useWindowDimensions().width / NARROWEST_PHONE, 1), MAX_BAR_SCALE);
