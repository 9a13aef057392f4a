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
    // No test site has this offset of -09:30, so a use of the device's timezone fails a test.
    timezoneId: 'Pacific/Marquesas',
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
