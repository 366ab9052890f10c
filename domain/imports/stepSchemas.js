// What a Function accepts as one step from the console, which reads and checks the file in the browser.
import { array, number, object } from 'yup';
import { text } from '../fields.js';
import { calendarDay, knownDistrict, pricePaise } from '../prices/fields.js';
import { MAX_NAME_LENGTH } from '../prices/limits.js';
import { COLDEST_C, HOTTEST_C, MAX_RAIN_MM, MAX_SUMMARY_LENGTH } from '../weather/limits.js';
import { districtDay, MAX_STEP_DAYS, MAX_STEP_ROWS } from './steps.js';

const name = (min) => text({ min, max: MAX_NAME_LENGTH });
const orNull = (field) => field.nullable().default(null);
const degrees = () => number().required().min(COLDEST_C).max(HOTTEST_C);

const stepOf = (fields) =>
  array(object({ districtId: knownDistrict(), date: calendarDay(), ...fields }))
    .required()
    .max(MAX_STEP_ROWS)
    .test('days', (rows) => new Set(rows?.filter(Boolean).map(districtDay)).size <= MAX_STEP_DAYS);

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
