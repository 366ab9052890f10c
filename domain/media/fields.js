// Fields that news and media share.
import { object, string } from 'yup';
import { documentId, fault, text } from '../fields.js';
import { LANGUAGE_CODES } from '../languages.js';

const MAX_ADDRESS_LENGTH = 1000;

/** A `{ en, hi, … }` map of optional texts. */
export const translations = (limits) =>
  object(Object.fromEntries(LANGUAGE_CODES.map((code) => [code, text(limits)])));

export const withoutGaps = (texts) => Object.fromEntries(Object.entries(texts).filter(([, value]) => value));

export const title = () =>
  translations({ max: 150 }).test('some', fault('field/required'), (titles) =>
    Object.values(titles).some(Boolean),
  );

/** Empty, or an http or https address. */
export const webAddress = () =>
  string()
    .trim()
    .ensure()
    .max(MAX_ADDRESS_LENGTH, fault('field/too-long', { max: MAX_ADDRESS_LENGTH }))
    .matches(/^https?:\/\/[^\s/]+(\/\S*)?$/, { message: fault('media/address'), excludeEmptyString: true });

/** Left out to make a new item. */
export const optionalId = () => documentId().notRequired();

/** Where the last page ended: a time and an id. */
export const pageCursor = () =>
  string()
    .nullable()
    .matches(/^\d{1,14} (?!__)[\w-]{1,128}$/);
