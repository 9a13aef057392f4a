import { runScript } from './runScript.js';
import { openApiSession } from '../localServer/apiSession.js';
import { startDevelopmentServer } from '../localServer/developmentServer.js';
import { seedDepotSite } from '../sampleData/depotSite.js';
import { seedSampleData } from '../sampleData/index.js';
import { TEST_LOGINS } from '../testLogins.js';

await runScript(async () => {
  const { baseUrl, stopServer } = await startDevelopmentServer();
  try {
    const [guard, supervisor, admin] = await Promise.all(
      ['guard', 'supervisor', 'admin'].map((role) =>
        openApiSession(baseUrl, TEST_LOGINS[role].email)
      )
    );
    const site = await supervisor.get(`/sites/${guard.siteIds[0]}`);
    await seedSampleData({ site, guard, supervisor, admin });
    await admin.patch('/organisation', { name: 'Northgate Security' });
    console.log(`Added a day of sample data to ${site.name}.`);
    const depotSite = await seedDepotSite({ site, supervisor, admin });
    if (depotSite) console.log(`Created ${depotSite.name}, with a day of sample data.`);
  } finally {
    await stopServer();
  }
});
