import { utils, write } from '@e965/xlsx';
import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { formatRupees } from '../money.js';
import { findDistrict } from '../places/index.js';
import { addDays } from '../time.js';
import { templateFor } from './csv.js';
import { PRICE_COLUMNS } from './priceRow.js';
import { readPrices, readTypedPrice } from './prices.js';

const today = '2025-09-23';
const HEADER = 'State,District,Market,Commodity,Variety,Grade,Arrival_Date,Min Price,Max Price,Modal Price';
const ROW = {
  state: 'Punjab',
  district: 'Bhatinda',
  market: 'Maur',
  commodity: 'Wheat',
  variety: 'Dara',
  grade: 'FAQ',
  date: '03/12/2024',
  min: '2100',
  max: '2200',
  modal: '2150.50',
};

const lineOf = (changes) => Object.values({ ...ROW, ...changes }).join(',');
const readText = (text, choices) => readPrices(new TextEncoder().encode(text), { today, ...choices });
const read = (rows, choices) => readText([HEADER, ...rows.map(lineOf)].join('\n'), choices);
const typed = (changes) => readTypedPrice({ ...ROW, ...changes }, { today });
const causes = ({ problems }) => problems.map(({ line, code }) => `${line} ${code}`);

afterEach(() => vi.unstubAllEnvs());

it('reads a row to the paisa, and sends Bhatinda to Bathinda', () => {
  const { quotes, ready, problems } = read([{}]);
  expect(quotes).toMatchObject([
    { district: 'Bhatinda', date: '2024-12-03', minPaise: 210000, maxPaise: 220000, modalPaise: 215050 },
  ]);
  expect(findDistrict(quotes[0].districtId).name).toBe('Bathinda');
  expect([ready, problems]).toEqual([quotes, []]);
  expect(typed({}).ready).toEqual(quotes);
  expect(readText(templateFor(PRICE_COLUMNS) + lineOf({})).ready).toEqual(quotes);
});

describe('dates', () => {
  it.each([
    '03/12/2024',
    '3-12-24',
    '03.12.2024',
    '2024-12-03',
    '2024/12/3',
    '20241203',
    '3 Dec 2024',
    '03-Dec-24',
    'Tuesday, December 3rd, 2024',
    '०३/१२/२०२४',
    '45629',
    '03/12/2024 11:59 PM',
    '2024-12-02T18:30:00.000Z',
  ])('%s is 3 December 2024', (date) => {
    expect(typed({ date }).quotes[0].date).toBe('2024-12-03');
  });

  it.each(['America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland'])(
    'a date cell keeps its day in %s',
    (zone) => {
      vi.stubEnv('TZ', zone);
      const cells = Object.values({ ...ROW, date: { t: 'n', v: 45629, z: 'm/d/yy' } });
      const book = utils.book_new(utils.aoa_to_sheet([HEADER.split(','), cells, Object.values(ROW)]));
      const { quotes } = readPrices(new Uint8Array(write(book, { type: 'array' })), { today });
      expect(quotes.map(({ date }) => date)).toEqual(['2024-12-03', '2024-12-03']);
    },
  );

  it.each(['31/02/2024', '3 Dec', '2024-12', 'soon'])('%s is refused', (date) => {
    expect(causes(typed({ date }))).toEqual(['1 bad-value']);
  });

  it('asks before reading a file whose months come first', () => {
    const rows = [{ date: '12/03/2024' }, { date: '12/13/2024' }];
    expect(() => read(rows)).toThrow('"12/13/2024" has its month first');
    expect(read(rows, { monthFirst: true }).ready.map(({ date }) => date)).toEqual([
      '2024-12-03',
      '2024-12-13',
    ]);
    expect(() => read(rows, { dayFirst: true })).toThrow('has its month first');
  });

  const dated = (dates) => dates.map((date) => ({ date }));

  it.each([
    [
      ['09/11/2025'],
      'to mean 11 Sep 2025. With the day first it is 9 Nov 2025, which is 47 days in the future',
    ],
    [['Thu ०९/११/२०२५ 10:30'], '47 days in the future'],
    [['09/08/2025', '09/09/2025', '09/10/2025'], '"09/10/2025" seems to have its month first'],
    [['3/4/24', '3/5/24', '3/7/24'], 'each of several months in place of 4 Mar 2024 – 7 Mar 2024'],
  ])('asks about %s, though no number in it is over 12', (dates, cause) => {
    expect(() => read(dated(dates))).toThrow(cause);
  });

  it("asks about a date that is months old, or else today's", () => {
    const [rows, today] = [dated(['09/03/2025']), '2025-09-03'];
    expect(() => read(rows, { today })).toThrow('it is 9 Mar 2025, which is 178 days ago');
    expect(read(rows, { today, monthFirst: true }).ready[0].date).toBe('2025-09-03');
    expect(read(rows, { today, dayFirst: true }).ready[0].date).toBe('2025-03-09');
  });

  it('reads any run of days up to today with the day first, and never misreads it with the month first', () => {
    const runs = [fc.integer({ min: 0, max: 730 }), fc.integer({ min: 1, max: 14 })];
    const property = fc.property(...runs, (start, length) => {
      const days = Array.from({ length }, (_, step) => addDays('2024-01-01', start + step));
      const readAs = (order) =>
        read(dated(days.map((day) => day.replace(/(\d+)-(\d+)-(\d+)/, order))), {
          today: days.at(-1),
        }).ready.map(({ date }) => date);
      expect(readAs('$3/$2/$1')).toEqual(days);
      const readsBothWays = days.every((day) => day.slice(5, 7) === day.slice(8));
      if (!readsBothWays) expect(() => readAs('$2/$3/$1')).toThrow('its month first');
    });
    fc.assert(property, { seed: 312 });
  });
});

