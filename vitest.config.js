import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    maxWorkers: 2,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{domain,backend,frontend,dev,bench,scripts}/**/*.test.js'],
          testTimeout: 120_000,
        },
      },
      {
        test: {
          name: 'backend',
          include: ['test/{backend,rules}/**/*.test.js'],
          testTimeout: 240_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
