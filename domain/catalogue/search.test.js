import { describe, expect, test } from 'vitest';
import { arrangeCards } from './arrange.js';
import { buildSearch } from './search.js';

const card = (id, name, englishName, more) => ({
  id,
  name,
  englishName,
  brand: 'Dharavan',
  category: 'fertiliser',
  packSize: '1 kg',
  mrpPaise: 1000,
  pricePaise: 900,
  crops: [],
  ingredient: '',
  soldOut: false,
  ...more,
});

const CARDS = [
  card('urea', 'नीम लेपित यूरिया', 'Neem Coated Urea', {
    crops: ['wheat', 'cotton'],
    packSize: '45 kg',
    pricePaise: 950,
  }),
  card('lime', 'चूना', 'Farm Lime', { pricePaise: 100, soldOut: true }),
  card('sugar', 'चीनी', 'Bee Feed', { category: 'other', mrpPaise: 300, pricePaise: 300 }),
  card('gram', 'चना बीज', 'Gram Seed', { category: 'seed', crops: ['gram'] }),
  card('moong', 'मूँग बीज', 'Moong Seed', { category: 'seed', crops: ['moong'] }),
  card('onion', 'लाल प्या\u095b', 'Red Bulb', { category: 'seed', brand: 'Kanak' }),
  card('cotton', 'कपास बीज', 'Hybrid Cotton Seed', { category: 'seed', crops: ['cotton'] }),
  card('bag', 'चुनाई झोला', 'Cotton Picking Bag', { category: 'other', mrpPaise: 4000, pricePaise: 2000 }),
  card('imida', 'रक्षक', 'Guard', {
    category: 'pesticide',
    crops: ['cotton'],
    ingredient: 'Imidacloprid 17.8% SL',
  }),
  card('zinc', 'ज\u093cिंक', 'Zinc Sulphate'),
  card('compost', 'மண்புழு உரம்', 'Vermicompost'),
];
const search = await buildSearch(CARDS);
const ids = (choices) => arrangeCards(CARDS, choices).map(({ id }) => id);
const found = (query) => ids({ scores: search(query) });

describe('search', () => {
  test.each([
    ['urea', ['urea']],
    ['UR', ['urea']],
    ['uria', ['urea']],
    ['yuria', ['urea']],
    ['युरिया', ['urea']],
    ['urea ४५', ['urea']],
    ['urea 45kg', ['urea']],
    ['urea f', ['urea']],
    ['urea 46', []],
    ['zink sulfate', ['zinc']],
    ['जिंक', ['zinc']],
    ['जिं\u200dक', ['zinc']],
    ['imidaclopride', ['imida']],
    ['மண்புழு', ['compost']],
    ['மன்புழு', ['compost']],
    ['चूना', ['lime']],
    ['चीनी', ['sugar']],
    ['प्याज', ['onion']],
    ['kapas ka beej', ['cotton']],
    ['कपास के लिए दवा', ['imida']],
    ['green gram', ['moong']],
    ['tractor', []],
    ['constructor', []],
  ])('%s finds %j', (query, expected) => expect(found(query)).toEqual(expected));

  test('a crop word finds the same products in any script, those named for it first', () => {
    const cotton = found('cotton');
    expect(cotton[0]).toBe('cotton');
    expect([...cotton].sort()).toEqual(['bag', 'cotton', 'imida', 'urea']);
    for (const word of ['kapas', 'કપાસ', 'பருத்தி', 'kappas']) expect(found(word), word).toEqual(cotton);
  });

  test('a brand that is also a crop word is still found', () => {
    expect(found('kanak').sort()).toEqual(['onion', 'urea']);
  });

  test('with no lime on sale, चूना finds neither sugar nor gram', async () => {
    const withoutLime = await buildSearch(CARDS.filter(({ id }) => id !== 'lime'));
    expect(withoutLime('चूना').size).toBe(0);
  });

  test('a query with no words filters nothing', () => expect(search(' %- ')).toBeNull());

  test('other work gets its turn while a large index is built', async () => {
    let turns = 0;
    const timer = setInterval(() => (turns += 1), 0);
    await buildSearch(Array.from({ length: 2000 }, (_, number) => ({ ...CARDS[0], id: `P${number}` })));
    clearInterval(timer);
    expect(turns).toBeGreaterThan(20);
  });
});

describe('the list', () => {
  test('narrows by category and crop together', () => {
    expect(ids({ category: 'pesticide', crop: 'cotton' })).toEqual(['imida']);
  });

  test.each([
    ['best', 'moong'],
    ['cheapest', 'sugar'],
    ['dearest', 'bag'],
    ['discount', 'bag'],
  ])('by %s starts with %s and ends with what is sold out', (sort, first) => {
    const sorted = ids({ sort, ownCrops: ['moong'] });
    expect([sorted[0], sorted.at(-1)]).toEqual([first, 'lime']);
  });
});
