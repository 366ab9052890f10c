// What a Function accepts as one step from the console, which reads and checks the file in the browser.
import { array, number } from 'yup';
import { parse, text } from '../fields.js';
import { knownDistrict } from '../places/fields.js';
import { calendarDay, pricePaise } from '../prices/fields.js';
import { MAX_NAME_LENGTH } from '../prices/limits.js';
import { remember } from '../remember.js';
import { COLDEST_C, HOTTEST_C, MAX_RAIN_MM, MAX_SUMMARY_LENGTH } from '../weather/limits.js';
import { districtDays, MAX_STEP_DAYS, MAX_STEP_ROWS } from './steps.js';

const name = (min) => text({ min, max: MAX_NAME_LENGTH });
const orNull = (field) => field.nullable().default(null);
const degrees = () => number().required().min(COLDEST_C).max(HOTTEST_C);

/** Checks each distinct value of a column once, which is several times faster than a schema for each row. */
function cleanRows(rows, fields) {
  const columns = Object.entries(fields).map(([key, field]) => [
    key,
    remember((value) => parse(field, value)),
  ]);
  return rows.map((row) => Object.fromEntries(columns.map(([key, clean]) => [key, clean(row?.[key])])));
}

const stepOf = (fields) =>
  array()
    .transform((rows) =>
      Array.isArray(rows)
        ? cleanRows(rows, { districtId: knownDistrict(), date: calendarDay(), ...fields })
        : rows,
    )
    .required()
    .max(MAX_STEP_ROWS)
    .test('days', (rows) => districtDays(rows ?? []).flat().length <= MAX_STEP_DAYS);

export const priceStep = stepOf({
  market: name(1),
  commodity: name(1),
  variety: name(0),
  grade: name(0),
  minPaise: orNull(pricePaise()),
  maxPaise: orNull(pricePaise()),
  modalPaise: pricePaise().required(),
});

export const weatherStep = stepOf({
  minC: degrees(),
  maxC: degrees(),
  rainMm: orNull(number().min(0).max(MAX_RAIN_MM)),
  summary: text({ max: MAX_SUMMARY_LENGTH }),
  issuedAt: orNull(number().integer()),
});
