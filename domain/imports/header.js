// Finds the row of column names, however they are spelt.
import { remember } from '../remember.js';
import { nameKey } from '../text/nameKey.js';

const headingKey = (name) => nameKey(name.normalize('NFKC').replace(/[_ ]x0020[_ ]/gi, ' '));
const knownNameKey = remember(headingKey);
const withoutBrackets = (name) => name.normalize('NFKC').replace(/\(.*?\)|\[.*?\]/g, '');

/** For each field, the positions of the cells that carry its best name. */
function matchCells(cells, columns, pointed) {
  const positions = {};
  const taken = new Set();
  const claim = (field, names, keys) => {
    for (const wanted of names.map(knownNameKey).filter((key) => key && keys.includes(key))) {
      const found = keys.flatMap((key, index) => (key === wanted && !taken.has(index) ? [index] : []));
      if (positions[field] || found.length === 0) continue;
      positions[field] = found;
      found.forEach((index) => taken.add(index));
    }
  };
  const whole = cells.map(headingKey);
  for (const [field, name] of Object.entries(pointed)) claim(field, [name], whole);
  // Whole names go first, so that "Name (Hindi)" is not taken for "Name".
  for (const keys of [whole, cells.map((cell) => headingKey(withoutBrackets(cell)))]) {
    for (const [field, { names }] of Object.entries(columns)) if (!pointed[field]) claim(field, names, keys);
  }
  return positions;
}

const isBetter = (a, b) => (a.known - b.known || a.width - b.width) > 0;

/** The best of some headers: most known names, then most cells, then the first. */
export const bestHeader = (headers) =>
  headers.reduce((best, header) => (header && (!best || isBetter(header, best)) ? header : best), null);

/** The row near the top of a grid that looks most like the column names, or null in an empty grid. */
export function findHeader(grid, columns, pointed) {
  const headers = grid.head.map(({ line, cells }, index) => {
    const names = cells.map((cell) => cell.trim());
    const positions = matchCells(names, columns, pointed);
    const width = names.filter(Boolean).length;
    return width > 0 && { grid, index, line, names, positions, width, known: Object.keys(positions).length };
  });
  return bestHeader(headers);
}
