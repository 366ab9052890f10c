// Puts one row of the table to the rules. rows.js says what a row holds.
import { collectionGroup, doc, getDoc, getDocs, query, writeBatch } from 'firebase/firestore/lite';
import { spoilt } from './spoilt.js';
import { OTHERS, OWNERS, WORLD } from './world.js';

const writing =
  (method) =>
  (db, { path, fieldsIn, changes, by, batchedWith }) => {
    const batch = writeBatch(db)[method](doc(db, path), { ...fieldsIn(db), ...changes });
    batchedWith?.(batch, doc(db, path), by);
    return batch.commit();
  };

const OPERATIONS = {
  get: (db, { path }) => getDoc(doc(db, path)),
  list: (db, { path, filters }) => getDocs(query(doc(db, path).parent, ...filters)),
  listAll: (db, { path }) => getDocs(doc(db, path).parent),
  listEverywhere: (db, { path, filters }) =>
    getDocs(query(collectionGroup(db, doc(db, path).parent.id), ...filters)),
  create: writing('set'),
  update: writing('update'),
  delete: writing('delete'),
};

function requestFor(
  { path, fields, change = fields, stored = fields, filters, batchedWith },
  operation,
  uid,
) {
  return {
    path: path(uid),
    fieldsIn: (db) => (operation === 'update' ? change : fields)(uid, db),
    stored: operation === 'create' ? null : stored(uid),
    filters: filters?.(uid) ?? [],
    batchedWith: operation === 'create' ? batchedWith : null,
  };
}

const PASSED_THE_RULES = { 'permission-denied': false, 'not-found': true };

const isLetThrough = (world, by, operation, request) =>
  OPERATIONS[operation](world.as(by), { ...request, by }).then(
    () => true,
    (error) => PASSED_THE_RULES[error.code] ?? Promise.reject(error),
  );

async function* tryEverybody(world, row, operation) {
  // With no filters, `list` has asked for the whole collection already.
  if (operation === 'listAll' && !row.filters) return;
  const allowed = row.allow[operation] ?? [];
  const requests = Object.fromEntries(OWNERS.map((uid) => [uid, requestFor(row, operation, uid)]));
  await world.put(Object.values(requests).map(({ path, stored }) => [path, stored]));

  // The owners go last, since their writes change what the others are to meet.
  for (const people of [OTHERS, OWNERS]) {
    yield* await Promise.all(
      people.map(async (by) => ({
        what: `${operation} by ${by}`,
        wanted: allowed.includes(by),
        got: await isLetThrough(world, by, operation, requests[by] ?? requests.owner),
      })),
    );
  }
}

function ownWritesOf(world, row) {
  const { allow, taken = [], refused = [], refusedWhen = {} } = row;
  const operations = ['create', 'update'].filter((operation) => allow[operation]);
  const changing = (more) => (changes) => [
    `with ${JSON.stringify(changes).slice(0, 70)}`,
    { changes, ...more },
  ];
  const spoiling = (operation) =>
    spoilt(requestFor(row, operation, 'owner').fieldsIn(world.as('owner'))).map(changing({ operation }));
  return [
    ...Object.entries(refusedWhen),
    ...taken.map(changing({ wanted: true })),
    ...refused.map(changing()),
    ...operations.flatMap(spoiling),
  ];
}

async function* tryEverything(world, row) {
  for (const operation of Object.keys(OPERATIONS)) yield* tryEverybody(world, row, operation);

  for (const [label, write] of ownWritesOf(world, row)) {
    const { by = 'owner', operation = 'create', wanted = false, ...differences } = write;
    const request = { ...requestFor(row, operation, by), ...differences };
    await world.put([[request.path, request.stored]]);
    yield { what: `${operation} ${label}`, wanted, got: await isLetThrough(world, by, operation, request) };
  }
}

/** Each thing that the rules allow or refuse against the row's word. */
export async function* surprisesIn(world, row) {
  try {
    for await (const { what, wanted, got } of tryEverything(world, row)) {
      if (got !== wanted) yield `${what} was ${got ? 'allowed' : 'refused'}`;
    }
  } finally {
    await world.put(OWNERS.map(row.path).map((path) => [path, WORLD[path]]));
  }
}
