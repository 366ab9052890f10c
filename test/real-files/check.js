// Runs the import command on real mandi files and compares it with the expected.json beside them.
// Usage: node test/real-files/check.js FOLDER
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { execaNode } from 'execa';

const IMPORT = new URL('../../backend/scripts/import.js', import.meta.url);
const LEAST_MATCHED = 0.99;

function figuresOf(quotes) {
  const count = (test) => quotes.filter(test).length;
  const distinct = (fields) =>
    new Set(quotes.map((quote) => fields.map((field) => quote[field]).join('|'))).size;
  const place = ['state', 'district', 'market', 'commodity', 'date'];
  const dates = quotes.map(({ date }) => date).sort();
  return {
    valid_rows: quotes.length,
    modal_sum_paise: quotes.reduce((sum, { modalPaise }) => sum + modalPaise, 0),
    first_date: dates[0],
    last_date: dates.at(-1),
    distinct_keys: distinct([...place, 'variety', 'grade']),
    distinct_keys_without_variety_and_grade: distinct(place),
    valid_rows_min_or_max_zero_or_missing: count(
      ({ minPaise, maxPaise }) => minPaise === null || maxPaise === null,
    ),
    valid_rows_modal_outside_min_max: count(
      ({ minPaise, maxPaise, modalPaise }) =>
        modalPaise < (minPaise ?? 0) || modalPaise > (maxPaise ?? Infinity),
    ),
    valid_rows_modal_under_100_rupees: count(({ modalPaise }) => modalPaise < 10_000),
    valid_rows_modal_not_whole_rupees: count(({ modalPaise }) => modalPaise % 100 !== 0),
  };
}

async function checkFile(path, expected) {
  const supplied = Object.entries(expected.operator_must_supply).flatMap(([field, text]) => [
    `--${field}`,
    text,
  ]);
  const { stdout } = await execaNode(IMPORT, ['prices', path, ...supplied, '--dry-run', '--json']);
  const { quotes, problems } = JSON.parse(stdout);
  for (const [name, figure] of Object.entries(figuresOf(quotes))) {
    assert.equal(figure, expected[name], `${path}: ${name} is ${figure}, not ${expected[name]}`);
  }
  const doubtful = expected.valid_rows_modal_outside_min_max + expected.valid_rows_modal_under_100_rupees;
  assert.equal(problems.filter(({ code }) => code === 'doubtful').length, doubtful, `${path}: doubtful rows`);
  const matched = quotes.filter(({ districtId }) => districtId).length;
  assert.ok(matched >= quotes.length * LEAST_MATCHED, `${path}: only ${matched} rows have a known district`);
  return `${quotes.length} quotes, ${matched} in known districts`;
}

const [folder] = process.argv.slice(2);
assert.ok(folder, 'Name the folder that holds the mandi files and expected.json.');
const { files } = JSON.parse(await readFile(resolve(folder, 'expected.json'), 'utf8'));
for (const [name, expected] of Object.entries(files)) {
  console.log(`${name}: ${await checkFile(resolve(folder, name), expected)}`);
}
