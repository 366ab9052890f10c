// Collections that an operator publishes into and members read newest first: news, media, episodes.
import { AppError } from '@haatbaat/domain/errors.js';
import { newestPage } from '../store/newestFirst.js';
import { recordOf } from '../store/plain.js';

export async function readPublished(collection, id) {
  const document = await collection.doc(id).get();
  if (!document.exists) throw new AppError('item/gone');
  return recordOf(document);
}

/** `{ items, next }`, each item passed through `present`. */
export const pageOfPublished = (query, { after, size = 20, present = (item) => item }) =>
  newestPage(query, { by: 'publishedAt', after, size }, (document) => present(recordOf(document)));

/** Creates or replaces an item. A correction keeps its place in the list. */
export async function publish({ now }, collection, { id, ...fields }) {
  const document = id ? collection.doc(id) : collection.doc();
  const publishedAt = (await document.get()).get('publishedAt') ?? new Date(now());
  await document.set({ ...fields, publishedAt });
  return { id: document.id };
}
