// `npm run translations -- export|import LANGUAGE FILE [--dry-run]`
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { findLanguage, LANGUAGE_CODES } from '@haatbaat/domain/languages.js';
import { readTexts, saveTexts, writeJson } from './localeFiles.js';
import { readSheet, writeSheet } from './reviewSheet.js';

function run(action, code, file, flag) {
  if (
    !['export', 'import'].includes(action) ||
    !findLanguage(code) ||
    !file ||
    (flag && flag !== '--dry-run')
  ) {
    throw new Error(
      `Usage: npm run translations -- export|import ${LANGUAGE_CODES.join('|')} FILE [--dry-run]`,
    );
  }
  const record = new URL(`../domain/locales/checked-${code}.json`, import.meta.url);
  const checked = existsSync(record) ? JSON.parse(readFileSync(record)) : {};
  const language = {
    english: readTexts('en'),
    texts: readTexts(code),
    script: findLanguage(code).script,
    checked,
  };
  if (action === 'export') return writeFileSync(file, writeSheet(language));

  const { approved, problems } = readSheet(readFileSync(file), language);
  if (problems.length > 0)
    throw new Error([...problems.map(({ message }) => message), 'Nothing was changed.'].join('\n'));
  if (flag) return console.log(JSON.stringify(approved, null, 2));
  saveTexts(code, approved);
  writeJson(record, { ...checked, ...approved });
  return console.log(`${Object.keys(approved).length} texts were corrected or marked as checked.`);
}

try {
  run(...process.argv.slice(2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
