import { isGone } from '@haatbaat/domain/gone.js';

/**
 * Fetches resources into the cache. A resource is `{ key, route, input? }`, or
 * `{ key, load(session, savedValue) }` when one call is not enough, and may set `keep` and `freshFor`.
 */
export function createRefresher(session) {
  const underWay = new Map();
  const fetchedAt = new Map();
  let reading;

  /** Resources that start together wait for each other's saved copies, so that they share a request. */
  async function readSaved(key) {
    const own = session.cache.read(key);
    reading = Promise.allSettled([reading, own]).then(() => {});
    await own;
    await reading;
    return session.cache.peek(key);
  }

  async function fetchInto(resource) {
    const { key, route, input, load, keep } = resource;
    const saved = await readSaved(key);
    const { result = saved.value, tag } = load
      ? { result: (await load(session, saved?.value)) ?? null }
      : await session.read({ route, input, have: saved?.tag ?? undefined });
    // The member changed it meanwhile, so this answer may be older than what they see.
    if (session.cache.peek(key) !== saved) return fetchInto(resource);
    await session.cache.write(key, result, { tag, keep });
    fetchedAt.set(key, session.now());
    return result;
  }

  // What was withdrawn must not live on in a saved copy.
  async function dropIfGone(key, error) {
    if (isGone(error)) await session.cache.remove(key);
    throw error;
  }

  return {
    refresh(resource) {
      const { key } = resource;
      if (!underWay.has(key))
        underWay.set(
          key,
          fetchInto(resource)
            .catch((error) => dropIfGone(key, error))
            .finally(() => underWay.delete(key)),
        );
      return underWay.get(key);
    },

    isFresh: ({ key, freshFor = 0 }) =>
      Boolean(session.cache.peek(key)) && session.now() - fetchedAt.get(key) < freshFor,
  };
}
