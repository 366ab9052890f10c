import { searchWords } from './fold.js';

/** A name without its case, spacing and punctuation, for exact look-ups in a table. */
export const nameKey = (name) => searchWords(name).join('');
