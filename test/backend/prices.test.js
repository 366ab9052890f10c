import { listDistricts } from '@haatbaat/backend/services/console/districts.js';
import { previewPrices, publishPrices } from '@haatbaat/backend/services/prices/publishPrices.js';
import { previewWeather, publishWeather } from '@haatbaat/backend/services/prices/publishWeather.js';
import { withdrawPrices } from '@haatbaat/backend/services/prices/withdrawPrices.js';
import { parse } from '@haatbaat/domain/fields.js';
import { planSteps, runSteps } from '@haatbaat/domain/imports/steps.js';
import { priceStep, weatherStep } from '@haatbaat/domain/imports/stepSchemas.js';
import { matchDistrict } from '@haatbaat/domain/places/match.js';
import { unpackQuotes } from '@haatbaat/domain/prices/packing.js';
import { addDays, indianDay } from '@haatbaat/domain/time.js';
import { unpackForecast } from '@haatbaat/domain/weather/merge.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { testBackend } from '../support/backend.js';
import { importLines, PRICE_HEADER } from '../support/importCommand.js';

const { context, call, projectId } = testBackend();
const today = indianDay(context.now());
const idOf = (district) => matchDistrict('', district);

const quote = (district, age, rupees, changes) => ({
  districtId: idOf(district),
  market: district,
  commodity: 'Cotton',
  variety: 'Other',
  grade: 'FAQ',
  date: addDays(today, -age),
  minPaise: null,
  maxPaise: null,
  modalPaise: rupees * 100,
  ...changes,
});
const publish = (...quotes) => publishPrices(context, parse(priceStep, quotes));
const digestOf = (district) => call('reader', 'prices.district', { districtId: idOf(district) });
const quotesOf = async (district) => unpackQuotes((await digestOf(district)).quotes);

describe('publishing prices', () => {
  it('keeps one history for a market under both its names, with the newest quote current', async () => {
    await publish(quote('Rajkot', 0, 7550.5, { market: 'Rajkot APMC' }));
    await publish(quote('Rajkot', 3, 7300), quote('Rajkot', 1, 7400));

    expect(await quotesOf('Rajkot')).toMatchObject([
      { market: 'Rajkot', date: today, modalPaise: 755050, minPaise: null, previous: { modalPaise: 740000 } },
    ]);
    const history = await call('reader', 'prices.history', {
      districtId: idOf('Rajkot'),
      commodityId: 'cotton',
      until: today,
    });
    expect(Object.values(history)).toEqual([[...Array(26).fill(null), 730000, null, 740000, 755050]]);
  });

  it('previews without writing, and writes nothing for the same file again', async () => {
    const file = [quote('Amreli', 0, 7000), quote('Amreli', 0, 6000, { grade: 'Local' })];
    await publish(...file);
    const writtenAt = async () =>
      (await context.db.doc(`districtDigests/${idOf('Amreli')}`).get()).updateTime;
    const before = await writtenAt();

    const corrected = [quote('Amreli', 0, 7100), file[1], quote('Amreli', 1, 6900)];
    expect(await previewPrices(context, corrected)).toEqual({ added: 1, changed: 1, unchanged: 1 });
    expect(await publish(...file)).toEqual({ added: 0, changed: 0, unchanged: 2 });
    expect(await writtenAt()).toEqual(before);

    await publish(...corrected);
    expect((await quotesOf('Amreli')).map(({ modalPaise }) => modalPaise)).toEqual([710000, 600000]);
  });

  it('finishes an interrupted import when it is run again', async () => {
    const steps = planSteps(
      Array.from({ length: 101 }, (_, index) => quote('Morbi', 100 - index, 7000 + index)),
    );
    await publish(...steps[0]);
    const progress = [];
    const onProgress = ({ done }) => progress.push(done);
    const counts = await runSteps(steps, (step) => publish(...step), { onProgress, atOnce: 1 });
    expect([counts, progress]).toEqual([{ added: 1, changed: 0, unchanged: 100 }, [100, 101]]);
    expect(await quotesOf('Morbi')).toMatchObject([{ modalPaise: 710000, previous: { modalPaise: 709900 } }]);
  });

  it('loses nothing when imports for one district run at once', async () => {
    const markets = ['Dhrol', 'Jamnagar', 'Jodiya', 'Kalavad'];
    await Promise.all(markets.map((market) => publish(quote('Jamnagar', 0, 7000, { market }))));
    expect((await quotesOf('Jamnagar')).map(({ market }) => market).sort()).toEqual(markets);
  });

  it('keeps a day’s history that the digest has no trace of', async () => {
    await publish(quote('Botad', 1, 7000));
    await context.db.doc(`districtDigests/${idOf('Botad')}`).delete();
    const both = [quote('Botad', 1, 7000), quote('Botad', 1, 7100, { market: 'Gadhada' })];
    await publish(both[1]);
    expect(await previewPrices(context, both)).toEqual({ added: 0, changed: 0, unchanged: 2 });
  });

  it.each([{ districtId: '99999' }, { date: '2025-02-30' }, { modalPaise: 0 }, { market: '' }])(
    'refuses a step with %o',
    (changes) => {
      expect(() => parse(priceStep, [quote('Rajkot', 0, 7000, changes)])).toThrow();
    },
  );
});

