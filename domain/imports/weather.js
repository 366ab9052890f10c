// Reads and checks a forecast table. Nothing here touches a server.
import { addDays, indianDay } from '../time.js';
import {
  COLDEST_C,
  HOTTEST_C,
  MAX_DAYS_AHEAD,
  MAX_DAYS_BEHIND,
  MAX_RAIN_MM,
  MAX_SUMMARY_LENGTH,
} from '../weather/limits.js';
import { badValue, cleanLine, readLine, readNumber, required } from './cells.js';
import { checkDateOrder } from './dateOrder.js';
import { readDay, readTime } from './dates.js';
import {
  districtFinder,
  PLACE_COLUMNS,
  spellingKey,
  unmatchedProblem,
  unmatchedSpellings,
} from './districts.js';
import { byLine, FileError, readRows, RowError } from './problems.js';
import { readTable } from './table.js';
import { nameKey } from '../text/nameKey.js';

const temperatureNames = (long, short, plain) => [
  ...[long, short, plain].flatMap((word) =>
    [' temperature', ' temp', ' temp C', ' C', ''].map((end) => word + end),
  ),
  ...['T', 'Temp', 'Temperature', 'Temperature 2m'].map((start) => `${start} ${short}`),
];

export const WEATHER_COLUMNS = {
  ...PLACE_COLUMNS,
  date: { names: ['Forecast date', 'Date', 'Valid date', 'Day', 'तारीख़', 'दिनांक'], required: true },
  min: { names: temperatureNames('Minimum', 'Min', 'Low'), required: true },
  max: { names: temperatureNames('Maximum', 'Max', 'High'), required: true },
  summary: {
    names: ['Summary', 'Forecast', 'Weather', 'Conditions', 'Condition', 'Description', 'मौसम'],
    required: true,
  },
  rain: {
    names: ['Rain', 'Rainfall', 'Precipitation', 'Precip', 'बारिश'].flatMap((word) => [word, `${word} mm`]),
  },
  issued: {
    names: [
      'Issued',
      'Issued at',
      'Issued on',
      'Issue time',
      'Issue date',
      'Scrape time',
      'Updated at',
      'Updated',
    ],
  },
  station: { names: ['Station', 'Station name', 'City'] },
};

function readTemperature(label, text) {
  const degrees = required(label, readNumber(label, text, /(°|deg)? ?C?$/i));
  if (degrees < COLDEST_C || degrees > HOTTEST_C) throw badValue(label, text, 'a temperature in °C');
  return degrees;
}

function readRain(text) {
  // "Trace" is rain too slight to measure, so there is no figure to show.
  const rainMm = readNumber('The rain', text, /mm$|^trace$/i);
  if (rainMm < 0 || rainMm > MAX_RAIN_MM) throw badValue('The rain', text, 'a day of rain in mm');
  return rainMm;
}

function readDates(values, { today, monthFirst }) {
  const issuedAt = values.issued ? readTime('The issue time', values.issued, { monthFirst }) : null;
  const near = issuedAt ? indianDay(issuedAt) : today;
  // No later revision could replace a forecast that claims to come from the future.
  if (near > today) throw new RowError('future-date', `The issue time "${values.issued}" is in the future.`);
  const date = readDay('The date', values.date ?? '', { monthFirst, near });
  if (date > addDays(near, MAX_DAYS_AHEAD) || (issuedAt && date < addDays(near, -MAX_DAYS_BEHIND))) {
    throw new RowError(
      'far-date',
      `A forecast made on ${near} cannot be for ${date}. Check day, month and year.`,
    );
  }
  return { date, issuedAt };
}

function forecastReader(choices) {
  const findDistrictId = districtFinder(choices.matches);
  return (values) => {
    const [state, district] = ['state', 'district'].map((field) =>
      required(`The ${field}`, cleanLine(values[field] ?? '')),
    );
    const { date, issuedAt } = readDates(values, choices);
    const minC = readTemperature('The minimum', values.min ?? '');
    const maxC = readTemperature('The maximum', values.max ?? '');
    if (minC > maxC) throw new RowError('bad-value', `The minimum ${minC} is above the maximum ${maxC}.`);
    const summary = readLine('The summary', values.summary ?? '', MAX_SUMMARY_LENGTH);
    const districtId = findDistrictId(state, district);
    return {
      state,
      district,
      districtId,
      date,
      minC,
      maxC,
      rainMm: readRain(values.rain ?? ''),
      summary,
      issuedAt,
    };
  };
}

function checkRows({ rows, problems: tableProblems = [], unrecognised = [] }, choices) {
  const { items, problems } = readRows(rows, forecastReader(choices));
  // The latest revision of a day wins: by its issue time, or else by its place in the file.
  const latest = new Map();
  for (const entry of items) {
    const { state, district, districtId, date, issuedAt } = entry.item;
    const key = `${districtId ?? spellingKey(state, district)}|${date}`;
    if (issuedAt === null || issuedAt >= (latest.get(key)?.item.issuedAt ?? 0)) latest.set(key, entry);
  }
  const entries = [...latest.values()];
  const forecasts = entries.map(({ item }) => item);
  const unknown = entries
    .filter(({ item }) => !item.districtId)
    .map(({ line, item }) => unmatchedProblem(line, item));
  return {
    forecasts,
    ready: forecasts.filter(({ districtId }) => districtId),
    problems: [...tableProblems, ...problems, ...unknown].sort(byLine),
    unmatched: unmatchedSpellings(forecasts),
    unrecognised,
  };
}

function checkTable({ rows, headings }, choices) {
  checkDateOrder(rows, 'date', choices, MAX_DAYS_AHEAD);
  checkDateOrder(rows, 'issued', choices);
  const foreign = [headings.min, headings.max, headings.rain].find((name) =>
    /[([]\W*(F|cm|in|inch|inches)[)\]]/i.test(name),
  );
  if (foreign) throw new FileError('unit', `The column "${foreign}" must be in °C or mm.`);
  const stations = new Set(rows.map(({ values }) => nameKey(values.station)).filter(Boolean));
  if (!headings.district && stations.size > 1) {
    throw new FileError(
      'many-stations',
      `The file covers ${stations.size} stations. Add a "District" column.`,
    );
  }
}

/** Gives one of `forecasts` for each place and day, and those of known districts in `ready`. */
export function readWeather(bytes, choices) {
  const table = readTable(bytes, WEATHER_COLUMNS, choices);
  checkTable(table, choices);
  return checkRows(table, choices);
}

/** The same for one day typed by hand, as text under the names of WEATHER_COLUMNS. */
export const readTypedForecast = (values, choices) => checkRows({ rows: [{ line: 1, values }] }, choices);
