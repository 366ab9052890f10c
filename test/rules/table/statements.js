// Enough of a reader of the rules language to find each `allow` and its clauses.

export const withoutComments = (rules) => rules.replace(/^\s*\/\/.*$/gm, '');

/** The parts of a condition that `&&` joins outside any bracket. One with an `||` there stays whole. */
export function clausesOf(condition) {
  const clauses = [''];
  let depth = 0;
  for (const [token] of condition.matchAll(/'[^']*'|&&|\|\||[^]/g)) {
    depth += '([{'.includes(token) - ')]}'.includes(token);
    if (depth === 0 && token === '||') return [condition];
    if (depth === 0 && token === '&&') clauses.push('');
    else clauses[clauses.length - 1] += token;
  }
  return clauses.map((clause) => clause.trim());
}

/** Each `allow` of rules with no comments. `changedTo(condition)` gives all the rules with this one replaced. */
export function allowsIn(rules) {
  return [...rules.matchAll(/allow ([\w, ]+): if ([^;]+);/g)].map(
    ({ 0: whole, 1: methods, 2: condition, index }) => ({
      collection: [...rules.slice(0, index).matchAll(/match \S*\/(\w+)\/\{\w+\} \{/g)].at(-1)[1],
      methods,
      condition: condition.replace(/\s+/g, ' '),
      changedTo: (other) =>
        `${rules.slice(0, index)}allow ${methods}: if ${other};${rules.slice(index + whole.length)}`,
    }),
  );
}

/** How many documents `code` can look up, through the functions of `rules`. One asked for twice in a function counts once. */
export function lookupsOf(rules, code) {
  const bodyOf = (name) =>
    new RegExp(`^( *)function ${name}\\(.*\\{([^]*?)^\\1\\}`, 'm').exec(rules)?.[2] ?? '';
  const paths = [...code.matchAll(/(?<![.\w])(?:get|exists)(?:After)?\((\w+(?=\)))?/g)].map(
    ({ 1: variable, index }) => variable ?? index,
  );
  const called = [...code.matchAll(/(?<![.\w])(\w+)\(/g)];
  return called.reduce((sum, [, name]) => sum + lookupsOf(rules, bodyOf(name)), new Set(paths).size);
}