it('sends 150 quotes and the coming days in under 15 KB, to members only', async () => {
  const day = (age) =>
    Array.from({ length: 150 }, (_, index) =>
      quote('Kangra', age, 2000 + index, {
        market: `Kangra(Yard ${index % 6})`,
        commodity: `Leafy vegetable ${index % 25}`,
        minPaise: 150000,
        maxPaise: 300000,
      }),
    );
  await publish(...day(1), ...day(0));
  const week = parse(
    weatherStep,
    [-1, 0, 1, 2, 3, 4].map((ahead) => ({
      districtId: idOf('Kangra'),
      date: addDays(today, ahead),
      minC: 4,
      maxC: 18,
      summary: 'Generally cloudy sky with light rain',
    })),
  );
  expect(await publishWeather(context, week)).toEqual({ added: 6, changed: 0, unchanged: 0 });
  expect(await previewWeather(context, [week[0], { ...week[1], rainMm: 0 }])).toEqual({
    added: 0,
    changed: 1,
    unchanged: 1,
  });

  const digest = await digestOf('Kangra');
  expect(JSON.stringify(digest).length).toBeLessThan(15_000);
  expect(unpackQuotes(digest.quotes)).toHaveLength(150);
  expect(unpackForecast(digest.forecast)).toMatchObject(
    week.slice(1).map(({ date }) => ({ date, rainMm: null })),
  );
  await expect(call(null, 'prices.district', { districtId: idOf('Kangra') })).rejects.toThrow(
    'access/signed-out',
  );
});

it('offers places with a crop: in the state, or else next door, or else anywhere', async () => {
  const offered = async () =>
    (await call('reader', 'prices.elsewhere', { districtId: idOf('Thanjavur'), crop: 'paddy' })).map(
      ({ districtId }) => districtId,
    );
  await publish(quote('Madurai', 0, 4200, { commodity: 'Rice' }));
  expect(await offered()).toEqual([]);
  for (const district of ['Karnal', 'Palakkad', 'Salem']) {
    await publish(quote(district, 0, 2300, { commodity: 'Paddy(Dhan)(Common)' }));
    expect(await offered()).toEqual([idOf(district)]);
  }
});

