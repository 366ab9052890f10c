import { CROPS } from '../crops/index.js';
import { sumOf } from '../sumOf.js';
import { familyOf } from './cards.js';
import { discountPercent } from './product.js';

/** The months in which a season's inputs are bought: from before sowing until near harvest. */
const SEASON_MONTHS = { kharif: [5, 6, 7, 8, 9, 10], rabi: [10, 11, 12, 1, 2], zaid: [2, 3, 4, 5] };

// These are for a pest that the farmer has seen. A season or a discount is no reason to spray them.
const STRONG_POISONS = ['red', 'yellow'];

// Each card that is picked lowers those like it, so that the row is not ten pesticides for one crop.
const SAME_REASON = 15;
const SAME_CATEGORY = 6;

function cropsInSeason(day) {
  const month = Number(day.slice(5, 7));
  const growing = CROPS.filter(({ seasons }) =>
    seasons.some((season) => SEASON_MONTHS[season].includes(month)),
  );
  return new Set(growing.map(({ id }) => id));
}

/** Every true reason to offer a card, the strongest first. */
function reasonsFor(card, { crops, inSeason, boughtIds, popularIds }) {
  const bought = boughtIds.includes(card.id);
  if (!bought && STRONG_POISONS.includes(card.hazard)) return [];
  const own = crops.filter((crop) => card.crops.includes(crop));
  const growing = own.find((crop) => inSeason.has(crop));
  return [
    bought && { weight: 60, reason: 'bought' },
    growing && { weight: 50, reason: 'cropInSeason', crop: growing },
    popularIds.includes(card.id) && { weight: 40, reason: 'district' },
    !growing && own[0] && { weight: 30, reason: 'crop', crop: own[0] },
    card.crops.some((crop) => inSeason.has(crop)) && { weight: 5, reason: 'season' },
    discountPercent(card) > 0 && { weight: discountPercent(card) / 20, reason: 'discount' },
  ].filter(Boolean);
}

const likeness = (one, other) =>
  (one.why.reason === other.why.reason && one.why.crop === other.why.crop ? SAME_REASON : 0) +
  (one.card.category === other.card.category ? SAME_CATEGORY : 0);

/** Up to `count` of `{ productId, reason, crop? }`: all in stock, and no two of them one product's sizes. */
export function recommend(cards, { day, count, ...member }) {
  const facts = { ...member, inSeason: cropsInSeason(day) };
  let candidates = cards.flatMap((card) => {
    const reasons = card.soldOut ? [] : reasonsFor(card, facts);
    if (reasons.length === 0) return [];
    const { weight: _, ...why } = reasons[0];
    return { card, family: familyOf(card), why, score: sumOf(reasons, ({ weight }) => weight) };
  });

  const picks = [];
  while (picks.length < count && candidates.length > 0) {
    const best = candidates.reduce((top, candidate) => (candidate.score > top.score ? candidate : top));
    picks.push({ productId: best.card.id, ...best.why });
    candidates = candidates.filter(({ family }) => family !== best.family);
    for (const candidate of candidates) candidate.score -= likeness(candidate, best);
  }
  return picks;
}
