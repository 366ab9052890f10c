const { transformSync } = require('esbuild');

exports.process = (source, sourcefile) =>
  transformSync(source, {
    sourcefile,
    loader: 'jsx',
    jsx: 'automatic',
    format: 'cjs',
    sourcemap: !sourcefile.includes('node_modules') && 'inline',
    supported: { 'dynamic-import': false },
  });
