import { documentId } from '@haatbaat/domain/fields.js';
import { LANGUAGE_CODES } from '@haatbaat/domain/languages.js';
import { FieldPath } from 'firebase-admin/firestore';
import { array, boolean, mixed, number, object } from 'yup';

export const PAGE_SIZE = 20;
const LAST_TIME = Date.UTC(9999, 0);

/** Where the last page ended. It holds values, so it outlives the document that it was taken from. */
export const cursorSchema = object({
  ranks: array(mixed((value) => typeof value === 'boolean' || Number.isInteger(value))).required(),
  time: number().integer().min(0).max(LAST_TIME).required(),
  id: documentId(),
  otherLanguages: boolean(),
})
  .nullable()
  .default(null);

/** One page of a query, by the `ranks` fields with the highest first, and then by the `time` field. */
export async function readPage(query, { ranks = [], time, direction }, after, size = PAGE_SIZE) {
  const ordered = ranks
    .reduce((ranked, field) => ranked.orderBy(field, 'desc'), query)
    .orderBy(time, direction)
    .orderBy(FieldPath.documentId(), direction);
  const rest = after
    ? ordered.startAfter(
        ...ranks.map((_, index) => after.ranks[index] ?? null),
        new Date(after.time),
        after.id,
      )
    : ordered;
  const { docs } = await rest.limit(size + 1).get();
  const last = docs.length > size && docs[size - 1];
  return {
    docs: docs.slice(0, size),
    next: last
      ? { ranks: ranks.map((field) => last.get(field)), time: last.get(time).toMillis(), id: last.id }
      : null,
  };
}

/** Pages through the questions that the reader understands, and only then through the others. */
export async function readOwnLanguagesFirst(query, order, languages, after) {
  const others = LANGUAGE_CODES.filter((code) => !languages.includes(code));
  const pastOwn = after?.otherLanguages;
  const own = pastOwn
    ? { docs: [], next: null }
    : await readPage(query.where('language', 'in', languages), order, after);
  if (own.next || others.length === 0) return own;

  const room = Math.max(PAGE_SIZE - own.docs.length, 1);
  const rest = await readPage(query.where('language', 'in', others), order, pastOwn ? after : null, room);
  return { docs: [...own.docs, ...rest.docs], next: rest.next && { ...rest.next, otherLanguages: true } };
}
