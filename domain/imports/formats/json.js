// The data.gov.in API's reply, whose rows are under `records`, or a bare list of such records.
import { FileError } from '../problems.js';

export const isJson = (text) => /^\s*(\{|\[\s*[{\]])/.test(text);

function parse(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new FileError('damaged', `The JSON cannot be read: ${error.message}.`);
  }
}

/** The records' keys as a header, then the records. A record's number stands for its line. */
export function jsonRows(text) {
  const content = parse(text);
  const records = Array.isArray(content) ? content : content.records;
  if (!Array.isArray(records)) throw new FileError('no-records', 'The JSON has no "records" list.');
  const keys = [...new Set(records.flatMap((record) => Object.keys(record ?? {})))];
  const rows = records.map((record, index) => ({
    line: index + 1,
    cells: keys.map((key) => String(record?.[key] ?? '')),
  }));
  return [{ line: null, cells: keys }, ...rows];
}
