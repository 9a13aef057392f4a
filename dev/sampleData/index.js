import { seedVisits } from './visits.js';

/** Adds a day of records through the API. `staffedSite` is `{site, guard, supervisor, admin}`. */
export async function seedSampleData(staffedSite) {
  await seedVisits(staffedSite);
}
