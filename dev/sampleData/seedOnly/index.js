import { seedOpenAlerts } from './alerts.js';
import { seedBookings } from './bookings.js';
import { seedGuardDutyChanges } from './guardDutyChanges.js';
import { seedParking } from './parking.js';
import { seedPassUsage } from './passUsage.js';
import { seedSiteSettings } from './settings.js';
import { seedVisitors } from './visitors.js';

/**
 * Adds the records that only `npm run seed` needs, to a site that has those of `seedSiteRecords`.
 * Tests and recordings do without them.
 */
export async function seedExtraRecords(staffedSite) {
  await seedBookings(staffedSite);
  await seedVisitors(staffedSite);
  await seedPassUsage(staffedSite);
  await seedParking(staffedSite);
  await seedGuardDutyChanges(staffedSite);
  await seedOpenAlerts(staffedSite);
  // Last, so that the access-control link gets no event while its receiver may be stopped.
  await seedSiteSettings(staffedSite);
}
