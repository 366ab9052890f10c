import { array, boolean, object, string } from 'yup';
import { CROP_IDS } from '../crops/index.js';
import { choice, documentId, fault, text, wholeNumber } from '../fields.js';
import { translations } from '../text/fields.js';
import { parseQuantity, tidyQuantity } from './quantity.js';

export const CATEGORIES = ['fertiliser', 'seed', 'pesticide', 'other'];

/** The colour of the triangle on a pesticide's label, the most poisonous first. */
export const HAZARDS = ['red', 'yellow', 'blue', 'green'];

export const MAX_PRODUCTS = 10_000;
/** With texts in seven languages, this many products still fit one request and one commit. */
export const MAX_STEP_PRODUCTS = 100;
export const MAX_IMAGES = 5;
const MAX_STOCK = 1_000_000;
export const LOW_STOCK = 10;
const MAX_PACK_PAISE = 10_00_000_00;

/** A product's id is its SKU, so two products can never share one and an import can be run again. */
export const productIdOf = (sku) => sku.toUpperCase().replace(/[^A-Z\d]+/g, '-');

export const discountPercent = ({ mrpPaise, pricePaise }) =>
  Math.round(((mrpPaise - pricePaise) * 100) / mrpPaise);

const quantity = ({ min }) =>
  text({ min, max: 30 })
    .transform((value) => (typeof value === 'string' ? tidyQuantity(value) : value))
    .test('quantity', fault('product/quantity'), (value) => !value || parseQuantity(value) !== null);

/** A dose in litres says nothing about how many kilo bags to buy. */
export function doseFitsPack({ dosePerAcre, packSize }) {
  const [one, other] = [dosePerAcre, packSize].map((value) => parseQuantity(String(value))?.measure);
  return !one || !other || one === other;
}

const pictureAddress = ({ min }) =>
  text({ min, max: 500 }).matches(/^https?:\/\/\S+$/i, {
    message: fault('product/picture-address'),
    excludeEmptyString: true,
  });

const paise = () => wholeNumber({ min: 1, max: MAX_PACK_PAISE });

/** What an operator enters. Stock is not part of it: it changes only by a sale or an adjustment. */
export const productSchema = object({
  sku: text({ min: 1, max: 40 }).matches(/^[a-z\d][\w ./-]*$/i, {
    message: fault('product/sku'),
    excludeEmptyString: true,
  }),
  name: translations({ min: 2, max: 100 }),
  brand: text({ max: 40 }),
  category: choice(CATEGORIES),
  packSize: quantity({ min: 1 }),
  mrpPaise: paise(),
  pricePaise: paise().test(
    'mrp',
    fault('product/above-mrp'),
    (price, { parent }) => !(price > parent.mrpPaise),
  ),
  images: array(pictureAddress({ min: 1 }))
    .max(MAX_IMAGES, fault('field/too-many', { max: MAX_IMAGES }))
    .default([]),
  /** A small copy of the first picture, for lists and for a slow link. */
  thumbnail: pictureAddress({ min: 0 }),
  crops: array(choice(CROP_IDS)).max(CROP_IDS.length).default([]),
  description: translations({ max: 2000, multiline: true }),
  dosageNotes: translations({ max: 1000, multiline: true }),
  dosePerAcre: quantity({ min: 0 }).test('measure', fault('product/dose-unit'), (_, { parent }) =>
    doseFitsPack(parent),
  ),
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

export const newProductSchema = productSchema.shape({
  stock: wholeNumber({ min: 0, max: MAX_STOCK }).default(0),
});

/** `id` is made by the client, so that an adjustment that is sent twice counts once. */
export const adjustmentSchema = object({
  id: documentId(),
  productId: documentId(),
  delta: wholeNumber({ min: -MAX_STOCK, max: MAX_STOCK }).notOneOf([0], fault('field/required')),
  reason: text({ min: 3, max: 200 }),
});

export const TRANSLATED_FIELDS = ['name', 'description', 'dosageNotes'];

export const LABEL_FACTS = ['ingredient', 'manufacturer', 'registration'];
