import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.js'],
    globalSetup: 'test/support/createTemplateDatabase.js',
    isolate: false,
    server: {
      deps: {
        // Node loads these once per worker. Vitest would evaluate them again for each test file.
        external: [/\/server\/src\//, /\/domain\/\w+\.js$/, /\/openApiAssertions\.js$/],
        // `vi.mock` affects only the imports of a module that Vitest evaluates.
        inline: [/\/server\/src\/server\.js$/],
      },
    },
    setupFiles: 'test/support/resetModules.js',
    // Each worker has its own pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: Number(process.env.TEST_WORKER_COUNT) || Math.min(availableParallelism(), 3),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
