import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, sep } from 'node:path';

/** Gives an exported web app its service worker, stamped with the build so that it replaces the last one. */
export async function writeServiceWorker(folder) {
  const page = await readFile(join(folder, 'index.html'), 'utf8');
  const files = (await readdir(folder, { recursive: true }))
    .map((file) => `/${file.replaceAll(sep, '/')}`)
    .sort();
  const build = {
    name: `build-${createHash('sha1')
      .update(page + files)
      .digest('hex')}`,
    // SQLite loads these in a thread of its own, where the page cannot see them go by.
    unseenFiles: files.filter((file) => /\.wasm$|\/worker-\w+\.js$/.test(file)),
  };
  const worker = await readFile(new URL('../frontend/web/serviceWorker.js', import.meta.url), 'utf8');
  await writeFile(join(folder, 'service-worker.js'), `const BUILD = ${JSON.stringify(build)};\n${worker}`);
  await writeFile(
    join(folder, 'index.html'),
    page.replace('</head>', '<link rel="service-worker" href="/service-worker.js"></head>'),
  );
}
