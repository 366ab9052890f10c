const PLACEHOLDER = /{{\w+}}/g;

// Written in Latin letters in every language: SMS, MB, 2G, .xlsx, https://…
const UNTRANSLATED = /\b[A-Z][A-Z\d]*\b|\.[a-z\d]{3,4}\b|\bhttps?\b\S*/g;

const placeholdersOf = (text) => [...new Set(text.match(PLACEHOLDER))].sort().join();

/** Nested texts as `{ 'area.key': text }`. */
export function flattenTexts(texts, prefix = '') {
  const parts = Object.entries(texts).map(([key, value]) =>
    typeof value === 'string' ? { [prefix + key]: value } : flattenTexts(value, `${prefix}${key}.`),
  );
  return Object.assign({}, ...parts);
}

/** What is wrong with a translation into a language of this script, or null. */
export function translationFault(english, text, script) {
  if (!text?.trim()) return 'the text is missing';
  if (placeholdersOf(text) !== placeholdersOf(english))
    return `its placeholders must be: ${placeholdersOf(english) || 'none'}`;
  const foreign = new RegExp(`(?:(?![\\p{scx=${script}}\\p{sc=Inherited}])[\\p{L}\\p{M}])+`, 'u');
  const stray = foreign.exec(text.replace(PLACEHOLDER, '').replace(UNTRANSLATED, ''));
  return stray && `"${stray[0]}" is not in the ${script} script`;
}
