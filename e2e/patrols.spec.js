import { expect, test as baseTest } from './support/fixtures.js';
import { scanCheckpoint, startPatrol } from './support/patrolSteps.js';
import {
  createRouteWithCheckpoints,
  fetchPatrolSessions,
  recordPatrol,
} from '../dev/sampleData/patrolBuilders.js';
import { addMinutesToNow } from '../dev/sampleData/time.js';

const test = baseTest.extend({
  route: async ({ staffedSite }, provide) => provide(await createRouteWithCheckpoints(staffedSite)),
});

/** Call it while the API is blocked, since the app corrects its clock by each response. */
function setDeviceClock(page, minutesFromNow) {
  return page.clock.setSystemTime(addMinutesToNow(minutesFromNow));
}

test('acceptance 6: three scans in 20 minutes of 30 end as completed on time', async ({
  app,
  page,
  guard,
  route,
}) => {
  await app.signIn(guard);
  await app.blockApi();
  await page.reload();
  await setDeviceClock(page, -20);
  await startPatrol(app, route.name);
  await setDeviceClock(page, 0);
  await app.unblockApi();

  await app.pressButton('Scan');
  for (const index of [0, 1, 2]) await scanCheckpoint(app, route, index);
  await app.pressButton('End');

  await expect(app.getText('Completed on time')).toBeVisible();
  await expect(app.getText(/^2\d min$/)).toBeVisible();
  expect(await fetchPatrolSessions(guard)).toMatchObject([{ status: 'completed_on_time' }]);
});

test('acceptance 7: a code of no checkpoint shows the warning and adds no scan', async ({
  app,
  guard,
  route,
}) => {
  await app.signIn(guard);
  await startPatrol(app, route.name);

  await app.pressButton('Scan');
  await app.scanQrCode('PARCEL-88213');

  await expect(app.getText('Checkpoint not on this route')).toBeVisible();
  await expect(app.getText('0 of 3 scanned')).toBeVisible();
  await expect.poll(() => fetchPatrolSessions(guard)).toMatchObject([{ scans: [] }]);
});

test('a patrol made offline with a restart between scans, and sent the next day, is on time', async ({
  app,
  page,
  guard,
  supervisor,
  route,
}) => {
  await app.signIn(guard);
  await app.blockApi();
  await page.reload();
  await setDeviceClock(page, -1440);
  await startPatrol(app, route.name);
  await app.pressButton('Scan');
  await scanCheckpoint(app, route, 0);
  await page.reload();
  await app.openTab('Patrol');
  await app.pressButton('Continue patrol');
  await app.pressButton('Scan');
  for (const index of [1, 2]) await scanCheckpoint(app, route, index);
  await app.pressButton('End');
  await expect(app.getText('Completed on time · waiting to send')).toBeVisible();

  await setDeviceClock(page, 0);
  await app.unblockApi();
  await page.reload();

  await expect
    .poll(() => fetchPatrolSessions(supervisor))
    .toMatchObject([{ status: 'completed_on_time' }]);
  const [{ endedAt }] = await fetchPatrolSessions(supervisor);
  expect(Date.parse(endedAt)).toBeLessThan(Date.parse(addMinutesToNow(-1400)));
});

test("in airplane mode, another route's checkpoint shows the warning", async ({
  app,
  staffedSite,
  guard,
  route,
}) => {
  const otherRoute = await createRouteWithCheckpoints(staffedSite, {
    name: 'Lobby round',
    checkpointNames: ['Reception', 'Lift lobby', 'Mail room'],
  });
  await app.signIn(guard);
  await app.setAirplaneMode(true);
  await startPatrol(app, route.name);

  await app.pressButton('Scan');
  await app.scanQrCode(otherRoute.qrValues[0]);

  await expect(app.getText('Checkpoint not on this route')).toBeVisible();
});

test("a supervisor ends a guard's overdue patrol", async ({ app, guard, supervisor, route }) => {
  // Past the route's maximum but within the grace, so that no alert covers the screen.
  await recordPatrol(guard, route, { startedMinutesAgo: 35, scanMinutes: [4] });
  await app.signIn(supervisor);
  await app.openTab('Patrol');
  await app.getCard('Overdue').click();

  await app.pressButton('End patrol');
  await app.fillFields({ Reason: 'No answer on the radio' });
  await app.pressDialogButton('End patrol');

  await expect(app.getText('Incomplete')).toBeVisible();
});

test('a correction outside the time of the patrol is rejected', async ({
  app,
  guard,
  supervisor,
  admin,
  site,
  route,
}) => {
  await admin.patch(`/sites/${site.id}`, { timezone: 'Asia/Kuala_Lumpur' });
  const start = { routeId: route.id, startedAt: '2026-03-01T22:00:00+08:00' };
  await guard.post('/patrol-sessions', start);
  await app.signIn(supervisor);
  await app.openTab('Patrol');
  await app.getCard('Overdue').click();
  await app.getCard('Roof door').click();

  await app.fillFields({ Time: '10:15', Reason: 'Label torn' });
  await app.pressButton('Add scan');

  await expect(
    app.getText('Enter a time between the start and the end of the patrol')
  ).toBeVisible();
});
