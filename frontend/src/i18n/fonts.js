import { loadAsync } from 'expo-font';
import devanagariRegular from '../../assets/fonts/Devanagari-regular.ttf';
import devanagariBold from '../../assets/fonts/Devanagari-bold.ttf';
import gujaratiRegular from '../../assets/fonts/Gujarati-regular.ttf';
import gujaratiBold from '../../assets/fonts/Gujarati-bold.ttf';
import gurmukhiRegular from '../../assets/fonts/Gurmukhi-regular.ttf';
import gurmukhiBold from '../../assets/fonts/Gurmukhi-bold.ttf';
import kannadaRegular from '../../assets/fonts/Kannada-regular.ttf';
import kannadaBold from '../../assets/fonts/Kannada-bold.ttf';
import tamilRegular from '../../assets/fonts/Tamil-regular.ttf';
import tamilBold from '../../assets/fonts/Tamil-bold.ttf';
import teluguRegular from '../../assets/fonts/Telugu-regular.ttf';
import teluguBold from '../../assets/fonts/Telugu-bold.ttf';

// Cheap phones often lack a script or draw it badly. English uses the phone's own font.
const FONTS = {
  Devanagari: { regular: devanagariRegular, bold: devanagariBold },
  Gujarati: { regular: gujaratiRegular, bold: gujaratiBold },
  Gurmukhi: { regular: gurmukhiRegular, bold: gurmukhiBold },
  Kannada: { regular: kannadaRegular, bold: kannadaBold },
  Tamil: { regular: tamilRegular, bold: tamilBold },
  Telugu: { regular: teluguRegular, bold: teluguBold },
};

export async function loadFont(script, weights = ['regular', 'bold']) {
  if (!FONTS[script]) return;
  await loadAsync(
    Object.fromEntries(weights.map((weight) => [`${script}-${weight}`, FONTS[script][weight]])),
  );
}

/** A loaded font has one weight, so bold is a family of its own. */
export function fontStyle(script, bold) {
  if (FONTS[script]) return { fontFamily: `${script}-${bold ? 'bold' : 'regular'}` };
  return { fontWeight: bold ? '700' : '400' };
}
