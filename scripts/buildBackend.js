// A deploy uploads one folder, so the backend and the domain are bundled into it.
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { buildLiteAssets } from './buildLiteAssets.js';

async function dependenciesOf(workspace) {
  const { dependencies } = JSON.parse(await readFile(`${workspace}/package.json`));
  return Object.entries(dependencies)
    .filter(([name]) => !name.startsWith('@haatbaat/'))
    .map(([name]) => ({ workspace, name }));
}

/** The very versions that the tests ran on. */
async function lockedDependencies() {
  const { packages } = JSON.parse(await readFile('package-lock.json'));
  const wanted = [...(await dependenciesOf('domain')), ...(await dependenciesOf('backend'))];
  const locked = ({ workspace, name }) =>
    packages[`${workspace}/node_modules/${name}`] ?? packages[`node_modules/${name}`];
  return Object.fromEntries(wanted.map((dependency) => [dependency.name, locked(dependency).version]));
}

// The adapters stay a file of their own, so that a built backend can be given others.
const keepAdaptersApart = {
  name: 'adapters',
  setup: ({ onResolve }) => onResolve({ filter: /^\.\/adapters\.js$/ }, () => ({ external: true })),
};

export async function buildBackend(folder) {
  await rm(folder, { recursive: true, force: true });
  const dependencies = await lockedDependencies();
  await build({
    entryPoints: ['backend/index.js', 'backend/adapters.js'],
    external: Object.keys(dependencies),
    plugins: [keepAdaptersApart],
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    charset: 'utf8',
    outdir: folder,
  });
  await writeFile(join(folder, 'liteAssets.json'), JSON.stringify(await buildLiteAssets()));

  const manifest = {
    name: 'haatbaat-backend',
    private: true,
    type: 'module',
    main: 'index.js',
    engines: { node: '22' },
    dependencies,
  };
  await writeFile(join(folder, 'package.json'), JSON.stringify(manifest, null, 2));
  if ((await readdir('backend')).includes('.env')) await cp('backend/.env', join(folder, '.env'));
}
