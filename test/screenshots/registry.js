// The app's own lists of screens, read in Node by leaving out the components that they point to.
import { build } from 'esbuild';
import { inProject } from '../../dev/environment.js';

const LISTS = `export { SCREENS, TABS } from './navigation/routes.js';
  export { PAGES } from './console/shell/pages.js';`;

const withoutComponents = {
  name: 'without-components',
  setup(bundler) {
    bundler.onResolve({ filter: /^[^.]|\.jsx$|\/(screens|services)\// }, ({ path }) => ({
      path,
      namespace: 'out',
    }));
    bundler.onLoad({ filter: /./, namespace: 'out' }, () => ({ contents: 'module.exports = {};' }));
  },
};

const { outputFiles } = await build({
  stdin: { contents: LISTS, resolveDir: inProject('frontend/src') },
  bundle: true,
  format: 'esm',
  write: false,
  plugins: [withoutComponents],
});
const { SCREENS, TABS, PAGES } = await import(
  `data:text/javascript,${encodeURIComponent(outputFiles[0].text)}`
);

export const CONSOLE_PAGES = PAGES.map(({ name }) => name);

/** Each screen's path, such as `post/:postId`, by its name. */
export const PATHS = Object.fromEntries([
  ...[...TABS, ...SCREENS].map(({ name, path }) => [name, path]),
  ...CONSOLE_PAGES.map((name) => [`console-${name}`, `console/${name}`]),
]);

export const addressOf = (screen, params = {}) =>
  `/${PATHS[screen].replace(/:(\w+)\??/g, (_, name) => encodeURIComponent(params[name]))}`;
