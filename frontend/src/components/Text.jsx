import { createContext, use } from 'react';
import { Dimensions, Text as NativeText } from 'react-native';
import { colors, MAX_BOLD_SCALE, MAX_TEXT_SCALE, tones, type } from '../constants/theme.js';
import { scaledText } from '../hooks/useTextScale';
import { fontStyle } from '../i18n/fonts.js';
import { useScript } from '../i18n/language.js';
import { scaleThatFits } from '../i18n/textWidth.js';
import { sharedStyle } from './sharedStyle.js';

// What the gutters, a card's padding and an icon take from the screen's width.
const MARGINS = 92;
const BOLD_WIDENING = 1.1;

/** A colour's or a tone's name, or a colour itself. */
export const inkOf = (color) => colors[color] ?? tones[color]?.ink ?? color;

const lookOf = sharedStyle((variant, font, color, center) => {
  const { bold, maxScale, ...size } = type[variant];
  return {
    ...size,
    ...font,
    color: inkOf(color),
    ...(center && { textAlign: 'center' }),
    flexShrink: 1,
    minWidth: 0,
  };
});

/** How far the text inside may grow, for a part of the screen that does not scroll. */
export const MaxTextScale = createContext(MAX_TEXT_SCALE);

/** All text, in the font of the member's language. `variant` is a key of `type`. */
export function Text({
  variant = 'body',
  color = 'text',
  bold,
  center,
  script,
  maxFontSizeMultiplier,
  style,
  ...props
}) {
  const ownScript = useScript();
  const { bold: boldByDefault, maxScale, fontSize } = type[variant];
  const isBold = bold ?? boldByDefault;
  const ownLimit = maxFontSizeMultiplier ?? maxScale ?? (isBold ? MAX_BOLD_SCALE : MAX_TEXT_SCALE);
  const words = typeof props.children === 'string' ? props.children : '';
  const room = (Dimensions.get('window').width - MARGINS) / fontSize / (isBold ? BOLD_WIDENING : 1);
  const limit = Math.min(ownLimit, use(MaxTextScale), scaleThatFits(words, room));
  const look = lookOf(variant, fontStyle(script ?? ownScript, isBold, words), color, center);
  return (
    <NativeText
      maxFontSizeMultiplier={limit}
      style={scaledText([look, style], limit)}
      // A phone's Text, unlike its View, ignores aria-live.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      {...props}
    />
  );
}
