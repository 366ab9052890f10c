import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { routes } from '@haatbaat/backend/routes/index.js';
import { expect, test } from 'vitest';
import { readTexts } from './localeFiles.js';

function sourcesIn(folder) {
  const root = fileURLToPath(new URL(`../${folder}/`, import.meta.url));
  return readdirSync(root, { recursive: true })
    .filter((path) => /\.(jsx?|eta)$/.test(path) && !/node_modules|\.test\./.test(path))
    .map((path) => readFileSync(root + path, 'utf8').replace(/^\s*(\/\/|\/?\*).*|from '.*/gm, ''));
}

const serverSource = ['domain', 'backend'].flatMap(sourcesIn).join('\n');
const appSource = sourcesIn('frontend/src').join('\n');

const keys = Object.keys(readTexts('en'));
const codes = keys.flatMap((key) => /^\w+\.errors\.([^.]+)/.exec(key)?.[1] ?? []);
// A route's name looks like a text's key.
const names = [...keys, ...codes.map((code) => `errors.${code}`), ...routes.keys()];
const areas = new Set(names.map((name) => name.split('.')[0]));

const captures = (source, pattern) => [...new Set([...source.matchAll(pattern)].map((match) => match[1]))];

/** A key may name a group of texts, and a `${…}` in it stands for anything. */
function missingKeys(source) {
  const exists = (key) => {
    const pattern = new RegExp(`^${key.replaceAll('.', '\\.').replace(/\$\{.*?\}/g, '.+')}($|\\.)`);
    return names.some((name) => pattern.test(name));
  };
  const quoted = captures(source, /['"`](\w+\.(?:[\w./-]|\$\{[^}]*\})+)['"`]/g);
  const translated = captures(source, /\bt\('([^']+)'/g);
  return [...new Set([...quoted.filter((key) => areas.has(key.split('.')[0])), ...translated])].filter(
    (key) => !exists(key),
  );
}

// A media type, Firebase's own codes and a document's path.
const LOOKALIKES = /^(application\/|auth\/|shop\/settings$)/;

const unwordedCodes = (source) =>
  captures(source, /'([a-z-]+\/[a-z-]+)'/g).filter((code) => !LOOKALIKES.test(code) && !codes.includes(code));

test('every text that the source names is in the English files', () => {
  expect(missingKeys(serverSource + appSource)).toEqual([]);
});

test('every error code has a wording', () => {
  // The app's cache keys have the shape of a code, so only what stands near an error counts.
  const nearErrors = captures(appSource, /((?:AppError\(|rejectAs\(|fault\(|\bcode\b|refusal:)\s*.*)/g);
  expect(unwordedCodes(serverSource + nearErrors.join('\n'))).toEqual([]);
});

test('the checks find a wrong key and a wrong code', () => {
  const source = "t('common.save'); t('comon.save'); title: 'orders.titel'; t(`feed.nothing.${kind}`)";
  expect(missingKeys(source)).toEqual(['orders.titel', 'feed.nothing.${kind}', 'comon.save']);
  expect(unwordedCodes("new AppError(left ? 'stock/short' : 'stock/none')")).toEqual(['stock/none']);
});
