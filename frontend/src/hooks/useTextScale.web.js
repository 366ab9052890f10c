// React Native Web sets sizes in pixels, which the browser's text size does not reach.
import { StyleSheet } from 'react-native';

const USUAL_FONT_SIZE = 16;
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

export const useTextScale = () => scale;

export function scaledText(style, maxScale) {
  if (scale === 1) return style;
  const factor = Math.min(scale, maxScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const size = { fontSize: fontSize * factor, lineHeight: lineHeight && lineHeight * factor };
  // A word that has outgrown its box breaks, as on a phone.
  return [{ maxWidth: '100%' }, style, size];
}
