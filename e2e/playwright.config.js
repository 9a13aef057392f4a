import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

import { getChromiumLaunchOptions } from '../dev/localServer/chromium.js';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  // Each worker has a server with its own pools. PostgreSQL allows 100 connections by default.
  workers: Math.min(availableParallelism(), 4),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    // No test site has this offset of -09:30, so a use of the device's timezone fails a test.
    timezoneId: 'Pacific/Marquesas',
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
