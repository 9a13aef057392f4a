import { test as baseTest, expect } from '@playwright/test';

import { AppPage } from '../../dev/automation/AppPage.js';
import { createStaffedSite } from '../../dev/localServer/apiSession.js';
import { startPreviewServer } from '../../dev/localServer/previewServer.js';

export { expect };

export const TABLET_VIEWPORT = { width: 1194, height: 834 };

/** Each worker has a real server and database. Each test has its own empty site and staff. */
export const test = baseTest.extend({
  server: [
    // Playwright reads a fixture's dependencies from this pattern, so it cannot be omitted.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server);
      await server.stopServer();
    },
    { scope: 'worker' },
  ],
  staffedSite: async ({ server }, provide) => provide(await createStaffedSite(server.baseUrl)),
  site: ({ staffedSite }, provide) => provide(staffedSite.site),
  guard: ({ staffedSite }, provide) => provide(staffedSite.guard),
  supervisor: ({ staffedSite }, provide) => provide(staffedSite.supervisor),
  admin: ({ staffedSite }, provide) => provide(staffedSite.admin),

  async app({ page, server }, provide) {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(new AppPage(page, server));
    expect(uncaughtErrors).toEqual([]);
  },
});
