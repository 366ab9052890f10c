import { defineConfig } from 'vitest/config';

// These need no bundler, so they load once, as libraries do.
const RUN_BY_NODE = /(?<!\/(test|dev))\/(domain|backend)\/(?!.*\.test\.js$).*\.js$/;

const project = (name, ...include) => ({
  test: {
    name,
    include,
    setupFiles: 'test/support/freshModules.js',
    server: { deps: { external: [RUN_BY_NODE] } },
    // The timeouts only end a test that is stuck. Speed is the benchmark's business.
    testTimeout: 400_000,
    hookTimeout: 200_000,
  },
});

export default defineConfig({
  test: {
    maxWorkers: 2,
    isolate: false,
    projects: [
      project(
        'unit',
        '{domain,backend,frontend,dev,bench,scripts}/**/*.test.js',
        'test/adapters/docs.test.js',
      ),
      project('backend', 'test/{backend,rules}/**/*.test.js'),
      project('release', 'test/release/*.test.js'),
      project('adapters', 'test/adapters/own.test.js'),
    ],
  },
});
