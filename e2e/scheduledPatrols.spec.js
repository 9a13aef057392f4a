import { expect, test } from './support/fixtures.js';
import { scanCheckpoint } from './support/patrolSteps.js';
import {
  createRouteWithCheckpoints,
  fetchScheduledPatrols,
  scheduleRoute,
} from '../dev/sampleData/patrolBuilders.js';

test('a patrol that is started from Home and scanned offline completes its scheduled patrol', async ({
  app,
  staffedSite,
}) => {
  const { site, guard } = staffedSite;
  const route = await createRouteWithCheckpoints(staffedSite);
  await scheduleRoute(staffedSite, route, -2);
  await app.signIn(guard);
  await app.blockApi();

  await app.pressButton('Start');
  await app.pressDialogButton('Start patrol');
  await app.pressButton('Scan');
  for (const index of [0, 1, 2]) await scanCheckpoint(app, route, index);
  await expect(app.getText('All checkpoints scanned')).toBeVisible();
  await app.unblockApi();

  await expect
    .poll(async () => (await fetchScheduledPatrols(guard, site))[0].status)
    .toBe('completed_on_time');
});
