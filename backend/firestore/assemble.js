// Firebase takes one rules file and one index file. Ours are written an area at a time.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

function readFolder(name) {
  const folder = new URL(`${name}/`, import.meta.url);
  return readdirSync(folder)
    .sort()
    .map((file) => readFileSync(new URL(file, folder), 'utf8'));
}

export function assembleRules() {
  const body = readFolder('rules')
    .join('\n')
    .replace(/^(?=.)/gm, '    ');
  return `rules_version = '2';

// Assembled from backend/firestore/rules by \`npm run firestore\`. What no rule allows is denied.
service cloud.firestore {
  match /databases/{database}/documents {
${body}  }
}
`;
}

export function assembleIndexes() {
  const areas = readFolder('indexes').map((text) => JSON.parse(text));
  const gather = (key) => areas.flatMap((area) => area[key] ?? []);
  return { indexes: gather('indexes'), fieldOverrides: gather('fieldOverrides') };
}

function writeIfChanged(name, text) {
  const file = new URL(`../../${name}`, import.meta.url);
  if (!existsSync(file) || readFileSync(file, 'utf8') !== text) writeFileSync(file, text);
}

export function writeFirestoreFiles() {
  writeIfChanged('firestore.rules', assembleRules());
  writeIfChanged('firestore.indexes.json', `${JSON.stringify(assembleIndexes(), null, 2)}\n`);
}
