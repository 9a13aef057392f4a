import { AppPage } from '../automation/AppPage.js';
import { createStaffedSite, createUniqueName, openApiSession } from '../localServer/apiSession.js';
import { TEST_LOGINS, TEST_SITE } from '../testLogins.js';

/** Every recording shows the same site name, which only one site of a server can have. */
async function renamePreviousSite(baseUrl) {
  const admin = await openApiSession(baseUrl, TEST_LOGINS.admin.email);
  const { items: sites } = await admin.get('/sites');
  const site = sites.find(({ name }) => name === TEST_SITE.name);
  if (site) await admin.patch(`/sites/${site.id}`, { name: createUniqueName(site.name) });
}

/** Opens a page that is located at a new, empty site. Returns `{app, staffedSite}`. */
export async function openSamplePreview(browser, server, viewport) {
  await renamePreviousSite(server.baseUrl);
  const staffedSite = await createStaffedSite(server.baseUrl, { name: TEST_SITE.name });
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    permissions: ['camera', 'geolocation', 'notifications'],
    geolocation: { latitude: TEST_SITE.geofenceLat, longitude: TEST_SITE.geofenceLng, accuracy: 8 },
  });
  return { app: new AppPage(page, server), staffedSite };
}
