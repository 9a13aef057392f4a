import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.js'],
    globalSetup: 'test/support/createTemplateDatabase.js',
    isolate: false,
    setupFiles: 'test/support/resetModules.js',
    // Each worker has its own pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: Number(process.env.TEST_WORKER_COUNT) || Math.min(availableParallelism(), 3),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
