import Papa from 'papaparse';

// Excel reads a file as UTF-8 only when it starts with this mark.
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA = /^[=+\-@\t\r]/;

/** Rows of cells as CSV that Excel opens with Indic text intact, and with no text run as a formula. */
export const toCsv = (rows) => `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

/** An empty file with the usual name of each column, for an operator to fill in. */
export const templateFor = (columns) => toCsv([Object.values(columns).map(({ names }) => names[0])]);
