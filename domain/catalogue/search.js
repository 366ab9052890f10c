import MiniSearch from 'minisearch';
import { CROP_IDS, cropsForWord, cropWords } from '../crops/index.js';
import { remember } from '../remember.js';
import { searchWords } from '../text/fold.js';
import { nameKey } from '../text/nameKey.js';
import { CATEGORY_WORDS, productWords, queryWords, slipsAllowed, spellingsOf } from './spelling.js';

export const MAX_QUERY_LENGTH = 80;

// Small enough that a slow phone can draw and take taps between two slices.
const CARDS_A_SLICE = 50;
const CROPS_A_SLICE = 12;

const BOOST = { name: 4, namedCrops: 4, brand: 2, ingredient: 2, crops: 1, category: 1, packSize: 1 };
const TEXT_FIELDS = ['name', 'brand', 'ingredient', 'packSize'];
const AS_BEGUN = { prefix: true, processTerm: (word) => word };
const MISSPELT = { fuzzy: slipsAllowed, processTerm: spellingsOf };

const cropTag = (id) => ({ queries: [id], fields: ['namedCrops', 'crops'] });
const categoryTag = (id) => ({ queries: [id], fields: ['category'] });

async function indexCards(cards) {
  const tokenize = remember(productWords);
  const cropsNamed = remember(cropsForWord);
  const names = ({ name, englishName }) => (name === englishName ? name : `${name} ${englishName}`);
  const derived = {
    name: names,
    crops: ({ crops }) => crops.join(' '),
    namedCrops: (card) => tokenize(names(card)).flatMap(cropsNamed).join(' '),
  };
  const index = new MiniSearch({
    fields: Object.keys(BOOST),
    extractField: (card, field) => derived[field]?.(card) ?? card[field],
    tokenize,
    processTerm: remember(spellingsOf),
    searchOptions: { boost: BOOST, tokenize: productWords },
  });
  await index.addAllAsync(cards, { chunkSize: CARDS_A_SLICE });
  return index;
}

/** Finds a crop's or a category's id by any of its names, so that a card is indexed by the id alone. */
async function indexNames(ids, namesOf) {
  const index = new MiniSearch({
    fields: ['names'],
    extractField: (id, field) => (field === 'id' ? id : namesOf(id)),
    tokenize: searchWords,
    processTerm: spellingsOf,
  });
  await index.addAllAsync(ids, { chunkSize: CROPS_A_SLICE });
  return (word, options) => index.search(word, options).map(({ id }) => id);
}

/** "green gram" is one crop, and not the same as "gram". */
function joinCropNames([word, next, ...rest]) {
  if (!next) return word ? [word] : [];
  return cropsForWord(word + next).length > 0
    ? [word + next, ...joinCropNames(rest)]
    : [word, ...joinCropNames([next, ...rest])];
}

/**
 * Indexes the cards, a slice at a time, and gives `search(query)`: the score of each card that has
 * every word, by id, or null for a query with no words.
 */
export async function buildSearch(cards) {
  const findCrops = await indexNames(CROP_IDS, (id) => cropWords(id).map(nameKey).join(' '));
  const findCategories = await indexNames(Object.keys(CATEGORY_WORDS), (id) => CATEGORY_WORDS[id]);
  const index = await indexCards(cards);

  /** The readings of a word, the surest first. A looser one is tried only when none before it finds a card. */
  function* readingsOf(word) {
    const crops = cropsForWord(word);
    if (crops.length > 0) {
      yield [...crops.map(cropTag), { queries: [word], fields: ['brand', 'ingredient'] }];
      return;
    }
    const asText = (options) => [
      { queries: [word], fields: TEXT_FIELDS, ...options },
      ...(word.length > 2 ? findCategories(word, options) : []).map(categoryTag),
    ];
    yield asText(AS_BEGUN);
    yield findCrops(word, AS_BEGUN).map(cropTag);
    yield [...asText(MISSPELT), ...findCrops(word, MISSPELT).map(cropTag)];
  }

  /** Those of `scores` that also have this word. Cards that are already out are dropped before they are scored. */
  function narrow(scores, word) {
    let foundAny = false;
    function boostDocument(id) {
      foundAny = true;
      return !scores || scores.has(id) ? 1 : 0;
    }
    for (const queries of readingsOf(word)) {
      const results = index.search({ queries, combineWith: 'OR' }, { boostDocument });
      if (foundAny) return new Map(results.map(({ id, score }) => [id, score + (scores?.get(id) ?? 0)]));
    }
    return new Map();
  }

  return (query) => joinCropNames(queryWords(query.slice(0, MAX_QUERY_LENGTH))).reduce(narrow, null);
}
