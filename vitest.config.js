import { defineConfig } from 'vitest/config';

// The timeouts only end a test that is stuck. Speed is the benchmark's business.
const project = (name, ...include) => ({
  test: { name, include, testTimeout: 400_000, hookTimeout: 200_000 },
});

export default defineConfig({
  test: {
    maxWorkers: 2,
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
