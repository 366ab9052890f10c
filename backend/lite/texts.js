import en from '@haatbaat/domain/locales/en/lite.json' with { type: 'json' };
import gu from '@haatbaat/domain/locales/gu/lite.json' with { type: 'json' };
import hi from '@haatbaat/domain/locales/hi/lite.json' with { type: 'json' };
import kn from '@haatbaat/domain/locales/kn/lite.json' with { type: 'json' };
import pa from '@haatbaat/domain/locales/pa/lite.json' with { type: 'json' };
import ta from '@haatbaat/domain/locales/ta/lite.json' with { type: 'json' };
import te from '@haatbaat/domain/locales/te/lite.json' with { type: 'json' };
import { remember } from '@haatbaat/domain/remember.js';
import { loadTranslator } from '@haatbaat/domain/translator.js';

const TEXTS = { en, gu, hi, kn, pa, ta, te };

/** The app's texts, and the few that only these pages have. */
export const liteTranslatorFor = remember((language) =>
  loadTranslator(language, (code) => ({ lite: TEXTS[code] ?? {} })),
);
