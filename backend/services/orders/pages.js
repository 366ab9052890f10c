import { FieldPath } from 'firebase-admin/firestore';

/** One page of a query, newest first, as `{ items, next }`. `after` is the `next` of the page before. */
export async function newestPage(query, { after, size }, itemOf) {
  const newest = query.orderBy('createdAt', 'desc').orderBy(FieldPath.documentId(), 'desc').limit(size);
  const [time, id] = after?.split(/_(.*)/) ?? [];
  const { docs } = await (after ? newest.startAfter(new Date(Number(time)), id) : newest).get();
  const last = docs[size - 1];
  return { items: docs.map(itemOf), next: last ? `${last.get('createdAt').toMillis()}_${last.id}` : null };
}
