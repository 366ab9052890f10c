import Papa from 'papaparse';
import { HEAD_ROWS } from '../limits.js';
import { FileError } from '../problems.js';

const SEPARATORS = [',', ';', '\t', '|'];
const HEAD_LENGTH = 50_000;

const countBreaks = (cell) => (cell.includes('\n') ? cell.split('\n').length - 1 : 0);

function parse(text, delimiter) {
  // A quote opens a cell only straight after the separator, so `a, "b"` loses its space first.
  const tight = text.replace(new RegExp(`("[^"]*")|([${delimiter}]) +(?=")`, 'g'), '$1$2');
  const { data, errors } = Papa.parse(tight, { delimiter, newline: '\n' });
  let next = 1;
  const rows = data.map((cells) => {
    const line = next;
    next = cells.reduce((sum, cell) => sum + countBreaks(cell), line + 1);
    return { line, cells };
  });
  return { rows, errors };
}

function parseWhole(text, delimiter) {
  const { rows, errors } = parse(text, delimiter);
  if (errors.length === 0) return rows;
  const { line } = rows[errors[0].row];
  throw new FileError('open-quote', 'A quotation mark (") is not closed where its cell ends.', { line });
}

/** One reading for each separator. Title rows mislead a guess, so the column names decide. */
export function delimitedGrids(text) {
  const lines = text.replace(/\r\n?/g, '\n');
  return SEPARATORS.map((separator) => ({
    head: parse(lines.slice(0, HEAD_LENGTH), separator).rows.slice(0, HEAD_ROWS),
    allRows: () => parseWhole(lines, separator),
  }));
}
