import { AppPage } from '../../e2e/support/AppPage.js';
import { createStaffedSite } from '../localServer/apiSession.js';
import { TEST_SITE } from '../testLogins.js';

const LOCAL_HOUR = 10;

/** A timezone in which it is mid-morning now, so that the sample bookings fall on today. */
function getMorningTimezone() {
  const offsetHours = ((LOCAL_HOUR - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign of an Etc zone is the reverse of its offset's.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

/** Opens a page that is located at a new, empty site. Returns `{app, staffedSite}`. */
export async function openSamplePreview(browser, server, viewport) {
  const staffedSite = await createStaffedSite(server.baseUrl, { timezone: getMorningTimezone() });
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    permissions: ['camera', 'geolocation'],
    geolocation: { latitude: TEST_SITE.geofenceLat, longitude: TEST_SITE.geofenceLng, accuracy: 8 },
  });
  return { app: new AppPage(page, server), staffedSite };
}
