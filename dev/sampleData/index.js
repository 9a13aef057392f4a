import { seedAlerts } from './alerts.js';
import { seedDailyReports } from './dailyReports.js';
import { seedFeeCollections } from './feeCollections.js';
import { seedHosts } from './hosts.js';
import { seedIncidents } from './incidents.js';
import { seedPatrols } from './patrols.js';
import { seedRecurringPasses } from './recurringPasses.js';
import { seedRollCalls } from './rollCalls.js';
import { seedSiteLog } from './siteLog.js';
import { seedDevices, seedStaffDetails } from './staff.js';
import { seedTimeEntries } from './timeEntries.js';
import { seedVisits } from './visits.js';
import { seedWatchlist } from './watchlist.js';

/** Adds a day of records through the API. `staffedSite` is `{site, guard, supervisor, admin}`. */
export async function seedSampleData(staffedSite) {
  await seedStaffDetails(staffedSite);
  await seedSiteRecords(staffedSite);
}

/** `seedSampleData` without the phone and employee numbers of the staff. */
export async function seedSiteRecords(staffedSite) {
  await seedDevices(staffedSite);
  await seedHosts(staffedSite);
  await seedVisits(staffedSite);
  await seedRecurringPasses(staffedSite);
  await seedFeeCollections(staffedSite);
  await seedPatrols(staffedSite);
  await seedTimeEntries(staffedSite);
  await seedIncidents(staffedSite);
  await seedSiteLog(staffedSite);
  await seedDailyReports(staffedSite);
  await seedWatchlist(staffedSite);
  await seedRollCalls(staffedSite);
  await seedAlerts(staffedSite);
}
