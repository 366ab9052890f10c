// Collections that an operator publishes into and members read newest first: news, media, episodes.
import { AppError } from '@haatbaat/domain/errors.js';
import { FieldPath } from 'firebase-admin/firestore';
import { plain } from '../store/plain.js';

const itemOf = (document) => ({ id: document.id, ...plain(document.data()) });

export async function readPublished(collection, id) {
  const document = await collection.doc(id).get();
  if (!document.exists) throw new AppError('item/gone');
  return itemOf(document);
}

/** `{ items, next }`, each item passed through `present`. */
export async function pageOfPublished(query, { after, size = 20, present = (item) => item }) {
  const ordered = query.orderBy('publishedAt', 'desc').orderBy(FieldPath.documentId(), 'desc');
  const [time, id] = after?.split(' ') ?? [];
  const { docs } = await (after ? ordered.startAfter(new Date(Number(time)), id) : ordered)
    .limit(size + 1)
    .get();
  const items = docs.slice(0, size).map(itemOf);
  const last = docs.length > size && items.at(-1);
  return { items: items.map(present), next: last ? `${last.publishedAt} ${last.id}` : null };
}

/** Creates or replaces an item. A correction keeps its place in the list. */
export async function publish({ now }, collection, { id, ...fields }) {
  const document = id ? collection.doc(id) : collection.doc();
  const publishedAt = (await document.get()).get('publishedAt') ?? new Date(now());
  await document.set({ ...fields, publishedAt });
  return { id: document.id };
}
