import { isDeepStrictEqual } from 'node:util';
import { allDocuments } from '../../support/everythingStored.js';

/** All that a `testShop` has stored or sent, by its place, without the `ignored` fields. */
export async function tracesOf({ projectId, sent, gateway }, ignored = []) {
  const documents = (await allDocuments(projectId)).map(({ name, fields = {} }) => [
    name.split('/documents/')[1],
    Object.fromEntries(Object.entries(fields).filter(([field]) => !ignored.includes(field))),
  ]);
  // A refused call still takes its turn, and removing a file again removes nothing.
  return structuredClone({
    ...Object.fromEntries(documents.filter(([path]) => !path.startsWith('rateLimits/'))),
    ...sent,
    removedFiles: new Set(sent.removedFiles.map(({ url }) => url)),
    refunds: gateway.refunds,
  });
}

export const placesChanged = (before, after) =>
  Object.keys({ ...before, ...after }).filter((place) => !isDeepStrictEqual(before[place], after[place]));
