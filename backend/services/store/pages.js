import { chunk } from '@haatbaat/domain/chunk.js';

const MAX_VALUES_IN_QUERY = 30;

/** `query.where` with a list of any length, as the fewest queries that Firestore accepts. */
export const queriesFor = (query, field, operator, values) =>
  chunk(values, MAX_VALUES_IN_QUERY).map((some) => query.where(field, operator, some));

/** Walks a query of any size, a page of documents at a time. */
export async function* pagesOf(query, size = 300) {
  let last;
  do {
    const { docs } = await (last ? query.startAfter(last) : query).limit(size).get();
    if (docs.length > 0) yield docs;
    last = docs[size - 1];
  } while (last);
}

/** Calls `write(batch, document)` for everything that a query finds, one batch to a page. */
export async function writeEach(query, write) {
  for await (const documents of pagesOf(query)) {
    const batch = query.firestore.batch();
    for (const document of documents) write(batch, document);
    await batch.commit();
  }
}

export const deleteAll = (query) => writeEach(query, (batch, { ref }) => batch.delete(ref));

export const countOf = async (query) => (await query.count().get()).data().count;

/** The documents at `paths`, in order, in one round trip. */
export async function readAll(db, paths, options = {}) {
  return paths.length > 0 ? db.getAll(...paths.map((path) => db.doc(path)), options) : [];
}
