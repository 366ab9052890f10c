import { createHash } from 'node:crypto';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { inProject } from '../environment.js';

const NOT_SOURCE = /^(node_modules|dist|\..*)$|\.test\.jsx?$/;

function* sourceFiles(folder) {
  for (const entry of readdirSync(folder, { withFileTypes: true })) {
    if (NOT_SOURCE.test(entry.name)) continue;
    const path = join(folder, entry.name);
    yield* entry.isDirectory() ? sourceFiles(path) : [path];
  }
}

/** Changes whenever a source file in these folders is added, edited or removed. */
export function fingerprint(folders) {
  const hash = createHash('sha1');
  for (const folder of folders) {
    for (const file of sourceFiles(inProject(folder))) hash.update(`${file}:${statSync(file).mtimeMs}`);
  }
  return hash.digest('hex');
}
