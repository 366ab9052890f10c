import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execaNode } from 'execa';
import { inProject, stackEnvironment } from '../../dev/environment.js';

export const PRICE_HEADER =
  'State,District,Market,Commodity,Variety,Grade,Arrival_Date,Min_x0020_Price,Max_x0020_Price,Modal_x0020_Price';

/** Runs the import command on a file of these lines, against the tests' stack. */
export async function importLines(kind, lines, { options = [], env } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'haatbaat-import-'));
  const file = join(folder, 'table.csv');
  await writeFile(file, lines.join('\n'));
  const run = await execaNode(inProject('backend/scripts/import.js'), [kind, file, ...options], {
    env: { ...stackEnvironment, ...env },
    reject: false,
  });
  await rm(folder, { recursive: true });
  return run;
}
