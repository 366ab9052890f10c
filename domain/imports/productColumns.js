// The product spreadsheet: what each column is called, how its cell is read, and how it is written.
import { CATEGORIES, HAZARDS } from '../catalogue/product.js';
import { CROP_IDS, cropsForWord } from '../crops/index.js';
import { LANGUAGES } from '../languages.js';
import { nameKey } from '../text/nameKey.js';
import { badValue, cleanLine, readNumber, readPaise, required } from './cells.js';

const CATEGORY_SPELLINGS = {
  fertiliser: /^(fertili[sz]ers?|खाद)$/,
  seed: /^(seeds?|बीज)$/,
  pesticide: /^((pest|insect|fung|herb|weed)icides?|कीटनाशक)$/,
  other: /^(others?|अन्य)$/,
};

function readCategory(label, text) {
  const category = CATEGORIES.find((id) => CATEGORY_SPELLINGS[id].test(nameKey(cleanLine(text))));
  if (!category) throw badValue(label, text, `one of ${CATEGORIES.join(', ')}`);
  return category;
}

function readHazard(label, text) {
  const hazard = nameKey(cleanLine(text));
  if (!HAZARDS.includes(hazard)) throw badValue(label, text, `one of ${HAZARDS.join(', ')}`);
  return hazard;
}

function readYesOrNo(label, text) {
  if (/^(y|yes|true|1|active)$/i.test(text)) return true;
  if (/^(n|no|false|0|retired)$/i.test(text)) return false;
  throw badValue(label, text, 'yes or no');
}

function readCrop(word) {
  const crops = CROP_IDS.includes(nameKey(word)) ? [nameKey(word)] : cropsForWord(word);
  if (crops.length === 1) return crops[0];
  throw badValue(
    'The crop',
    word.trim(),
    crops.length > 1 ? `clear: write ${crops.join(' or ')}` : 'a known crop',
  );
}

const readCrops = (_, text) => [
  ...new Set(
    text
      .split(/[,;|/\n]/)
      .filter(nameKey)
      .map(readCrop),
  ),
];
const readAddresses = (_, text) => text.split(/[\s,;|]+(?=https?:)/i);

const words = { read: (_, text) => text.replace(/\r\n?/g, '\n'), none: '' };
const code = { read: (_, text) => cleanLine(text), none: '' };
const money = {
  read: (label, text) => required(label, readPaise(label, text)),
  write: (paise) => paise / 100,
  required: true,
};

const englishNameOf = (language) => new Intl.DisplayNames('en', { type: 'language' }).of(language);

/** A column for each language: "Name", then "Name (Hindi)" and so on. */
function languageColumns(field, names, english) {
  const others = LANGUAGES.filter(({ code: language }) => language !== 'en').map(
    ({ code: language, name: ownName }) => {
      const labels = [englishNameOf(language), language, ownName];
      const spellings = names.flatMap((name) =>
        labels.flatMap((label) => [`${name} (${label})`, `${label} ${name}`]),
      );
      return [`${field}_${language}`, { ...words, field, language, names: spellings }];
    },
  );
  return { [field]: { ...words, field, language: 'en', names, ...english }, ...Object.fromEntries(others) };
}

/** `none` is what a dash in the cell sets. A column with no `write` is exported as it is stored. */
export const PRODUCT_COLUMNS = {
  sku: { ...code, names: ['SKU', 'SKU code', 'Item code', 'Product code', 'Code'], required: true },
  ...languageColumns('name', ['Name', 'Product name', 'Item name', 'Product', 'Item'], { required: true }),
  brand: { ...words, names: ['Brand', 'Brand name'] },
  category: { names: ['Category', 'Type'], read: readCategory, required: true },
  packSize: { ...code, names: ['Pack size', 'Pack', 'Packing', 'Size'], required: true },
  mrpPaise: { ...money, names: ['MRP', 'Maximum retail price'] },
  pricePaise: { ...money, names: ['Price', 'Selling price', 'Sale price', 'Offer price', 'Rate'] },
  stock: {
    names: ['Stock (new products only)', 'Opening stock', 'Stock', 'Quantity', 'Qty'],
    read: readNumber,
    none: 0,
  },
  crops: { names: ['Crops', 'Crop'], read: readCrops, write: (crops) => crops.join(', '), none: [] },
  ingredient: { ...words, names: ['Active ingredient', 'Ingredient', 'Technical name', 'Composition'] },
  dosePerAcre: { ...code, names: ['Dose per acre', 'Dose/acre', 'Dosage per acre'] },
  hazard: {
    names: ['Hazard colour', 'Hazard color', 'Hazard', 'Toxicity label'],
    read: readHazard,
    none: null,
  },
  waitingDays: {
    names: ['Waiting days', 'Waiting period', 'Pre-harvest interval', 'PHI'],
    read: (label, text) => readNumber(label, text, /days?$/i),
    none: null,
  },
  manufacturer: { ...words, names: ['Manufacturer', 'Made by'] },
  registration: { ...words, names: ['Registration number', 'Registration no', 'Registration'] },
  images: {
    names: ['Pictures', 'Images', 'Image URL', 'Image'],
    read: readAddresses,
    write: (images) => images.join(' '),
    none: [],
  },
  active: { names: ['On sale', 'Active'], read: readYesOrNo, write: (active) => (active ? 'yes' : 'no') },
  ...languageColumns('description', ['Description']),
  ...languageColumns('dosageNotes', ['Dosage notes', 'How to use']),
};
