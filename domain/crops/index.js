import { nameKey } from '../text/nameKey.js';
import table from './crops.json' with { type: 'json' };

/** Field crops come first, then vegetables, spices and fruit. A crop's main commodity is its first. */
export const CROPS = table.map(({ id, commodities, seasons }) => ({ id, commodities, seasons }));
export const CROP_IDS = CROPS.map(({ id }) => id);

const rowsById = new Map(table.map((row) => [row.id, row]));

export function cropName(t, id) {
  const names = rowsById.get(id)?.names;
  return names?.[t.language] ?? names?.en ?? id;
}

/** What people call a crop: its name in every language, other local names, and those in Latin letters. */
export function cropWords(id) {
  const row = rowsById.get(id);
  return row ? [...Object.values(row.names), ...row.words] : [];
}

function indexByWord() {
  const index = new Map();
  for (const id of CROP_IDS) {
    for (const key of new Set(cropWords(id).map(nameKey))) index.set(key, [...(index.get(key) ?? []), id]);
  }
  return index;
}

// Built at the first search, so that a slow phone does not pay for it at launch.
let idsByWord;

/** The ids of the crops that a whole word or name means, in any script. "Gobhi" means two. */
export function cropsForWord(word) {
  idsByWord ??= indexByWord();
  return idsByWord.get(nameKey(word)) ?? [];
}
