import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from '../localServer/chromium.js';
import { startPreviewServer } from '../localServer/previewServer.js';

/**
 * Starts the built preview, its server and Chromium, and stops them when `runTask` has settled.
 *
 * @param {(environment: {browser, server}) => Promise<void>} runTask
 * @param {string[]} [chromiumArguments] Added to the default ones.
 */
export async function runWithPreviewBrowser(runTask, chromiumArguments = []) {
  const { args, ...launchOptions } = getChromiumLaunchOptions();
  const server = await startPreviewServer();
  let browser;
  try {
    browser = await chromium.launch({ ...launchOptions, args: [...args, ...chromiumArguments] });
    await runTask({ browser, server });
  } finally {
    await browser?.close();
    await server.stopServer();
  }
}
