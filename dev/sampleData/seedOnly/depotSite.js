import { addMinutes, MINUTES_PER_DAY } from '@gatebook/domain/time';
import { ALL_WEEKDAYS } from '@gatebook/domain/weeklyWindows';

import { seedExtraRecords } from './index.js';
import { openApiSession } from '../../localServer/apiSession.js';
import { DEPOT_LOGINS, TEST_PASSWORD } from '../../testLogins.js';
import { seedSiteRecords } from '../index.js';
import { addMinutesToNow } from '../time.js';

export const DEPOT_SITE = {
  name: 'North Depot',
  geofenceLat: 3.2379,
  geofenceLng: 101.6841,
  geofenceRadiusM: 200,
};

/** A deactivated guard, whose last shift a supervisor has added. */
async function seedFormerGuard({ site, supervisor, admin }) {
  const { id: userId } = await admin.post('/users', {
    displayName: 'Joseph Mwangi',
    email: 'former.guard@example.com',
    role: 'guard',
    siteIds: [site.id],
    password: TEST_PASSWORD,
  });
  const startedAt = addMinutesToNow(-4 * MINUTES_PER_DAY);
  await supervisor.post('/shifts', {
    siteId: site.id,
    userId,
    startedAt,
    endedAt: addMinutes(startedAt, 8 * 60),
    reason: 'The gate tablet had no power',
  });
  await admin.patch(`/users/${userId}`, { isActive: false });
}

/** Requires more guards than are clocked in. The server's job then raises a silent alert. */
function seedStaffingShortfall({ site, supervisor }) {
  return supervisor.post('/staffing-rules', {
    siteId: site.id,
    weekdays: ALL_WEEKDAYS,
    startTime: '00:00',
    endTime: '00:00',
    guardCount: 3,
    validFrom: addMinutesToNow(-60),
  });
}

/** Creates a second site with its own staff and records, and adds `supervisor` to it. */
export async function seedDepotSite({ site: firstSite, supervisor, admin }) {
  const site = await admin.post('/sites', { ...DEPOT_SITE, timezone: firstSite.timezone });
  const staffedSite = { site };
  for (const [role, login] of Object.entries(DEPOT_LOGINS)) {
    await admin.post('/users', { ...login, role, siteIds: [site.id], password: TEST_PASSWORD });
    staffedSite[role] = await openApiSession(admin.baseUrl, login.email);
  }
  await seedSiteRecords(staffedSite);
  await seedExtraRecords(staffedSite);
  await seedFormerGuard(staffedSite);
  await seedStaffingShortfall(staffedSite);
  await admin.patch(`/users/${supervisor.id}`, { siteIds: [...supervisor.siteIds, site.id] });
}
