import { MAX_COUNTED, PAGE_SIZE } from '@haatbaat/domain/console/lists.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { countOf } from '../store/pages.js';
import { recordOf } from '../store/plain.js';

/** A document has also left the list if it has lost a field by which the list is ordered. */
function startingAfter(query, last) {
  if (!last.exists) throw new AppError('item/gone');
  try {
    return query.startAfter(last);
  } catch (cause) {
    throw new AppError('item/gone', {}, { cause });
  }
}

/** One page of `narrow(collection)` as `{ items, next }`. It reads the page and its cursor, and no more. */
export async function readPage(collection, after, narrow) {
  const query = after
    ? startingAfter(narrow(collection), await collection.doc(after).get())
    : narrow(collection);
  const { docs } = await query.limit(PAGE_SIZE).get();
  return { items: docs.map(recordOf), next: docs[PAGE_SIZE - 1]?.id ?? null };
}

export const cappedCount = (query) => countOf(query.limit(MAX_COUNTED));

export const findsAny = async (query) => !(await query.select().limit(1).get()).empty;
