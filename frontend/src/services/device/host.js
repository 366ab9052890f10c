/** A phone runs one copy of the app, from files that are already on it. */
export async function settleIn() {}
