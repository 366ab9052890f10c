// A card is what a list and the search need of a product, in one language. It travels as a bare row.
import { inLanguage } from '../languages.js';
import { MAX_PRODUCTS } from './product.js';
import { isPoured, mainUnit, parseQuantity } from './quantity.js';

export const PAGE_SIZE = 100;
export const MAX_PAGES = MAX_PRODUCTS / PAGE_SIZE;

/** The stored fields that a card is made from. */
export const CARD_SOURCE = [
  'name',
  'brand',
  'category',
  'packSize',
  'mrpPaise',
  'pricePaise',
  'crops',
  'ingredient',
  'images',
  'thumbnail',
];

const ROW = [
  'id',
  'name',
  'englishName',
  'brand',
  'category',
  'packSize',
  'mrpPaise',
  'pricePaise',
  'crops',
  'ingredient',
  'image',
  'largeImage',
];

export function cardOf(product, language) {
  const { id, name, brand, category, packSize, mrpPaise, pricePaise, crops, ingredient } = product;
  return {
    id,
    name: inLanguage(name, language),
    englishName: name.en,
    brand,
    category,
    packSize,
    mrpPaise,
    pricePaise,
    crops,
    ingredient,
    image: product.thumbnail || (product.images[0] ?? ''),
    largeImage: !product.thumbnail,
  };
}

export const packCard = (card) => ROW.map((field) => card[field]);

export function unpackCard(row) {
  const card = {};
  ROW.forEach((field, index) => (card[field] = row[index]));
  return card;
}

/** Products of one brand and English name are one thing in several pack sizes. */
export const familyOf = ({ brand, englishName }) => `${brand}|${englishName}`.toLowerCase();

/** Every pack size of this card's product, the smallest first. */
export function packSizesOf(card, cards) {
  const family = familyOf(card);
  const sizeOf = ({ packSize }) => parseQuantity(packSize).size;
  return cards.filter((other) => familyOf(other) === family).sort((a, b) => sizeOf(a) - sizeOf(b));
}

/** `{ paise, unit }` for a kilo or a litre, or null for what is sold by the piece. */
export function unitPrice({ pricePaise, packSize }) {
  const pack = parseQuantity(packSize);
  if (!isPoured(pack.measure)) return null;
  const { unit, size } = mainUnit(pack.measure);
  return { paise: Math.round((pricePaise * size) / pack.size), unit };
}
