/** Works out each distinct argument once. A file repeats a few hundred names thousands of times. */
export function remember(work) {
  const results = new Map();
  return (argument) => {
    if (!results.has(argument)) results.set(argument, work(argument));
    return results.get(argument);
  };
}
