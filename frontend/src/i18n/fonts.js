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
  Devanagari: { block: 0x900, regular: devanagariRegular, bold: devanagariBold },
  Gujarati: { block: 0xa80, regular: gujaratiRegular, bold: gujaratiBold },
  Gurmukhi: { block: 0xa00, regular: gurmukhiRegular, bold: gurmukhiBold },
  Kannada: { block: 0xc80, regular: kannadaRegular, bold: kannadaBold },
  Tamil: { block: 0xb80, regular: tamilRegular, bold: tamilBold },
  Telugu: { block: 0xc00, regular: teluguRegular, bold: teluguBold },
};

export async function loadFont(script, weights = ['regular', 'bold']) {
  if (!FONTS[script]) return;
  await loadAsync(
    Object.fromEntries(weights.map((weight) => [`${script}-${weight}`, FONTS[script][weight]])),
  );
}

// The dandas are left out: they are in Devanagari's block, but every script uses them.
const INDIAN_LETTER = /[\u0904-\u0963\u0980-\u0d7f]/;
const BLOCK_SIZE = 0x80;

function canDraw({ block }, text) {
  const letter = INDIAN_LETTER.exec(text)?.[0].charCodeAt(0) ?? block;
  return letter >= block && letter < block + BLOCK_SIZE;
}

/**
 * A loaded font has one weight, so bold is a family of its own. The phone would fill in for it
 * with thin letters, so a bold `text` in another script, such as a name, is left to the phone whole.
 */
export function fontStyle(script, bold, text = '') {
  const font = FONTS[script];
  if (font && (!bold || canDraw(font, text))) return { fontFamily: `${script}-${bold ? 'bold' : 'regular'}` };
  return { fontWeight: bold ? '700' : '400' };
}
