import { number, string } from 'yup';
import { addDays } from '../time.js';
import { MAX_PRICE_PAISE } from './limits.js';

export const calendarDay = () =>
  string().test(
    'day',
    (day) => /^\d{4}-\d\d-\d\d$/.test(day) && Date.parse(day) > 0 && addDays(day, 0) === day,
  );

export const pricePaise = () => number().integer().min(1).max(MAX_PRICE_PAISE);
