import { array, boolean, object, string } from 'yup';
import { CROP_IDS } from '../crops/index.js';
import { choice, fault, text, wholeNumber } from '../fields.js';
import { LANGUAGE_CODES } from '../languages.js';
import { parseQuantity, tidyQuantity } from './quantity.js';

export const CATEGORIES = ['fertiliser', 'seed', 'pesticide', 'other'];

/** The colour of the triangle on a pesticide's label, the most poisonous first. */
export const HAZARDS = ['red', 'yellow', 'blue', 'green'];

export const MAX_PRODUCTS = 10_000;
export const MAX_IMAGES = 5;
export const MAX_STOCK = 1_000_000;
export const LOW_STOCK = 10;
const MAX_PRICE_PAISE = 10_00_000_00;

/** A product's id is its SKU, so two products can never share one and an import can be run again. */
export const productIdOf = (sku) => sku.toUpperCase().replace(/[^A-Z\d]+/g, '-');

export const discountPercent = ({ mrpPaise, pricePaise }) =>
  Math.round(((mrpPaise - pricePaise) * 100) / mrpPaise);

/** English stands in for a language that is left empty, so only English can be required. */
const inEveryLanguage = ({ min, ...limits }) =>
  object(
    Object.fromEntries(
      LANGUAGE_CODES.map((code) => [code, text({ ...limits, ...(code === 'en' && { min }) })]),
    ),
  );

const quantity = ({ min }) =>
  text({ min, max: 30 })
    .transform((value) => (typeof value === 'string' ? tidyQuantity(value) : value))
    .test('quantity', fault('product/quantity'), (value) => !value || parseQuantity(value) !== null);

function sameMeasureAsPack(dose, { parent }) {
  const [one, other] = [dose, parent.packSize].map((value) => parseQuantity(String(value))?.measure);
  return !one || !other || one === other;
}

const paise = () => wholeNumber({ min: 1, max: MAX_PRICE_PAISE });

/** What an operator enters. Stock is not part of it: it changes only by a sale or an adjustment. */
export const productSchema = object({
  sku: text({ min: 1, max: 40 }).matches(/^[a-z\d][\w ./-]*$/i, {
    message: fault('product/sku'),
    excludeEmptyString: true,
  }),
  name: inEveryLanguage({ min: 2, max: 100 }),
  brand: text({ max: 40 }),
  category: choice(CATEGORIES),
  packSize: quantity({ min: 1 }),
  mrpPaise: paise(),
  pricePaise: paise().test(
    'mrp',
    fault('product/above-mrp'),
    (price, { parent }) => !(price > parent.mrpPaise),
  ),
  images: array(
    text({ min: 1, max: 500 }).matches(/^https?:\/\/\S+$/i, { message: fault('product/picture-address') }),
  )
    .max(MAX_IMAGES, fault('product/too-many-pictures', { max: MAX_IMAGES }))
    .default([]),
  crops: array(choice(CROP_IDS)).max(CROP_IDS.length).default([]),
  description: inEveryLanguage({ max: 2000, multiline: true }),
  dosageNotes: inEveryLanguage({ max: 1000, multiline: true }),
  dosePerAcre: quantity({ min: 0 }).test('measure', fault('product/dose-unit'), sameMeasureAsPack),
  ingredient: text({ max: 120 }),
  hazard: string().oneOf(HAZARDS, fault('field/choose')).nullable().default(null),
  waitingDays: wholeNumber({ min: 0, max: 365 })
    .transform((days, typed) => (typed === '' ? null : days))
    .notRequired()
    .default(null),
  manufacturer: text({ max: 120 }),
  registration: text({ max: 60 }),
  active: boolean().default(true),
});

export const TRANSLATED_FIELDS = ['name', 'description', 'dosageNotes'];

/** The languages in which a member would see some of this product in English. */
export const missingLanguages = (product) =>
  LANGUAGE_CODES.filter((code) =>
    TRANSLATED_FIELDS.some((field) => product[field].en && !product[field][code]),
  );
