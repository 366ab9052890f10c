import { inLanguage } from '../languages.js';

/** An operator must be able to tell an item that is written only in somebody else's language. */
export const inAnyLanguage = (texts, language) =>
  inLanguage(texts, language) || Object.values(texts).find(Boolean);