describe('prices', () => {
  it('reads any amount as it is printed', () => {
    const property = fc.property(fc.integer({ min: 1, max: 1e9 }), (paise) => {
      for (const modal of [
        formatRupees(paise),
        formatRupees(paise).replaceAll(',', ' '),
        String(paise / 100),
        `${paise / 100} Rs./Quintal`,
      ]) {
        expect(typed({ modal }).quotes[0].modalPaise).toBe(paise);
      }
    });
    fc.assert(property, { seed: 2150 });
  });

  it('takes a minimum or maximum of 0 as not reported', () => {
    expect(typed({ min: '0', max: 'NR' }).ready).toMatchObject([{ minPaise: null, maxPaise: null }]);
  });

  it.each(['0', '-5', '2.150', '2150,50', '21 50', '22/kg', '#ERROR'])(
    'refuses a modal price of %s',
    (modal) => {
      expect(typed({ modal })).toMatchObject({ quotes: [], problems: [{ line: 1 }] });
    },
  );

  it('follows the unit that the file names, and refuses one that is no weight', () => {
    const perKg = { min: '210', max: '220', modal: '215' };
    const files = [
      `${HEADER.replaceAll('Price', 'Price (Rs/kg)')}\n`,
      `${HEADER}\n,,,,,,,Rs/kg,Rs/kg,Rs/kg\n`,
    ];
    for (const head of files) expect(readText(head + lineOf(perKg)).ready[0].modalPaise).toBe(2_150_000);
    expect(typed({ ...perKg, unit: 'Rs./20 Kg' }).ready[0].modalPaise).toBe(107_500);
    expect(causes(typed({ unit: 'Rs./Bundle' }))).toEqual(['1 bad-value']);
  });
});

describe('rows that are listed but held back', () => {
  const rows = [
    { district: 'Bti' },
    { min: '4', max: '9', modal: '6' },
    { market: 'Rampura', modal: '2300' },
    { date: '03/12/2042' },
  ];

  it('names the line and the cause of each', () => {
    const result = read(rows);
    expect(causes(result)).toEqual(['2 unmatched-district', '3 doubtful', '4 doubtful', '5 future-date']);
    expect([result.quotes.length, result.quotes[0].districtId, result.ready]).toEqual([4, null, []]);
  });

  it('lets through what the operator has matched or accepted', () => {
    const [{ key, ...spelling }] = read(rows).unmatched;
    expect(spelling).toEqual({ state: 'Punjab', stateId: '3', district: 'Bti', rows: 1 });
    const result = read(rows, { matches: { [key]: '28' }, accepts: (line) => line >= 4 });
    expect(causes(result)).toEqual(['3 doubtful', '5 future-date']);
    expect(result.ready).toMatchObject([{ districtId: '28' }, { market: 'Rampura' }]);
  });
});

it('lets the state decide between districts of one name', () => {
  const { quotes } = read(
    ['Himachal Pradesh', 'Chhattisgarh', 'Punjab'].map((state) => ({ state, district: 'Bilaspur' })),
  );
  expect(quotes.map(({ districtId }) => findDistrict(districtId)?.stateId)).toEqual(['2', '22', undefined]);
});

it('keeps varieties and grades apart, and the last of two rows for one quote', () => {
  const result = read([
    {},
    { variety: 'Lokwan' },
    { grade: 'Local' },
    { market: 'MAUR APMC', modal: '2175' },
  ]);
  expect(result.ready.map(({ modalPaise }) => modalPaise)).toEqual([217500, 215050, 215050]);
  expect(causes(result)).toEqual(['2 replaced']);
});
