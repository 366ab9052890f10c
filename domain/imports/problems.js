// What an importer tells the operator. `code` is for programs, `message` for people.

/** A fault in one line of a file. The rest of the file is still read. */
export const problem = (line, code, message) => ({ line, code, message });

/** The file as a whole cannot be understood, so nothing of it is used. */
export class FileError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'FileError';
    this.problem = { ...problem(null, code, message), ...details };
  }
}

/** Thrown while one row is read; `readRows` turns it into that line's problem. */
export class RowError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'RowError';
    this.code = code;
  }
}

export const byLine = (a, b) => a.line - b.line;

/** Reads each row with `read(values)`. A row that is refused becomes a problem in place of an item. */
export function readRows(rows, read) {
  const items = [];
  const problems = [];
  for (const { line, values } of rows) {
    try {
      items.push({ line, item: read(values) });
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      problems.push(problem(line, error.code, error.message));
    }
  }
  return { items, problems };
}
