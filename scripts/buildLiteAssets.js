// What the feature-phone pages are drawn from, as plain data: templates, the style sheet and two scripts.
import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const LITE = fileURLToPath(new URL('../backend/lite', import.meta.url));

const GECKO_48 = {
  target: 'firefox48',
  supported: {
    // Gecko 48 has these, short of corners that we keep out of. esbuild cannot rewrite them.
    'const-and-let': true,
    'default-argument': true,
    destructuring: true,
    generator: true,
    // It shares one binding between all turns of such a loop, which breaks esbuild's own import helper.
    'for-of': false,
  },
};

async function bundle(file) {
  const entryPoints = [join(LITE, 'browser', file)];
  const { outputFiles } = await build({ ...GECKO_48, entryPoints, bundle: true, minify: true, write: false });
  return outputFiles[0].text.trim();
}

async function readViews() {
  const folder = join(LITE, 'views');
  const read = async (file) => [basename(file, '.eta'), await readFile(join(folder, file), 'utf8')];
  return Object.fromEntries(await Promise.all((await readdir(folder)).map(read)));
}

export async function buildLiteAssets() {
  const [style, gate, shim, script] = await Promise.all(
    ['style.css', 'gate.js', 'shim.js', 'index.js'].map(bundle),
  );
  // An import would run after esbuild's helpers, which is too late for the shim.
  return { views: await readViews(), style, gate, script: shim + script };
}
