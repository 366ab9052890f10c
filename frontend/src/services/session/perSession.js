/** `create(session)` once for each session, so that no account's state can reach another's. */
export function perSession(create) {
  const made = new WeakMap();
  return (session) => {
    if (!made.has(session)) made.set(session, create(session));
    return made.get(session);
  };
}
