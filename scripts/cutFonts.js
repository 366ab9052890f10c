// `npm run fonts`: cuts Noto Sans and Ionicons down to what the app draws, into frontend/assets/fonts.
import { readFile, writeFile } from 'node:fs/promises';
import { LANGUAGES } from '@haatbaat/domain/languages.js';
import subsetFont from 'subset-font';
import { usedIcons } from './usedIcons.js';

const FOLDER = new URL('../frontend/assets/fonts/', import.meta.url);
const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
const WEIGHTS = { regular: '400Regular', bold: '700Bold' };
// In Kannada's bold the Latin letters are as thin as in its regular.
const OWN_WEIGHTS = { Kannada: { bold: '800ExtraBold' } };
const LICENCE_NAME_IDS = [13, 14];

const range = (first, last) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));

// Members write what they like, so a script is kept whole. Accented Latin falls to the phone's font.
const INDIAN_SCRIPTS = range(0x900, 0xd7f);
const JOINERS_AND_DOTTED_CIRCLE = '\u200b\u200c\u200d\u25cc';
const TEXT = `${range(0x20, 0x7e)}\u00a0°·×–—‘’“”•…−₹${INDIAN_SCRIPTS}${JOINERS_AND_DOTTED_CIRCLE}`;

async function cut(source, text, name) {
  const whole = await readFile(new URL(import.meta.resolve(source)));
  const options = { targetFormat: 'sfnt', preserveNameIds: LICENCE_NAME_IDS };
  await writeFile(new URL(name, FOLDER), await subsetFont(whole, text, options));
}

for (const { script } of LANGUAGES.filter((language) => language.script !== 'Latin')) {
  const family = `@expo-google-fonts/noto-sans-${script.toLowerCase()}`;
  for (const [weight, style] of Object.entries({ ...WEIGHTS, ...OWN_WEIGHTS[script] }))
    await cut(`${family}/${style}/NotoSans${script}_${style}.ttf`, TEXT, `${script}-${weight}.ttf`);
}

const icons = usedIcons();
await cut(IONICONS, String.fromCodePoint(...Object.values(icons)), 'icons.ttf');
await writeFile(new URL('icons.json', FOLDER), `${JSON.stringify(icons, null, 2)}\n`);
