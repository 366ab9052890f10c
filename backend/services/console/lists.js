import { MAX_COUNTED, PAGE_SIZE } from '@haatbaat/domain/console/lists.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { countOf } from '../store/pages.js';
import { recordOf } from '../store/plain.js';

/** One page of `narrow(collection)` as `{ items, next }`. It reads the page and its cursor, and no more. */
export async function readPage(collection, after, narrow) {
  let query = narrow(collection);
  if (after) {
    const last = await collection.doc(after).get();
    if (!last.exists) throw new AppError('item/gone');
    query = query.startAfter(last);
  }
  const { docs } = await query.limit(PAGE_SIZE).get();
  return { items: docs.map(recordOf), next: docs[PAGE_SIZE - 1]?.id ?? null };
}

export const cappedCount = (query) => countOf(query.limit(MAX_COUNTED));

export const findsAny = async (query) => !(await query.select().limit(1).get()).empty;
