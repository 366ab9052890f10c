// Several times the names in a national price file. Past it all is forgotten, so memory stays bounded.
const MAX_RESULTS = 20_000;

/** Works out each distinct argument once. A file repeats a few hundred names thousands of times. */
export function remember(work) {
  let results = new Map();
  return (argument) => {
    const known = results.get(argument);
    if (known !== undefined || results.has(argument)) return known;
    if (results.size >= MAX_RESULTS) results = new Map();
    const result = work(argument);
    results.set(argument, result);
    return result;
  };
}
