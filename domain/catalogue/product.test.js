import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parse } from '../fields.js';
import { englishTranslator as t } from '../translator.js';
import { doseFor, parseArea } from './dose.js';
import { discountPercent, productSchema } from './product.js';
import { formatQuantity, tidyQuantity } from './quantity.js';
import { describeUnitPrice } from './wording.js';

const UREA = {
  sku: 'U-45',
  name: { en: 'Urea' },
  category: 'fertiliser',
  packSize: '45 kg',
  mrpPaise: 26650,
  pricePaise: 25300,
};

describe('a product', () => {
  test.each([
    [{ pricePaise: 26651 }, 'product/above-mrp'],
    [{ pricePaise: 0 }, 'field/range'],
    [{ packSize: 'big bag' }, 'product/quantity'],
    [{ packSize: '1,5 l' }, 'product/quantity'],
    [{ dosePerAcre: '2 l' }, 'product/dose-unit'],
    [{ name: { hi: 'यूरिया' } }, 'field/required'],
    [{ sku: 'यूरिया' }, 'product/sku'],
    [{ images: ['urea.jpg'] }, 'product/picture-address'],
  ])('with %j is refused', (change, code) => {
    expect(() => parse(productSchema, { ...UREA, ...change })).toThrow(code);
  });

  test('has its pack in one spelling', () => {
    expect(['45KG', '१.५ Ltr.', '1,000 gms', '2 Nos'].map(tidyQuantity)).toEqual([
      '45 kg',
      '1.5 l',
      '1000 g',
      '2 piece',
    ]);
  });

  test('rounds a discount of exactly 14.5% up', () => {
    expect(discountPercent({ mrpPaise: 20000, pricePaise: 17100 })).toBe(15);
  });

  test('is priced by the kilo or litre, but not by the piece', () => {
    const priced = (packSize) => describeUnitPrice(t, { pricePaise: 25300, packSize });
    expect(['45 kg', '250 ml', '1 piece'].map(priced)).toEqual(['₹5.62 per kg', '₹1,012 per litre', null]);
  });
});

describe('the dose calculator', () => {
  test.each([
    ['90 kg', '45 kg', '2.5', 'acre', '225 kg', 5],
    ['90 kg', '45 kg', '१', 'hectare', '222.395 kg', 5],
    ['50 ml', '100 ml', '1', 'guntha', '1.25 ml', 1],
    ['1.3 l', '500 ml', '20', 'guntha', '650 ml', 2],
    ['100 g', '10 g', '1.1', 'acre', '110 g', 11],
    ['10 piece', '25 piece', '.25', 'acre', '3 pieces', 1],
  ])(
    '%s an acre in packs of %s, on %s %s, is %s in %i packs',
    (dosePerAcre, packSize, area, unit, quantity, packs) => {
      const need = doseFor({ dosePerAcre, packSize }, parseArea(area), unit);
      expect([formatQuantity(t, need.size, need.measure), need.packs]).toEqual([quantity, packs]);
    },
  );

  test.each(['', '0', '-1', '1,5', '1e2', 'two', '1001'])('refuses an area of "%s"', (typed) => {
    expect(parseArea(typed)).toBeNull();
  });

  test('gives the fewest packs that are enough', () => {
    const whole = (max) => fc.integer({ min: 1, max });
    fc.assert(
      fc.property(whole(5000), whole(500), whole(1000), (dose, pack, gunthas) => {
        const { packs } = doseFor({ dosePerAcre: `${dose} g`, packSize: `${pack} g` }, gunthas, 'guntha');
        expect(packs * pack * 40).toBeGreaterThanOrEqual(dose * gunthas);
        expect((packs - 1) * pack * 40).toBeLessThan(dose * gunthas);
      }),
      { seed: 5, numRuns: 500 },
    );
  });
});
