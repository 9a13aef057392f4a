import { runScript } from './runScript.js';
import { openApiSession } from '../localServer/apiSession.js';
import { DATABASE_NAME, startDevelopmentServer } from '../localServer/developmentServer.js';
import { seedSampleData } from '../sampleData/index.js';
import { DEPOT_SITE, seedDepotSite } from '../sampleData/seedOnly/depotSite.js';
import { seedExtraRecords } from '../sampleData/seedOnly/index.js';
import { seedOrganisation } from '../sampleData/seedOnly/settings.js';
import { DEPOT_LOGINS, TEST_LOGINS } from '../testLogins.js';

async function seedDatabase(baseUrl) {
  const [guard, supervisor, admin] = await Promise.all(
    ['guard', 'supervisor', 'admin'].map((role) => openApiSession(baseUrl, TEST_LOGINS[role].email))
  );
  const { items: sites } = await admin.get('/sites');
  if (sites.some(({ name }) => name === DEPOT_SITE.name)) {
    console.log(`The sample data already exists. To replace it, drop ${DATABASE_NAME} first.`);
    return;
  }

  const site = await supervisor.get(`/sites/${guard.siteIds[0]}`);
  const staffedSite = { site, guard, supervisor, admin };
  await seedOrganisation(admin);
  await seedSampleData(staffedSite);
  await seedExtraRecords(staffedSite);
  console.log(`Added sample data to ${site.name}.`);

  await seedDepotSite(staffedSite);
  const depotEmails = Object.values(DEPOT_LOGINS).map(({ email }) => email);
  console.log(`Created ${DEPOT_SITE.name}, with the logins ${depotEmails.join(', ')}.`);
}

await runScript(async () => {
  const { baseUrl, stopServer } = await startDevelopmentServer();
  await seedDatabase(baseUrl).finally(stopServer);
});
