// Made-up prices and weather for each language's home district.
import { publishPrices } from '@haatbaat/backend/services/prices/publishPrices.js';
import { publishWeather } from '@haatbaat/backend/services/prices/publishWeather.js';
import { planSteps, runSteps } from '@haatbaat/domain/imports/steps.js';
import { CHART_DAYS } from '@haatbaat/domain/prices/limits.js';
import { addDays, DAY, indianDay } from '@haatbaat/domain/time.js';
import { HOMES } from './members.js';

// Rajkot has no cotton, so that a real cotton file can be imported beside these. Erode has no paddy,
// which shows a crop that a whole state has no price for.
const MANDIS = {
  en: {
    markets: ['Lasalgaon', 'Pimpalgaon Baswant', 'Yeola', 'Sinnar'],
    goods: [
      'Onion/Red/1850',
      'Onion/Unhali/1620',
      'Tomato/Hybrid/1400',
      'Maize/Yellow/2150',
      'Grapes/Thompson/5200',
      'Soyabean/Yellow/4450',
      'Pomegranate/Bhagwa/8600',
    ],
  },
  hi: {
    markets: ['Indore', 'Sanwer', 'Mhow'],
    goods: [
      'Soyabean/Yellow/4520',
      'Wheat/Lokwan/2780',
      'Wheat/Sharbati/3450',
      'Bengal Gram(Gram)(Whole)/Desi/5750',
      'Garlic/Desi/7400',
      'Potato/Jyoti/1150',
    ],
  },
  gu: {
    markets: ['Gondal', 'Rajkot', 'Jasdan'],
    goods: [
      'Groundnut/Bold/5850',
      'Groundnut/G20/6100',
      'Wheat/Tukda/2700',
      'Cummin Seed(Jeera)/Other/19800',
      'Castor Seed/Other/6250',
      'Onion/Red/1300',
    ],
  },
  pa: {
    markets: ['Khanna', 'Jagraon', 'Samrala'],
    goods: [
      'Wheat/Dara/2520',
      'Paddy(Dhan)(Common)/PR 126/2390',
      'Paddy(Dhan)(Basmati)/1121/3950',
      'Potato/Pukhraj/820',
      'Maize/Hybrid/2080',
      'Cauliflower/Local/1250',
    ],
  },
  ta: {
    markets: ['Erode', 'Perundurai', 'Gobichettipalayam'],
    goods: [
      'Turmeric/Finger/13400',
      'Turmeric/Bulb/12100',
      'Banana/Poovan/3100',
      'Coconut/Other/4300',
      'Groundnut/Local/7100',
      'Tomato/Local/2200',
    ],
  },
  te: {
    markets: ['Guntur', 'Tenali', 'Duggirala'],
    goods: [
      'Dry Chillies/Teja/15200',
      'Dry Chillies/Sannam/13100',
      'Cotton/Bunny/7450',
      'Paddy(Dhan)(Common)/BPT/2420',
      'Turmeric/Finger/11600',
      'Maize/Hybrid/2210',
    ],
  },
  kn: {
    markets: ['Mandya', 'Maddur', 'Nagamangala'],
    goods: [
      'Ragi (Finger Millet)/Local/3900',
      'Paddy(Dhan)(Common)/Jyothi/2480',
      'Coconut/Other/4100',
      'Gur(Jaggery)/Achhu/4250',
      'Tomato/Hybrid/1700',
    ],
  },
};

// Degrees off the district's usual, rain in mm, and the summary.
const WEEK = [
  [0, 0, 'Mainly clear sky'],
  [-1, 4.5, 'Generally cloudy sky with light rain'],
  [-3, 22, 'Thunderstorm with rain'],
  [-2, null, 'Generally cloudy sky'],
  [0, 0, 'Partly cloudy sky'],
  [1, 0, 'Clear sky'],
  [0, null, 'Mist in the morning'],
];
const USUAL_MAX_C = { en: 31, hi: 29, gu: 32, pa: 26, ta: 33, te: 34, kn: 30 };

/** The same for a date whenever it is asked, so that seeding again changes nothing. */
function quoteOn(date, market, marketIndex, good) {
  const [commodity, variety, usual] = good.split('/');
  const dayNumber = Date.parse(date) / DAY;
  const swing =
    0.05 * Math.sin(dayNumber / 6 + Number(usual)) +
    0.012 * Math.sin(dayNumber * 1.9 + marketIndex * 2 + good.length);
  const paise = (share) => Math.round((usual * (1 + swing - marketIndex * 0.015) * share) / 5) * 500;
  return {
    market,
    commodity,
    variety,
    grade: 'FAQ',
    date,
    minPaise: paise(0.88),
    maxPaise: paise(1.07),
    modalPaise: paise(1),
  };
}

function sampleQuotes({ markets, goods }, today) {
  const dates = Array.from({ length: CHART_DAYS }, (_, age) => addDays(today, -age));
  return markets.flatMap((market, index) =>
    dates
      .filter((date) => new Date(date).getUTCDay() !== index * 2)
      .flatMap((date) => goods.map((good) => quoteOn(date, market, index, good))),
  );
}

const sampleForecast = (language, turn, today) =>
  WEEK.map((_, ahead) => {
    const [off, rainMm, summary] = WEEK[(ahead + turn * 3) % WEEK.length];
    const maxC = USUAL_MAX_C[language] + off;
    return { date: addDays(today, ahead), minC: maxC - 11 - off, maxC, rainMm, summary, issuedAt: null };
  });

export async function seedPrices(context) {
  const today = indianDay(context.now());
  const inEachHome = (rowsOf) =>
    Object.keys(MANDIS).flatMap((language, turn) =>
      rowsOf(language, turn).map((row) => ({ ...row, districtId: HOMES[language].districtId })),
    );
  const quotes = inEachHome((language) => sampleQuotes(MANDIS[language], today));
  await runSteps(planSteps(quotes), (step) => publishPrices(context, step));
  await publishWeather(
    context,
    inEachHome((language, turn) => sampleForecast(language, turn, today)),
  );
}
