// Pages that end at a document rather than at a count, so new arrivals cause no gap and no repeat.
import { FieldPath, Timestamp } from 'firebase-admin/firestore';

// A page that loses many documents to `keep` comes back short rather than late.
const MAX_ROUNDS = 3;

function cursorAt(document, by) {
  const { seconds, nanoseconds } = document.get(by);
  return `${seconds}.${nanoseconds}.${document.id}`;
}

function startingAfter(query, cursor) {
  if (!cursor) return query;
  const [seconds, nanoseconds, id] = cursor.split('.');
  return query.startAfter(new Timestamp(Number(seconds), Number(nanoseconds)), id);
}

async function readMerged(queries, { by, after, count }) {
  const results = await Promise.all(
    queries.map((query) =>
      startingAfter(query.orderBy(by, 'desc').orderBy(FieldPath.documentId(), 'desc'), after)
        .limit(count)
        .get(),
    ),
  );
  // A timestamp's valueOf() is text of a fixed width, which sorts as the time does.
  const byRank = new Map(
    results.flatMap(({ docs }) =>
      docs.map((document) => [document.get(by).valueOf() + document.id, document]),
    ),
  );
  return [...byRank.keys()]
    .sort()
    .reverse()
    .slice(0, count)
    .map((rank) => byRank.get(rank));
}

/** One page of what `queries` find together and `keep` accepts: `{ documents, next }`. Pass `next` as `after`. */
export async function newestFirst(queries, { by = 'createdAt', size, after, keep = () => true }) {
  const documents = [];
  let next = after;
  for (let round = 0; round < MAX_ROUNDS && documents.length < size; round += 1) {
    const wanted = size - documents.length;
    const found = await readMerged(queries, { by, after: next, count: wanted + 1 });
    documents.push(...found.slice(0, wanted).filter(keep));
    if (found.length <= wanted) return { documents, next: null };
    next = cursorAt(found[wanted - 1], by);
  }
  return { documents, next };
}

/** `newestFirst` of one query as a reply's `{ items, next }`. */
export async function newestPage(query, options, itemOf) {
  const { documents, next } = await newestFirst([query], options);
  return { items: documents.map(itemOf), next };
}
