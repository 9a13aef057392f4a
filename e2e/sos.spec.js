import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { expect, test } from './support/fixtures.js';
import { listVisits } from './support/visitSteps.js';
import { AppPage } from '../dev/automation/AppPage.js';
import { buildQueueEntries } from '../dev/automation/queueEntries.js';
import { createAccount, createDepotSite } from '../dev/localServer/apiSession.js';
import { buildWalkIn } from '../dev/sampleData/visitBuilders.js';

const BACKLOG_LENGTH = 500;
// The backlog then takes longer than the test's timeout, on a machine of any speed.
const BACKLOG_REQUEST_DELAY_MS = 200;

/** Returns a supervisor of `site` for `AppPage.signIn`, which then selects another site. */
async function createRemoteSupervisor({ site, admin }) {
  const otherSite = await createDepotSite(admin);
  const siteIds = [otherSite.id, site.id];
  return { ...(await createAccount(admin, 'supervisor', siteIds)), siteIds };
}

function buildBacklogEntries(staffedSite) {
  const actionInputs = Array.from({ length: BACKLOG_LENGTH }, (_value, index) => ({
    type: 'visit.create',
    recordId: randomUUID(),
    payload: { body: buildWalkIn(staffedSite.site, `Visitor ${index}`) },
  }));
  return buildQueueEntries(actionInputs, staffedSite);
}

test('an SOS overtakes 500 queued actions, and reaches a supervisor on another site', async ({
  app,
  page,
  browser,
  server,
  staffedSite,
  site,
  guard,
}) => {
  const supervisorApp = new AppPage(await browser.newPage(), server);
  await supervisorApp.signIn(await createRemoteSupervisor(staffedSite));
  await app.signIn(guard);
  await app.blockApi();
  await page.evaluate(
    (entries) => window.previewStorage.multiSet(entries),
    buildBacklogEntries(staffedSite)
  );
  await page.reload();
  await app.pressButton('Emergency');
  await app.holdButtonUntil('Hold for SOS', app.getText('Not delivered yet. Keep Gatebook open.'));
  await expect(app.getButton(/501 changes waiting to send/)).toBeVisible();

  await page.route(`${server.baseUrl}/visits`, (route) =>
    sleep(BACKLOG_REQUEST_DELAY_MS).then(() => route.continue())
  );
  await app.unblockApi();

  await expect(supervisorApp.getText(`SOS from Amir Rahman, ${site.name}`)).toBeVisible();
  await expect(supervisorApp.getText(/^North Depot/)).toBeVisible();
  await supervisorApp.pressButton('I am on it');
  await expect(app.getText(/^Seen by Mei Lin Chong/)).toBeVisible();
  expect((await listVisits(guard)).length).toBeLessThan(BACKLOG_LENGTH);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await supervisorApp.page.close();
});
