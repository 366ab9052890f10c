// Limits that production Firestore has and its emulator does not hold us to.
import { assembleIndexes, assembleRules } from '@haatbaat/backend/firestore/assemble.js';
import { CROP_IDS, cropWords } from '@haatbaat/domain/crops/index.js';
import { PAGE_SIZE } from '@haatbaat/domain/feed/posts.js';
import { MAX_JOINED_GROUPS } from '@haatbaat/domain/forums/groups.js';
import { termsIn, wishesIn } from '@haatbaat/domain/forums/search.js';
import { MAX_BODY_LENGTH, TITLE_LENGTH } from '@haatbaat/domain/forums/writing.js';
import { MAX_FRIENDS } from '@haatbaat/domain/friends/friendship.js';
import { sumOf } from '@haatbaat/domain/sumOf.js';
import { describe, expect, test } from 'vitest';
import { allowsIn, lookupsOf, withoutComments } from './table/statements.js';

const { indexes, fieldOverrides } = assembleIndexes();

describe('rule lookups, counting every branch', () => {
  const rules = withoutComments(assembleRules());
  const allows = allowsIn(rules);
  const COVERED_BY = {
    get: /get|read/,
    list: /list|read/,
    create: /create|write/,
    update: /update|write/,
    delete: /delete|write/,
  };

  const lookupsFor = (method) => (name) =>
    sumOf(
      allows.filter(({ collection, methods }) => collection === name && COVERED_BY[method].test(methods)),
      ({ condition }) => lookupsOf(rules, condition),
    );

  test.each(Object.keys(COVERED_BY))('are at most 10 for any %s', (method) => {
    expect(
      allows.map(({ collection }) => collection).filter((name) => lookupsFor(method)(name) > 10),
    ).toEqual([]);
  });

  test.each([
    [['posts', 'postingTurns']],
    [['comments', 'postingTurns']],
    [['profiles', 'keys']],
    [['groupKeys', 'grants', 'messages']],
  ])('are at most 20 for the batch of %j', (names) => {
    const lookups = sumOf(names, lookupsFor('create'));
    expect(lookups).toBeGreaterThan(names.length);
    expect(lookups).toBeLessThanOrEqual(20);
  });
});

test('a deploy would take every index', () => {
  const arraysIn = (fields) => fields.filter(({ arrayConfig }) => arrayConfig).length;
  expect(indexes.filter(({ fields }) => fields.length < 2 || arraysIn(fields) > 1)).toEqual([]);

  const overridden = fieldOverrides.map(({ collectionGroup, fieldPath }) => [collectionGroup, fieldPath]);
  for (const list of [indexes, overridden].map((entries) => entries.map((entry) => JSON.stringify(entry)))) {
    expect(list).toEqual([...new Set(list)]);
    expect(list.length).toBeLessThanOrEqual(200);
  }
});

test('the fullest post and question stay under 40,000 index entries', () => {
  const byReader = indexes.filter(({ fields }) => fields.some(({ fieldPath }) => fieldPath === 'readers'));
  expect((MAX_FRIENDS + 1) * (byReader.length + 1)).toBeLessThan(40_000);

  // A question is found by its title, its body and an expert's answer.
  const unlikeWords = Array.from(
    { length: 1000 },
    (_, index) => `${(2000 + index * 37).toString(36)}abcde`,
  ).join(' ');
  expect(termsIn(unlikeWords.slice(0, TITLE_LENGTH.max + 2 * MAX_BODY_LENGTH)).length).toBeLessThan(40_000);
});

test('no query has more than 30 alternatives, or 100 filters in them', () => {
  expect(Math.max(PAGE_SIZE, MAX_JOINED_GROUPS)).toBeLessThanOrEqual(30);

  // A word that names two crops doubles a search's alternatives.
  const cropsNamedBy = (word) => wishesIn(word)[0]?.close.length ?? 0;
  const words = CROP_IDS.flatMap(cropWords).flatMap((name) => name.split(' '));
  const wishes = wishesIn([...words.filter((word) => cropsNamedBy(word) > 1), ...words].join(' '));
  const alternatives = wishes.reduce((product, { close }) => product * close.length, 1);
  const requiredTerms = ['answered', 'language', 'crop'];
  expect(alternatives).toBeLessThanOrEqual(30);
  expect(alternatives * (wishes.length + requiredTerms.length)).toBeLessThanOrEqual(100);
});
