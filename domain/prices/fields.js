import { number, string } from 'yup';
import { findDistrict } from '../places/index.js';
import { fault } from '../fields.js';
import { addDays } from '../time.js';
import { MAX_PRICE_PAISE } from './limits.js';

export const knownDistrict = () =>
  string().test('district', fault('field/choose'), (id) => Boolean(findDistrict(id)));

export const calendarDay = () =>
  string().test(
    'day',
    (day) => /^\d{4}-\d\d-\d\d$/.test(day) && Date.parse(day) > 0 && addDays(day, 0) === day,
  );

export const pricePaise = () => number().integer().min(1).max(MAX_PRICE_PAISE);
