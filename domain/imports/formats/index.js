import { HEAD_ROWS } from '../limits.js';
import { FileError } from '../problems.js';
import { delimitedGrids } from './delimited.js';
import { htmlRows, isHtmlTable } from './html.js';
import { isJson, jsonRows } from './json.js';
import { isWorkbook, workbookSheets } from './workbook.js';

const gridOf = (rows, sheet) => ({ sheet, head: rows.slice(0, HEAD_ROWS), allRows: () => rows });

function decode(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new FileError('not-text', 'The file is not UTF-8 text. Save it as "CSV UTF-8" or as .xlsx.');
  }
}

/**
 * The grids in which a file's table may be, as `{ sheet?, head, allRows() }` with rows of
 * `{ line, cells }`. The content tells the format, because Agmarknet's file names do not.
 */
export function readGrids(bytes) {
  if (isWorkbook(bytes)) return workbookSheets(bytes).map(({ name, rows }) => gridOf(rows, name));
  const text = decode(bytes);
  if (isJson(text)) return [gridOf(jsonRows(text))];
  return [...(isHtmlTable(text) ? [gridOf(htmlRows(text))] : []), ...delimitedGrids(text)];
}
