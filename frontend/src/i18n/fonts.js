import devanagariRegular from '@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf';
import devanagariBold from '@expo-google-fonts/noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold.ttf';
import gujaratiRegular from '@expo-google-fonts/noto-sans-gujarati/400Regular/NotoSansGujarati_400Regular.ttf';
import gujaratiBold from '@expo-google-fonts/noto-sans-gujarati/700Bold/NotoSansGujarati_700Bold.ttf';
import gurmukhiRegular from '@expo-google-fonts/noto-sans-gurmukhi/400Regular/NotoSansGurmukhi_400Regular.ttf';
import gurmukhiBold from '@expo-google-fonts/noto-sans-gurmukhi/700Bold/NotoSansGurmukhi_700Bold.ttf';
import kannadaRegular from '@expo-google-fonts/noto-sans-kannada/400Regular/NotoSansKannada_400Regular.ttf';
import kannadaBold from '@expo-google-fonts/noto-sans-kannada/700Bold/NotoSansKannada_700Bold.ttf';
import tamilRegular from '@expo-google-fonts/noto-sans-tamil/400Regular/NotoSansTamil_400Regular.ttf';
import tamilBold from '@expo-google-fonts/noto-sans-tamil/700Bold/NotoSansTamil_700Bold.ttf';
import teluguRegular from '@expo-google-fonts/noto-sans-telugu/400Regular/NotoSansTelugu_400Regular.ttf';
import teluguBold from '@expo-google-fonts/noto-sans-telugu/700Bold/NotoSansTelugu_700Bold.ttf';
import { loadAsync } from 'expo-font';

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
