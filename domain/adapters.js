/** Stops a build whose adapter lacks a method, before a member finds out. */
export function checkAdapters(methodsByAdapter, adapters) {
  for (const [name, methods] of Object.entries(methodsByAdapter)) {
    const missing = adapters[name] && methods.find((method) => typeof adapters[name][method] !== 'function');
    if (missing) throw new Error(`The ${name} adapter has no ${missing}() method.`);
  }
}
