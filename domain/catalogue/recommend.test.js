import { expect, test } from 'vitest';
import { recommend } from './recommend.js';

const card = (id, crops, more) => ({
  id,
  englishName: id,
  brand: 'A',
  category: 'seed',
  crops,
  mrpPaise: 100,
  pricePaise: 100,
  soldOut: false,
  ...more,
});

const CARDS = [
  card('plain', []),
  card('offer', [], { pricePaise: 70 }),
  card('mustard', ['mustard']),
  card('cotton', ['cotton']),
  card('wheat', ['wheat']),
  card('wheat-large', ['wheat'], { englishName: 'wheat' }),
  card('gone', ['wheat'], { soldOut: true }),
];
const picks = (member) =>
  recommend(CARDS, { day: '2026-11-15', count: 10, crops: [], boughtIds: [], popularIds: [], ...member });

test('the crop that is in season comes first, and each pick gives a true reason', () => {
  expect(picks({ crops: ['cotton', 'wheat'] })).toEqual([
    { productId: 'wheat', reason: 'cropInSeason', crop: 'wheat' },
    { productId: 'cotton', reason: 'crop', crop: 'cotton' },
    { productId: 'mustard', reason: 'season' },
    { productId: 'offer', reason: 'discount' },
  ]);
  expect(picks({ crops: ['cotton', 'wheat'], day: '2026-06-15' })[0].productId).toBe('cotton');
});

test('a new member with no crops still gets picks', () => {
  expect(
    picks({})
      .map(({ productId }) => productId)
      .sort(),
  ).toEqual(['mustard', 'offer', 'wheat']);
});

test('past orders and the district count, but never for what is sold out', () => {
  const all = picks({ boughtIds: ['gone', 'wheat-large'], popularIds: ['gone', 'plain'] });
  expect(all.slice(0, 2)).toEqual([
    { productId: 'wheat-large', reason: 'bought' },
    { productId: 'plain', reason: 'district' },
  ]);
  expect(all.map(({ productId }) => productId)).not.toContain('gone');
});
