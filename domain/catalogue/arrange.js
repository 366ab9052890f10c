const saving = ({ mrpPaise, pricePaise }) => 1 - pricePaise / mrpPaise;

/** What each order ranks a card by, the lowest first. */
const RANKS = {
  best: (card, { scores, ownCrops }) =>
    scores ? -scores.get(card.id) : -Number(card.crops.some((crop) => ownCrops.includes(crop))),
  cheapest: (card) => card.pricePaise,
  dearest: (card) => -card.pricePaise,
  discount: (card) => -saving(card),
};

export const SORTS = Object.keys(RANKS);

/** The cards that a search's `scores`, a category and a crop leave, in order. What is sold out comes last. */
export function arrangeCards(cards, { scores, category, crop, sort = 'best', ownCrops = [] }) {
  const fits = (card) =>
    (!scores || scores.has(card.id)) &&
    (!category || card.category === category) &&
    (!crop || card.crops.includes(crop));
  return cards
    .filter(fits)
    .map((card, place) => ({ card, place, rank: RANKS[sort](card, { scores, ownCrops }) }))
    .sort((a, b) => a.card.soldOut - b.card.soldOut || a.rank - b.rank || a.place - b.place)
    .map(({ card }) => card);
}
