/** One line a language. `script` is its Unicode script, which also picks its font. */
export const LANGUAGES = [
  { code: 'hi', name: 'हिन्दी', script: 'Devanagari', load: () => import('./locales/hi/index.js') },
  { code: 'gu', name: 'ગુજરાતી', script: 'Gujarati', load: () => import('./locales/gu/index.js') },
  { code: 'pa', name: 'ਪੰਜਾਬੀ', script: 'Gurmukhi', load: () => import('./locales/pa/index.js') },
  { code: 'ta', name: 'தமிழ்', script: 'Tamil', load: () => import('./locales/ta/index.js') },
  { code: 'te', name: 'తెలుగు', script: 'Telugu', load: () => import('./locales/te/index.js') },
  { code: 'kn', name: 'ಕನ್ನಡ', script: 'Kannada', load: () => import('./locales/kn/index.js') },
  { code: 'en', name: 'English', script: 'Latin', load: () => import('./locales/en/index.js') },
];

export const LANGUAGE_CODES = LANGUAGES.map(({ code }) => code);

export const findLanguage = (code) => LANGUAGES.find((language) => language.code === code);

/** One text out of a `{ en, hi, … }` map, such as a product's name. A gap shows English. */
export const inLanguage = (texts, language) => texts?.[language] || texts?.en || '';

/** The same for an item that need not have been written in English either. */
export const inAnyLanguage = (texts = {}, language) =>
  inLanguage(texts, language) || Object.values(texts).find(Boolean);
