// Runs after `npm run build`.
import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';

const filesIn = (folder) => readdirSync(folder, { recursive: true }).map((name) => `${folder}/${name}`);

/** Our own files in a build, from its source maps or the bundler's own comments. */
function sourcesOf(target) {
  const files = filesIn(`dist/${target}`);
  const read = (ending) =>
    files.filter((file) => file.endsWith(ending)).map((file) => readFileSync(file, 'utf8'));
  const sources =
    target === 'backend'
      ? read('.js').flatMap((code) => code.match(/(?<=^\/\/ )\S+\.\w+$/gm) ?? [])
      : read('.map').flatMap((map) => JSON.parse(map).sources);
  return sources.filter((source) => !source.includes('node_modules'));
}

describe.each(['backend', 'web', 'android', 'ios'])('dist/%s', (target) => {
  const matching = (pattern) => sourcesOf(target).filter((source) => pattern.test(source));

  test('holds the product and nothing from dev/, test/ or bench/', () => {
    expect(matching(/domain\/errors\.js/)).not.toEqual([]);
    expect(matching(/(^|\/)(dev|test|bench)\/|\.test\./)).toEqual([]);
  });

  test('has the console only if it is the web build', () => {
    expect(matching(/frontend\/src\/console\//).length > 0).toBe(target === 'web');
  });
});
