// Reads and writes the product spreadsheet. Nothing here touches a server.
import { MAX_PRODUCTS, MAX_STEP_PRODUCTS, newProductSchema, productIdOf } from '../catalogue/product.js';
import { chunk } from '../chunk.js';
import { AppError } from '../errors.js';
import { parse } from '../fields.js';
import { formatRupees, groupDigits } from '../money.js';
import { englishTranslator } from '../translator.js';
import { required } from './cells.js';
import { toCsv } from './csv.js';
import { byLine, FileError, problem, readRows, RowError } from './problems.js';
import { PRODUCT_COLUMNS } from './productColumns.js';
import { readTable } from './table.js';

const COLUMNS = Object.entries(PRODUCT_COLUMNS).map(([key, column]) => ({
  key,
  field: key,
  label: column.names[0],
  ...column,
}));

const NONE = /^([-–—]+|n\.?\/?a\.?|none|nil)$/i;
// The export puts this before text that a spreadsheet would run as a formula.
const FORMULA_GUARD = /^'(?=[=+\-@])/;

const valueIn = (product, { field, language }) => (language ? product[field][language] : product[field]);

function withValues(columns, valueOf) {
  const product = {};
  for (const column of columns) {
    const { field, language } = column;
    product[field] = language ? { ...product[field], [language]: valueOf(column) } : valueOf(column);
  }
  return product;
}

function readCell(column, cell) {
  const text = NONE.test(cell) ? '' : cell.replace(FORMULA_GUARD, '');
  if (column.required) required(column.label, text);
  return text ? column.read(column.label, text) : column.none;
}

function refusal({ code, values }, cells) {
  const [field, language] = values.field.split(/[.[]/);
  const { key, label } = COLUMNS.find(
    (column) => column.field === field && (column.language ?? language) === language,
  );
  const cause =
    code === 'field/range' && field.endsWith('Paise')
      ? `Enter an amount above ₹0, up to ${formatRupees(values.max)}.`
      : englishTranslator.error({ code, values });
  return new RowError('bad-value', `${label} "${cells[key].slice(0, 60)}": ${cause}`);
}

/** Holds only what the row says, so that an empty cell never wipes what is stored. */
function readProduct(cells) {
  const isGiven = (column) =>
    column.required || (cells[column.key] && ('none' in column || !NONE.test(cells[column.key])));
  const given = COLUMNS.filter(isGiven);
  try {
    const product = parse(
      newProductSchema,
      withValues(given, (column) => readCell(column, cells[column.key])),
    );
    return withValues(given, (column) => valueIn(product, column));
  } catch (error) {
    throw error instanceof AppError ? refusal(error, cells) : error;
  }
}

function checkTable({ rows, headings }) {
  if (rows.length > MAX_PRODUCTS) {
    throw new FileError(
      'too-many-rows',
      `The catalogue holds at most ${groupDigits(MAX_PRODUCTS)} products.`,
    );
  }
  const foreign = [headings.mrpPaise, headings.pricePaise].find((name) =>
    /paise|kg|litre|ltr|usd|\$/i.test(name),
  );
  if (foreign) throw new FileError('unit', `The column "${foreign}" must be in rupees for one pack.`);
}

/** Gives one of `products` for each SKU. A SKU that comes again is a problem, and its first row stands. */
export function readProducts(bytes, choices) {
  const table = readTable(bytes, PRODUCT_COLUMNS, choices);
  checkTable(table);
  const { items, problems } = readRows(table.rows, readProduct);
  const firsts = new Map();
  for (const { line, item } of items) {
    const first = firsts.get(productIdOf(item.sku));
    if (first)
      problems.push(problem(line, 'repeated-sku', `SKU "${item.sku}" is already on line ${first.line}.`));
    else firsts.set(productIdOf(item.sku), { line, item });
  }
  const products = [...firsts.values()].map(({ item }) => item);
  return {
    products,
    ready: products,
    problems: [...table.problems, ...problems].sort(byLine),
    unrecognised: table.unrecognised,
  };
}

export const planProductSteps = (products) => chunk(products, MAX_STEP_PRODUCTS);

/** Stored products as a file that `readProducts` reads back. */
export function productsToCsv(products) {
  const cell = (product, column) =>
    column.write?.(valueIn(product, column)) ?? valueIn(product, column) ?? '';
  const rows = products.map((product) => COLUMNS.map((column) => cell(product, column)));
  return toCsv([COLUMNS.map(({ label }) => label), ...rows]);
}
