// The collections that the rules, the indexes and the backend's source name.
import { readdirSync, readFileSync } from 'node:fs';
import { assembleIndexes, assembleRules } from '@haatbaat/backend/firestore/assemble.js';
import { inProject } from '../../../dev/environment.js';

const IN_SOURCE = [
  /\.collection(?:Group)?\(\s*'(\w+)'/g,
  // `posts/${id}`, and a trigger's 'posts/{id}'
  /[`'](\w+)\/\$?\{/g,
  // …${id}/notices/… after one of those, or after a function that gives a path
  /`(?:\w+\/\$\{[^}]+\}|\$\{\w+Path\([^}]+\})\/(\w+)/g,
  // 'shop/settings', given to doc() at once or through a constant
  /\.doc\(\s*'(\w+)\//g,
  /const (?<constant>\w+) = '(\w+)\/\w+';(?=[^]*\.doc\(\k<constant>\))/g,
];
const IN_RULES = [/\/(\w+)\/(?:\{|\$\()/g];

const namesIn = (text, patterns) =>
  patterns.flatMap((pattern) => [...text.matchAll(pattern)].map((found) => found.at(-1)));

export function namedCollections() {
  const sources = readdirSync(inProject('backend'), { recursive: true })
    .filter((file) => /^(?!node_modules|lite.browser).*(?<!\.test)\.js$/.test(file))
    .map((file) => readFileSync(inProject(`backend/${file}`), 'utf8'));
  const names = new Set([
    ...sources.flatMap((source) => namesIn(source, IN_SOURCE)),
    ...namesIn(assembleRules(), IN_RULES),
    ...Object.values(assembleIndexes())
      .flat()
      .map(({ collectionGroup }) => collectionGroup),
  ]);
  names.delete('databases');
  return [...names].sort();
}
