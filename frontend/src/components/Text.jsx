import { Text as NativeText } from 'react-native';
import { colors, tones, type } from '../constants/theme.js';
import { fontStyle } from '../i18n/fonts.js';
import { useScript } from '../i18n/language.js';

/** A colour's or a tone's name, or a colour itself. */
export const inkOf = (color) => colors[color] ?? tones[color]?.ink ?? color;

/** All text, in the font of the member's language. `variant` is a key of `type`. */
export function Text({ variant = 'body', color = 'text', bold, center, script, style, ...props }) {
  const ownScript = useScript();
  const { bold: boldByDefault, ...size } = type[variant];
  const look = { color: inkOf(color), ...(center && { textAlign: 'center' }), flexShrink: 1 };
  return (
    <NativeText
      style={[size, fontStyle(script ?? ownScript, bold ?? boldByDefault), look, style]}
      // A phone's Text, unlike its View, ignores aria-live.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      {...props}
    />
  );
}
