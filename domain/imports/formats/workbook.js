import { read, SSF } from '@e965/xlsx';
import { HEAD_ROWS, MAX_ROWS, tooManyRows } from '../limits.js';
import { FileError } from '../problems.js';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
const OLD_EXCEL = [0xd0, 0xcf, 0x11, 0xe0];
const ROWS_READ = HEAD_ROWS + MAX_ROWS + 1;

export const isWorkbook = (bytes) =>
  [ZIP, OLD_EXCEL].some((signature) => signature.every((byte, index) => bytes[index] === byte));

// A spreadsheet shows 15 digits; the rest is floating-point noise.
const numberText = (number) => String(Number(number.toPrecision(15)));

function cellText(cell, date1904) {
  if (cell?.t === 'e') return '#ERROR';
  if (cell?.t !== 'n') return String(cell?.v ?? '');
  const format = cell.z ?? '';
  if (SSF.is_date(format)) return SSF.format('yyyy-mm-dd hh:mm:ss', cell.v, { date1904 });
  return format.endsWith('%') ? `${numberText(cell.v * 100)}%` : numberText(cell.v);
}

function open(bytes) {
  try {
    const plain = { cellText: false, cellHTML: false, cellFormula: false };
    return read(bytes, { type: 'array', dense: true, cellNF: true, sheetRows: ROWS_READ, ...plain });
  } catch (error) {
    throw new FileError('damaged', `The workbook cannot be opened: ${error.message}.`);
  }
}

/** The rows of each sheet. A date cell becomes `2024-12-03 00:00:00`, whatever the time zone. */
export function workbookSheets(bytes) {
  const workbook = open(bytes);
  const date1904 = workbook.Workbook?.WBProps?.date1904;
  return workbook.SheetNames.map((name) => {
    const data = workbook.Sheets[name]?.['!data'] ?? [];
    if (data[ROWS_READ - 1]?.length > 0) throw tooManyRows();
    const rows = Array.from(data, (cells = [], index) => ({
      line: index + 1,
      cells: Array.from(cells, (cell) => cellText(cell, date1904)),
    }));
    return { name, rows };
  });
}
