import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { checkImportSize } from '@haatbaat/domain/imports/limits.js';
import { FileError } from '@haatbaat/domain/imports/problems.js';
import { indianDay } from '@haatbaat/domain/time.js';

async function readBytes(file) {
  // npm runs scripts from the project's root, and says here where the operator was.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  const unreadable = (error) => {
    throw new FileError('no-file', `${file} cannot be read (${error.code}).`);
  };
  checkImportSize((await stat(path).catch(unreadable)).size);
  return readFile(path).catch(unreadable);
}

/** Reads the command's file into `{ items, ready, problems, unrecognised }`, whatever its kind. */
export async function checkFile({ kind, file, choices }, savedMatches = {}) {
  try {
    const matches = { ...savedMatches, ...choices.matches };
    const result = kind.read(await readBytes(file), { ...choices, matches, today: indianDay(Date.now()) });
    const { [kind.list]: items, ready = items, problems, unrecognised } = result;
    return { items, ready, problems, unrecognised };
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    return { items: [], ready: [], problems: [error.problem], unrecognised: [] };
  }
}
