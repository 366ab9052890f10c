// A question is stored with a set of terms, and each word of a search names the terms that it accepts.
// Indian languages add endings to a word (இலை, இலைகள், இலைகளில்), so words match by how they begin.
// A word never holds an underscore, which keeps the other kinds of term apart from words.
import { cropsForWord } from '../crops/index.js';
import { searchWords } from '../text/fold.js';
import { STOP_WORDS } from './stopWords.js';

const SHORTEST_STEM = 3;
const LONGEST_STEM = 8;
const MAX_SEARCH_WORDS = 6;

export const ANSWERED_TERM = 'is_answered';
export const cropTerm = (cropId) => `crop_${cropId}`;
export const problemTerm = (problem) => `problem_${problem}`;
export const languageTerm = (language) => `language_${language}`;
const wholeTerm = (stem) => `${stem}_`;

const tellingWords = (text) => [...new Set(searchWords(text))].filter((word) => !STOP_WORDS.has(word));

/** Only a last vowel sign goes, since it changes with gender and case: पीला, पीली, पीले. */
function stemOf(word) {
  const bare = [...word.replace(/\p{M}{1,3}$/u, '')];
  return (bare.length < SHORTEST_STEM ? [...word] : bare).slice(0, LONGEST_STEM).join('');
}

/** Each start of a word from `shortest` letters on, ending with the word itself. */
function startsOf(word, shortest = SHORTEST_STEM) {
  const letters = [...word];
  return letters
    .map((_, last) => letters.slice(0, last + 1).join(''))
    .slice(Math.min(shortest, letters.length) - 1);
}

/** A crop's name takes endings too (பருத்தியில்), but not in Latin letters, where "variety" is not "vari". */
const cropsNamedBy = (word) =>
  (/^[a-z]/.test(word) ? [word] : startsOf(word.slice(0, 2 * LONGEST_STEM))).flatMap(cropsForWord);

export const termsIn = (text) =>
  tellingWords(text).flatMap((word) => [
    ...startsOf(stemOf(word)),
    wholeTerm(stemOf(word)),
    ...cropsNamedBy(word).map(cropTerm),
  ]);

function wishFor(word) {
  const crops = cropsForWord(word).map(cropTerm);
  if (crops.length > 0) return { close: crops, loose: [] };
  const stem = stemOf(word);
  const shorter = startsOf(stem, Math.max(SHORTEST_STEM, Math.ceil(stem.length / 2))).slice(0, -1);
  return { close: [stem], loose: [...shorter.map(wholeTerm), ...new Set(cropsNamedBy(word).map(cropTerm))] };
}

/** For each word of a search, the terms of words that begin with it (`close`) and that it begins with (`loose`). */
export function wishesIn(query) {
  const wishes = new Map(
    tellingWords(query)
      .map(wishFor)
      .map((wish) => [wish.close.join(), wish]),
  );
  return [...wishes.values()].slice(0, MAX_SEARCH_WORDS);
}

/** How many of a search's words a question holds. `terms` maps each of its terms to true. */
export const countMatches = (wishes, terms) =>
  wishes.filter(({ close, loose }) => [...close, ...loose].some((term) => terms[term] === true)).length;
