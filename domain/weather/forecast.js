import { addDays } from '../time.js';
import { FORECAST_DAYS } from './limits.js';

const RAIN_WORDS = 'rain|shower|drizzle|downpour|precipitation';
const INDIC_RAIN = 'बारिश|वर्षा|बूँदाबाँदी|बौछार|વરસાદ|ਮੀਂਹ|ਬਾਰਿਸ਼|ਵਰਖਾ|மழை|వర్ష|వాన|ಮಳೆ';
const WET = `(${RAIN_WORDS}|thunder)\\w*`;

// "No rain" and "rain unlikely" name rain only to rule it out.
const RULED_OUT = new RegExp(
  [
    `\\b(no|nil|without|not)\\s+((chance|possibility|significant|much|any|more|likely|of|to)\\s+)*${WET}(\\s+or\\s+${WET})?`,
    `\\b${WET}[\\s:-]+((is|are)\\s+)?(unlikely|nil|free|not\\s+(likely|expected))`,
    `(${INDIC_RAIN})\\S*\\s*(\\S+\\s+){0,3}?(नहीं|નહીં|નથી|ਨਹੀਂ|இல்லை|లేదు|ಇಲ್ಲ)`,
  ].join('|'),
  'gi',
);

// The first that matches wins, so the weather that matters most to a farmer comes first.
const SKIES = [
  ['thunder', /thunder|lightning|hail/],
  ['heavyRain', /heavy\s+(rain|shower)|downpour/],
  ['lightRain', /light\s+(rain|shower)|drizzle/],
  ['rain', new RegExp(`\\b(${RAIN_WORDS})|${INDIC_RAIN}`)],
  ['snow', /snow|sleet/],
  ['heat', /heat|\bhot\b/],
  ['cold', /cold|frost/],
  ['wind', /wind|dust|squall|storm|gale/],
  ['fog', /fog|mist/],
  ['partlyCloudy', /part(ly|ially)\s+(cloudy|sunny)/],
  ['cloudy', /cloud(?!less)|overcast/],
  ['haze', /haz[ey]|smog/],
  ['clear', /clear|sun|fair|cloudless/],
  ['dry', /\bdry\b/],
];
const WET_SKIES = ['thunder', 'heavyRain', 'lightRain', 'rain'];

/** The kind of weather that a day's summary and rain tell of, or null when they tell of none that we know. */
export function skyOf({ summary, rainMm }) {
  const words = summary.replace(RULED_OUT, ' dry ').toLowerCase();
  const [sky = null] = SKIES.find(([, pattern]) => pattern.test(words)) ?? [];
  if (!rainMm || WET_SKIES.includes(sky) || sky === 'snow') return sky;
  // The India Meteorological Department's bands for a day's rain.
  if (rainMm < 15.6) return 'lightRain';
  return rainMm < 64.5 ? 'rain' : 'heavyRain';
}

const hasRain = (day) => day.rainMm > 0 || WET_SKIES.includes(skyOf(day));

/** Today and the four days after it, as far as the forecast has them. */
export const daysAhead = (days, today) =>
  days.filter(({ date }) => date >= today && date < addDays(today, FORECAST_DAYS));

/** The first of today and tomorrow whose rain would wash a spray off, or null. */
export const noSprayDay = (days, today) =>
  days.find((day) => [today, addDays(today, 1)].includes(day.date) && hasRain(day)) ?? null;
