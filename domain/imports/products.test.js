import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newProductSchema } from '../catalogue/product.js';
import { parse } from '../fields.js';
import { productsToCsv, readProducts } from './products.js';

const HEADER = 'SKU,Name,Category,Pack size,MRP,Price';
const read = (...lines) => readProducts(new TextEncoder().encode(lines.join('\n')));

test("reads a dealer's sheet as it was saved", () => {
  const { products, problems, unrecognised } = read(
    'Rate list, January',
    '',
    'ITEM CODE;Product Name;Hindi name;Type;Packing;M.R.P.;Selling Price (Rs);Qty;Crops;Dose/acre;Hazard;PHI;Godown',
    'im-100;Imida 17.8;इमिडा;Insecticides;100ML;₹1,290.50;Rs. 999/-;१२;kapas, धान;50 ml;Yellow;40 days;B',
  );
  expect({ problems, unrecognised }).toEqual({ problems: [], unrecognised: ['Godown'] });
  expect(products).toEqual([
    {
      sku: 'im-100',
      name: { en: 'Imida 17.8', hi: 'इमिडा' },
      category: 'pesticide',
      packSize: '100 ml',
      mrpPaise: 129050,
      pricePaise: 99900,
      stock: 12,
      crops: ['cotton', 'paddy'],
      dosePerAcre: '50 ml',
      hazard: 'yellow',
      waitingDays: 40,
    },
  ]);
});

test('names the line, the column and the cause of each fault, and keeps the good rows', () => {
  const { products, problems } = read(
    `${HEADER},Crops,Stock`,
    'A-1,Urea,fertiliser,45 kg,266,250,,',
    'A-2,Urea,fertiliser,45 kg,266,300,,',
    'A-3,Urea,toys,45 kg,266,250,,',
    'A-4,Urea,fertiliser,bag,266,250,,',
    'A-5,,fertiliser,45 kg,266,250,,',
    'A-6,Urea,fertiliser,45 kg,266,250,gobhi,',
    'A-7,Urea,fertiliser,45 kg,266,0,,',
    'A-8,Urea,fertiliser,45 kg,266,250,,1.5',
    'a/1,Other,seed,1 kg,10,9,,',
  );
  expect(products.map(({ sku }) => sku)).toEqual(['A-1']);
  expect(problems.map(({ line, message }) => `${line} ${message}`)).toEqual([
    '3 Price "300": The price cannot be above the MRP.',
    '4 Category "toys" is not one of fertiliser, seed, pesticide, other.',
    expect.stringContaining('5 Pack size "bag": Write a number and a unit'),
    '6 Name is missing.',
    '7 The crop "gobhi" is not clear: write cabbage or cauliflower.',
    expect.stringContaining('8 Price "0": Enter an amount above ₹0'),
    expect.stringMatching(/^9 Stock.* "1.5": Enter a whole number/),
    '10 SKU "a/1" is already on line 2.',
  ]);
});

test('an empty cell says nothing, and a dash clears', () => {
  const [product] = read(
    `${HEADER},Brand,Pictures,Dose per acre,On sale`,
    'A,Urea,seed,1 kg,2,1,,,-,-',
  ).products;
  expect(product).toEqual({
    sku: 'A',
    name: { en: 'Urea' },
    category: 'seed',
    packSize: '1 kg',
    mrpPaise: 200,
    pricePaise: 100,
    dosePerAcre: '',
  });
});

test('never takes another unit for its own', () => {
  expect(() => read(`${HEADER} (paise)`, 'A,Urea,seed,1 kg,200,100')).toThrow('must be in rupees');
  const { products, unrecognised } = read(`${HEADER},Dose (per hectare)`, 'A,Urea,seed,1 kg,2,1,5 kg');
  expect([products[0].dosePerAcre, unrecognised]).toEqual([undefined, ['Dose (per hectare)']]);
});

test('a file with no price column is refused whole', () => {
  expect(() => read('SKU,Name,Category,Pack size,MRP', 'A,Urea,seed,1 kg,2')).toThrow(
    'no column for "Price"',
  );
});

test('an export reads back as the same products, and holds no formula', () => {
  const words = fc.constantFrom(
    '=1+1',
    '+91 "best"',
    '@home, farm',
    '-5% off',
    'प्या\u095b™',
    'மண்புழு; உரம்',
    '<b>x</b>',
  );
  const product = fc.record({
    name: fc.record({ en: words, ta: words }),
    description: fc.record({ en: fc.array(words, { maxLength: 3 }).map((lines) => lines.join('\n')) }),
    pricePaise: fc.integer({ min: 1, max: 9_99_999_99 }),
    stock: fc.nat(500),
    crops: fc.subarray(['wheat', 'gram', 'cabbage']),
    images: fc.subarray(['https://media.example/w_1,h_2/a.jpg', 'https://media.example/b.jpg']),
    hazard: fc.constantFrom(null, 'red'),
    waitingDays: fc.constantFrom(null, 0, 7),
    active: fc.boolean(),
  });
  const rest = { category: 'seed', packSize: '1.5 kg', mrpPaise: 10_00_000_00 };
  fc.assert(
    fc.property(fc.array(product, { minLength: 1, maxLength: 3 }), (parts) => {
      const stored = parts.map((part, number) =>
        parse(newProductSchema, { ...part, ...rest, sku: `S-${number}` }),
      );
      const csv = productsToCsv(stored);
      expect(csv).not.toMatch(/,"?[=+@-]/);
      expect(read(csv).products.map((row) => parse(newProductSchema, row))).toEqual(stored);
    }),
    { seed: 6, numRuns: 15 },
  );
});
