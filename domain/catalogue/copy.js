// A phone's copy of the catalogue: tagged pages of rows, and a tagged list of what is sold out.
// The phone sends its tags and gets back only the parts that differ.
import { rememberWeakly } from '../rememberWeakly.js';
import { unpackCard } from './cards.js';
import { buildSearch } from './search.js';

export const EMPTY_COPY = { pages: [], soldOut: { tag: '', ids: [] } };

export const tagsOf = ({ pages, soldOut }) => ({
  pageTags: pages.map(({ tag }) => tag),
  soldOutTag: soldOut.tag,
});

/** What did not change stays the same object, so its cards and its search index are not made again. */
export function applyChanges(copy, { language, pageCount, pages: changed, soldOut = copy.soldOut, more }) {
  const samePages = Object.keys(changed).length === 0 && pageCount === copy.pages.length;
  const pages = samePages ? copy.pages : Object.assign(copy.pages.slice(0, pageCount), changed);
  const next = { language, pages, soldOut, more };
  return Object.keys(next).every((part) => next[part] === copy[part]) ? copy : next;
}

// Keyed by id, because halfway through an update two pages can hold the same product.
const unpack = (pages) =>
  new Map(pages.flatMap(({ rows }) => rows.map(unpackCard)).map((card) => [card.id, card]));

export const cardsIn = rememberWeakly(({ pages, soldOut }) => {
  const soldOutIds = new Set(soldOut.ids);
  const cardsById = unpack(pages);
  for (const card of cardsById.values()) card.soldOut = soldOutIds.has(card.id);
  return { cards: [...cardsById.values()], cardsById };
});

export const searchIn = rememberWeakly((pages) => buildSearch([...unpack(pages).values()]));
