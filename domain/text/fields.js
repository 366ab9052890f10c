import { object } from 'yup';
import { choice, text } from '../fields.js';
import { LANGUAGE_CODES } from '../languages.js';

/** The language in which a reply is worded. */
export const replyLanguage = () => choice(LANGUAGE_CODES).default('en');

/** A `{ en, hi, … }` map. English stands in for a language that is left empty, so `min` holds only for English. */
export const translations = ({ min, ...limits }) =>
  object(
    Object.fromEntries(
      LANGUAGE_CODES.map((code) => [code, text({ ...limits, ...(code === 'en' && { min }) })]),
    ),
  );
