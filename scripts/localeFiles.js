import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { flattenTexts } from '@haatbaat/domain/locales/check.js';

const folderOf = (code) => new URL(`../domain/locales/${code}/`, import.meta.url);

function areasOf(code) {
  const files = readdirSync(folderOf(code)).filter((name) => name.endsWith('.json'));
  return Object.fromEntries(
    files.map((name) => [name.replace('.json', ''), JSON.parse(readFileSync(new URL(name, folderOf(code))))]),
  );
}

export const writeJson = (file, value) => writeFileSync(file, `${JSON.stringify(value, null, 2)}\n`);

/** Every text of a language, as `{ 'area.key': text }`. */
export const readTexts = (code) => flattenTexts(areasOf(code));

export function saveTexts(code, changes) {
  const areas = areasOf(code);
  for (const [key, text] of Object.entries(changes)) {
    const path = key.split('.');
    path.slice(0, -1).reduce((parent, part) => (parent[part] ??= {}), areas)[path.at(-1)] = text;
  }
  for (const [area, texts] of Object.entries(areas))
    writeJson(new URL(`${area}.json`, folderOf(code)), texts);
}
