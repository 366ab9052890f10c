// A side is labelled with the other person's name, so that a list of any length is paged and searched.
import { listOrderOf } from '@haatbaat/domain/friends/listOrder.js';
import { searchWords } from '@haatbaat/domain/text/fold.js';

const LONGEST_PREFIX = 8;

/** Shortest first. */
export const prefixesOf = (word) =>
  [...word].slice(0, LONGEST_PREFIX).map((_, index, letters) => letters.slice(0, index + 1).join(''));

/** `person` is a member card with `uid` and `status`. */
export function labelsOf(person) {
  const words = searchWords([person.name, person.village].join(' '));
  return { order: listOrderOf(person), prefixes: [...new Set(words.flatMap(prefixesOf))] };
}
