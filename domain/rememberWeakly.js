/** `remember` for an object, such as a session, whose result is forgotten along with it. */
export function rememberWeakly(work) {
  const results = new WeakMap();
  return (object) => results.get(object) ?? results.set(object, work(object)).get(object);
}
