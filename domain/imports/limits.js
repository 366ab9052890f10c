import { groupDigits } from '../money.js';
import { FileError } from './problems.js';

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const MAX_ROWS = 200_000;

/** The column names are looked for in this many rows, below any titles and notes. */
export const HEAD_ROWS = 50;

export function checkImportSize(sizeBytes) {
  if (sizeBytes > MAX_IMPORT_BYTES) {
    throw new FileError('too-large', 'The file is larger than 20 MB. Split it and import each part.');
  }
}

export const tooManyRows = () =>
  new FileError(
    'too-many-rows',
    `The file has more than ${groupDigits(MAX_ROWS)} rows. Split it and import each part.`,
  );
