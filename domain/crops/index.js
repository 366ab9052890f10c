import { groupBy } from '../groupBy.js';
import { inLanguage } from '../languages.js';
import { nameKey } from '../text/nameKey.js';
import table from './crops.json' with { type: 'json' };

/** Field crops come first, then vegetables, spices and fruit. A crop's main commodity is its first. */
export const CROPS = table.map(({ id, commodities, seasons }) => ({ id, commodities, seasons }));
export const CROP_IDS = CROPS.map(({ id }) => id);

const rowsById = new Map(table.map((row) => [row.id, row]));

export const cropName = (t, id) => inLanguage(rowsById.get(id)?.names, t.language) || id;

/** What people call a crop: its name in every language, other local names, and those in Latin letters. */
export function cropWords(id) {
  const row = rowsById.get(id);
  return row ? [...Object.values(row.names), ...row.words] : [];
}

function indexByWord() {
  const words = CROP_IDS.flatMap((id) => cropWords(id).map((word) => ({ id, word })));
  return groupBy(words, ({ word }) => nameKey(word));
}

// Built at the first search, so that a slow phone does not pay for it at launch.
let wordIndex;

/** The ids of the crops that a whole word or name means, in any script. "Gobhi" means two. */
export function cropsForWord(word) {
  wordIndex ??= indexByWord();
  const matches = wordIndex.get(nameKey(word)) ?? [];
  return [...new Set(matches.map(({ id }) => id))];
}
