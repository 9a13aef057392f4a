import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from '../dev/localServer/chromium.js';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    // Differs from the test site's timezone, which the app must use instead.
    timezoneId: 'America/Los_Angeles',
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
