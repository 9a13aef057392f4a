import { AppPage } from '../automation/AppPage.js';
import { createStaffedSite } from '../localServer/apiSession.js';
import { TEST_SITE } from '../testLogins.js';

/** Opens a page that is located at a new, empty site. Returns `{app, staffedSite}`. */
export async function openSamplePreview(browser, server, viewport) {
  const staffedSite = await createStaffedSite(server.baseUrl);
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    permissions: ['camera', 'geolocation'],
    geolocation: { latitude: TEST_SITE.geofenceLat, longitude: TEST_SITE.geofenceLng, accuracy: 8 },
  });
  return { app: new AppPage(page, server), staffedSite };
}
