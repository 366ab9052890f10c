// The plain-HTTP client and the listening one have the same functions, so a query is described once:
// `{ path | everywhere, filters: [[field, operator, value]], order: [[field, direction]], after, limit }`.

export function buildQuery(sdk, db, { path, everywhere, filters = [], order = [], after, limit }) {
  return sdk.query(
    everywhere ? sdk.collectionGroup(db, everywhere) : sdk.collection(db, path),
    ...filters.map((filter) => sdk.where(...filter)),
    ...order.map((ordering) => sdk.orderBy(...ordering)),
    ...(after ? [sdk.startAfter(...after)] : []),
    ...(limit ? [sdk.limit(limit)] : []),
  );
}

/** A document's fields, with times as epoch milliseconds. Its ids come from its real path. */
export function toRecord(snapshot) {
  const fields = Object.entries(snapshot.data()).map(([name, value]) => [
    name,
    value?.toMillis ? Math.floor(value.toMillis()) : value,
  ]);
  const owner = snapshot.ref.parent.parent;
  return { ...Object.fromEntries(fields), id: snapshot.id, ...(owner && { conversationId: owner.id }) };
}

export const pathIn = (conversationId, ...parts) => ['conversations', conversationId, ...parts].join('/');
