import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { STATES } from '../places/index.js';
import { addDays } from '../time.js';
import { commodityLists, isOld, memberPrices, rankMarkets, withQuoteIds } from './board.js';
import { mergeLatest, splitDormant } from './merge.js';
import { statesNear } from './nearby.js';
import { packQuotes, unpackQuotes } from './packing.js';
import { marketId } from './series.js';
import { trendOf } from './trend.js';
import { changeInUnit, inUnit, perQuintal } from './units.js';

const DAY = '2025-09-23';
const quote = (commodity, market, rupees, changes) => ({
  market,
  commodity,
  variety: 'Other',
  grade: 'FAQ',
  date: DAY,
  minPaise: null,
  maxPaise: null,
  modalPaise: rupees * 100,
  previous: null,
  ...changes,
});
const daysAgo = (count) => ({ date: addDays(DAY, -count) });

it('packs any price without losing a paisa', () => {
  const paise = fc.integer({ min: 1, max: 1e10 });
  const previous = fc.option(fc.record({ date: fc.constant(DAY), modalPaise: paise }));
  const figures = fc.record({
    variety: fc.string(),
    minPaise: fc.option(paise),
    modalPaise: paise,
    previous,
  });
  const property = fc.property(fc.array(figures), (list) => {
    const quotes = list.map((changes) => quote('Cotton', 'Gondal', 1, changes));
    expect(unpackQuotes(packQuotes(quotes))).toEqual(quotes);
  });
  fc.assert(property, { seed: 11 });
});

describe('the latest quotes', () => {
  it('are the same in whatever order the files come, and however often', () => {
    const property = fc.property(fc.array(fc.nat(9), { minLength: 1 }), (ages) => {
      const files = ages.map((age, index) => [
        quote('Cotton', index % 2 ? 'Rajkot' : 'Rajkot APMC', 7000 + age, daysAgo(age)),
      ]);
      const [newest, before] = [...new Set(ages)]
        .sort()
        .map((age) => ({ ...daysAgo(age), modalPaise: (7000 + age) * 100 }));
      expect(files.reduce((kept, file) => mergeLatest(kept, file), [])).toMatchObject([
        { ...newest, previous: before ?? null },
      ]);
    });
    fc.assert(property, { seed: 5 });
  });

  it('keep a sub-yard apart from its market', () => {
    expect(marketId('APMC Rajkot')).toBe(marketId('rajkot'));
    expect(marketId('Rajkot(Veg.Sub Yard) APMC')).not.toBe(marketId('Rajkot'));
  });

  it('hide a market that went silent, but not the last word on a commodity', () => {
    const quotes = [
      quote('Onion', 'Maur', 1),
      quote('Onion', 'Sangat', 2, daysAgo(30)),
      quote('Wheat', 'Maur', 3, daysAgo(150)),
    ];
    expect(splitDormant(quotes)).toEqual({ current: [quotes[0], quotes[2]], dormant: [quotes[1]] });
  });
});

describe('what a member sees', () => {
  const quotes = withQuoteIds([
    quote('Apple', 'Bhagta', 3800),
    quote('Apple', 'Maur', 5500),
    quote('Potato', 'Rampura', 450),
    quote('Rice', 'Maur', 4000),
    quote('Onion', 'Bhagta', 1600, daysAgo(2)),
    quote('Onion', 'Maur', 1500),
    quote('Onion', 'Maur', 900, { grade: 'Non-FAQ' }),
    quote('Onion', 'Maur', 2500, { variety: 'White', ...daysAgo(9) }),
  ]);
  const top = (crops, market) =>
    memberPrices(quotes, crops, market).map(({ crop, quote }) => `${crop} ${quote?.market ?? 'none'}`);

  it('says that a crop has no quote, and repeats no commodity in the spare places', () => {
    expect(top(['wheat'])).toEqual(['wheat none', 'potato Rampura', 'onion Maur']);
    expect(top(['paddy', 'apple'])).toEqual(['paddy none', 'apple Maur', 'potato Rampura']);
  });

  it('prefers the chosen market where it has the crop, and else the newest', () => {
    expect(top(['onion', 'potato'], 'bhagta').slice(0, 2)).toEqual(['onion Bhagta', 'potato Rampura']);
  });

  it('gives the three places to crops with a price when there are more crops than places', () => {
    expect(top(['wheat', 'paddy', 'potato', 'onion'])).toEqual([
      'potato Rampura',
      'onion Maur',
      'wheat none',
      'paddy none',
    ]);
  });

  it('puts their crops at the top of the table', () => {
    expect(commodityLists(quotes, ['potato']).map(([{ commodity }]) => commodity)).toEqual([
      'Potato',
      'Onion',
      'Apple',
      'Rice',
    ]);
  });

  it('ranks each market once, by its best price on its last day', () => {
    expect(rankMarkets(quotes, 'onion').map(({ modalPaise }) => modalPaise)).toEqual([160000, 150000]);
  });

  it('calls a price old after three days', () => {
    expect([3, 4].map((age) => isOld(daysAgo(age), DAY))).toEqual([false, true]);
  });
});

it('converts a price and its change between units', () => {
  const cotton = quote('Cotton', 'Gondal', 7555, { previous: { ...daysAgo(1), modalPaise: 760000 } });
  const shown = ['quintal', 'kg20', 'kg'].map((unit) => [
    inUnit(cotton.modalPaise, unit),
    changeInUnit(cotton, unit),
  ]);
  expect(shown).toEqual([
    [755500, -4500],
    [151100, -900],
    [7555, -45],
  ]);
  expect(perQuintal(150000, 'kg20')).toBe(750000);
});

it('knows the neighbours of every state', () => {
  for (const { id } of STATES) expect(statesNear(id)).toHaveLength(STATES.length - 1);
  expect(statesNear('33').slice(0, 4).sort()).toEqual(['28', '29', '32', '34']);
});

it('draws no line through a day with no price', () => {
  const figures = [...Array(25).fill(null), 700000, 710000, null, 720000, 730000];
  const { runs, from } = trendOf(figures, quote('Cotton', 'Gondal', 7400), DAY);
  expect(from).toBe('2025-08-25');
  expect(runs).toMatchObject([
    [{ date: '2025-09-19', up: 0 }, { up: 0.25 }],
    [
      { date: '2025-09-22', up: 0.5 },
      { paise: 740000, across: 1, up: 1 },
    ],
  ]);
});