describe('withdrawing prices', () => {
  async function storedFor(district) {
    const digest = context.db.doc(`districtDigests/${idOf(district)}`);
    const { quotes, dormantQuotes, latestDate } = (await digest.get()).data() ?? {};
    const days = (await digest.collection('priceDays').get()).docs.map((day) => day.get('quotes'));
    await context.db.recursiveDelete(digest);
    return [latestDate, ...[quotes, dormantQuotes, ...days].map((packed) => new Set(unpackQuotes(packed)))];
  }

  it('leaves a district as if they had never been published', async () => {
    const row = fc.record({
      market: fc.constantFrom('Deesa', 'Thara'),
      age: fc.nat(60),
      wrong: fc.boolean(),
    });
    const rows = fc.uniqueArray(row, {
      maxLength: 30,
      size: 'max',
      selector: ({ market, age }) => market + age,
    });
    const quotesIn = (some) => some.map(({ market, age }) => quote('Patan', age, 7000 + age, { market }));
    const property = fc.asyncProperty(rows, async (all) => {
      const [wrong, right] = [true, false].map((is) => quotesIn(all.filter((one) => one.wrong === is)));
      await publish(...quotesIn(all));
      expect(await withdrawPrices(context, wrong)).toEqual({ withdrawn: wrong.length });
      const left = await storedFor('Patan');
      await publish(...right);
      expect(left).toEqual(await storedFor('Patan'));
    });
    await fc.assert(property, {
      seed: 23,
      numRuns: 8,
      examples: [[[{ market: 'Deesa', age: 0, wrong: true }]]],
    });
  });

  it('ends a page of districts plainly when its last one has lost all its prices', async () => {
    await publish(quote('Tapi', 0, 7100));
    await withdrawPrices(context, [quote('Tapi', 0, 7100)]);
    await expect(listDistricts(context, { after: idOf('Tapi') })).rejects.toThrow('item/gone');
  });

  it('leaves a quote that has been corrected since', async () => {
    await publish(quote('Navsari', 0, 7100));
    expect(await withdrawPrices(context, [quote('Navsari', 0, 71_000)])).toEqual({ withdrawn: 0 });
    expect(await quotesOf('Navsari')).toMatchObject([{ modalPaise: 710000 }]);
  });
});

describe('the import command', () => {
  const run = (lines, ...options) =>
    importLines('prices', lines, { options, env: { GCLOUD_PROJECT: projectId } });
  const row = (commodity, rupees) => `Punjab,Bti,Maur,${commodity},Other,FAQ,23/09/2025,0,0,${rupees}`;

  it('remembers a district once it is matched, and holds back doubtful rows', async () => {
    const matched = await run([PRICE_HEADER, row('Wheat', 2400)], '--match', 'Punjab/Bti=Bathinda');
    expect(matched.stdout).toContain('Published: 1 new');
    const later = await run([PRICE_HEADER, row('Onion', 1500), row('Spinach', 7)]);
    expect([later.exitCode, later.stderr]).toEqual([
      0,
      expect.stringContaining('Line 3: Spinach, Maur: The modal price ₹7'),
    ]);
    expect((await quotesOf('Bathinda')).map(({ commodity }) => commodity)).toEqual(['Wheat', 'Onion']);
  });

  it('names the dates before it publishes, and withdraws a whole file on the record', async () => {
    const lines = [PRICE_HEADER, 'Punjab,Mansa,Mansa APMC,Wheat,Other,FAQ,03/12/2024,0,0,2400'];
    expect((await run(lines)).stderr).toContain('Publishing quotes for 3 Dec 2024 to');
    expect(await run(lines, '--withdraw')).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('Withdrawn: 1.'),
    });
    expect(await quotesOf('Mansa')).toEqual([]);
    expect((await context.db.collection('auditLog').get()).docs.map((entry) => entry.data())).toMatchObject([
      { action: 'withdrawPrices', subject: 'table.csv', note: '−1', outcome: 'done' },
    ]);
  });

  it('says what a file lacks and fails, and reads it with no server once that is supplied', async () => {
    const lines = [
      'District Name,Market Name,Modal Price (Rs./Quintal),Price Date',
      'Durg,Durg,2450,21 Nov 2021',
    ];
    const refused = await run(lines);
    expect([refused.exitCode, refused.stderr]).toEqual([1, expect.stringMatching(/--state[^]*--commodity/)]);

    const options = ['--state', 'Chhattisgarh', '--commodity', 'Brinjal', '--dry-run', '--json'];
    const { stdout } = await importLines('prices', lines, { options, env: { GCLOUD_PROJECT: '' } });
    expect(JSON.parse(stdout)).toEqual({
      quotes: [
        {
          ...quote('Durg', 0, 2450),
          state: 'Chhattisgarh',
          district: 'Durg',
          commodity: 'Brinjal',
          variety: '',
          grade: '',
          date: '2021-11-21',
        },
      ],
      problems: [],
    });
    expect(await quotesOf('Durg')).toEqual([]);
  });
});
