import { toAsciiDigits } from './digits.js';

// Latin accents, the nukta of each script, and joiners. Vowel signs stay: चूना is not चीनी.
const IGNORED = /[\u0300-\u036f]|\u093c|\u0a3c|\u0abc|\u0c3c|\u0cbc|[\u200b-\u200d]/g;
const BETWEEN_WORDS = /[^\p{L}\p{M}\p{N}]+/u;

/** The form in which two spellings of one word compare equal. */
export const foldText = (text) =>
  toAsciiDigits(text.normalize('NFD').replace(IGNORED, '').toLowerCase()).normalize('NFC');

export const searchWords = (text) => foldText(text).split(BETWEEN_WORDS).filter(Boolean);

/** A test for short lists: does a text hold every word of the query? */
export function matcherFor(query) {
  const words = searchWords(query);
  return (text) => {
    const folded = foldText(text);
    return words.every((word) => folded.includes(word));
  };
}
