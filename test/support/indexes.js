// The emulator answers any query, but production refuses one that has no index.
import { isDeepStrictEqual } from 'node:util';
import { assembleIndexes } from '@haatbaat/backend/firestore/assemble.js';
import { addresses } from '../../dev/environment.js';

async function indexesUsed(projectId) {
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `http://${addresses.firestoreHost}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
  );
  const { reports = [] } = await response.json();
  return reports.map(({ index }) => ({
    collectionGroup: index.name.split('/').at(-3),
    queryScope: index.queryScope,
    fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

function isDeclared(index, { indexes, fieldOverrides }) {
  // Question search only asks whether keys of one map are set. Firestore merges their own indexes.
  if (index.fields.every(({ fieldPath }) => fieldPath.startsWith('terms.'))) return true;
  if (index.fields.length > 1) return indexes.some((declared) => isDeepStrictEqual(declared, index));
  return index.fields.every(({ fieldPath, ...mode }) => {
    const override = fieldOverrides.find(
      (one) => one.collectionGroup === index.collectionGroup && one.fieldPath === fieldPath,
    );
    if (!override) return index.queryScope === 'COLLECTION';
    return override.indexes.some((one) => isDeepStrictEqual(one, { ...mode, queryScope: index.queryScope }));
  });
}

/** The indexes that this project's queries have needed and firestore.indexes.json lacks. One of a single field goes under `fieldOverrides`. */
export async function missingIndexes(projectId) {
  const declared = assembleIndexes();
  return (await indexesUsed(projectId)).filter((index) => !isDeclared(index, declared));
}
