import { seedSiteRecords } from './index.js';
import { openApiSession } from '../localServer/apiSession.js';
import { DEPOT_LOGINS, TEST_PASSWORD } from '../testLogins.js';

const DEPOT_SITE = {
  name: 'North Depot',
  geofenceLat: 3.2379,
  geofenceLng: 101.6841,
  geofenceRadiusM: 200,
};

/**
 * Creates a second site with its own staff and a day of records, and adds the first site's
 * `supervisor` to it. Returns the new site, or null if it already exists.
 */
export async function seedDepotSite({ site: firstSite, supervisor, admin }) {
  const { items: sites } = await admin.get('/sites');
  if (sites.some(({ name }) => name === DEPOT_SITE.name)) return null;

  const site = await admin.post('/sites', { ...DEPOT_SITE, timezone: firstSite.timezone });
  const staffedSite = { site };
  for (const [role, login] of Object.entries(DEPOT_LOGINS)) {
    await admin.post('/users', { ...login, role, siteIds: [site.id], password: TEST_PASSWORD });
    staffedSite[role] = await openApiSession(admin.baseUrl, login.email);
  }
  await seedSiteRecords(staffedSite);
  await admin.patch(`/users/${supervisor.id}`, { siteIds: [...supervisor.siteIds, site.id] });
  return site;
}
