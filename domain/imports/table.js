// Reads a CSV, Excel, HTML or JSON table into rows of named text. Every importer starts here.
import { readGrids } from './formats/index.js';
import { bestHeader, findHeader } from './header.js';
import { checkImportSize, MAX_ROWS, tooManyRows } from './limits.js';
import { FileError, problem } from './problems.js';

const UNIT = /^[([]?((rs\.?|₹|inr)( ?(\/|per) ?[\w .]+)?|(°|deg) ?[cf]|mm|cm|kg|%)[)\]]?$/i;

const isFilled = (cell) => cell.trim() !== '';
const inQuotes = (names) => names.map((name) => `"${name.slice(0, 60)}"`).join(', ');

const unrecognisedNames = ({ names, positions }) => {
  const used = Object.values(positions).flat();
  return names.filter((name, index) => name && !used.includes(index));
};

const missingFields = ({ positions }, columns, { pointed, supplied }) =>
  Object.keys(columns).filter(
    (field) => !positions[field] && (pointed[field] || (columns[field].required && !supplied[field])),
  );

function checkHeader(header, columns, choices) {
  const { line, names, positions } = header;
  const missing = missingFields(header, columns, choices);
  if (missing.length > 0) {
    const wanted = inQuotes(missing.map((field) => choices.pointed[field] ?? columns[field].names[0]));
    const found = inQuotes(names.filter(Boolean).slice(0, 30));
    const details = { line, missing, unrecognised: unrecognisedNames(header) };
    throw new FileError('missing-columns', `The file has no column for ${wanted}. It has ${found}.`, details);
  }
  const repeated = Object.values(positions).find((found) => found.length > 1);
  if (repeated) {
    const rivals = inQuotes(repeated.map((index) => names[index]));
    throw new FileError('repeated-column', `The columns ${rivals} mean the same. Keep one.`, { line });
  }
}

/** A row of units below the column names belongs to them: "Modal" over "Rs/kg" is "Modal (Rs/kg)". */
function unitsBelow({ grid, index, positions }) {
  const cells = grid.head[index + 1]?.cells.map((cell) => cell.trim()) ?? [];
  const filled = Object.values(positions)
    .map(([column]) => cells[column])
    .filter(Boolean);
  return filled.length > 0 && filled.every((cell) => UNIT.test(cell)) ? cells : null;
}

function headingsOf(header) {
  const units = unitsBelow(header) ?? [];
  const heading = (column) =>
    header.names[column] + (units[column] ? ` (${units[column].replace(/[()[\]]/g, '')})` : '');
  return Object.fromEntries(
    Object.entries(header.positions).map(([field, [column]]) => [field, heading(column)]),
  );
}

function readBody(header, columns, supplied) {
  const { grid, index, names, positions } = header;
  // Files that were joined end to end repeat their header.
  const isHeader = (cells) => names.every((name, column) => name === (cells[column] ?? '').trim());
  const body = grid
    .allRows()
    .slice(index + (unitsBelow(header) ? 2 : 1))
    .filter(({ cells }) => cells.some(isFilled) && !isHeader(cells));
  if (body.length === 0) throw new FileError('no-rows', 'The file has column names but no rows.');
  if (body.length > MAX_ROWS) throw tooManyRows();

  const defaults = Object.fromEntries(Object.keys(columns).map((field) => [field, supplied[field] ?? '']));
  const found = Object.entries(positions).map(([field, [column]]) => ({ field, column }));
  const rows = [];
  const problems = [];
  for (const { line, cells } of body) {
    if (!grid.sheet && cells.slice(names.length).some(isFilled)) {
      const message =
        'The row has more cells than there are columns. Put quotes around a value such as 1,200.';
      problems.push(problem(line, 'extra-cells', message));
      continue;
    }
    const values = { ...defaults };
    for (const { field, column } of found) values[field] = cells[column]?.trim() || defaults[field];
    rows.push({ line, values });
  }
  return { rows, problems };
}

/**
 * `columns` is `{ field: { names, required? } }`, with the usual name first. The operator's choices are
 * `pointed` (`{ field: 'column name in the file' }`) and `supplied` (`{ field: 'text' }`, used where the
 * file has none). Gives `rows` of `{ line, values: { field: text } }`, `problems`, the file's own
 * `headings` by field, and the `unrecognised` column names. Throws a FileError.
 */
export function readTable(bytes, columns, { pointed = {}, supplied = {} } = {}) {
  checkImportSize(bytes.length);
  const choices = { pointed, supplied };
  const headers = readGrids(bytes).map((grid) => findHeader(grid, columns, pointed));
  const header = bestHeader(headers);
  if (!header) throw new FileError('empty', 'The file is empty.');
  checkHeader(header, columns, choices);

  const { rows, problems } = readBody(header, columns, supplied);
  const unread = headers
    .filter((other) => other?.grid.sheet && other !== header)
    .filter((other) => missingFields(other, columns, choices).length === 0)
    .map(({ grid }) =>
      problem(null, 'other-sheet', `The sheet "${grid.sheet}" was not read. Import it by itself.`),
    );
  return {
    rows,
    problems: [...unread, ...problems],
    headings: headingsOf(header),
    unrecognised: unrecognisedNames(header),
  };
}
