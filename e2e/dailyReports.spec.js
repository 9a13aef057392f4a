import { expect, test } from './support/fixtures.js';
import { createStaffedSite } from '../dev/localServer/apiSession.js';
import { buildDailyReport } from '../dev/sampleData/dailyReports.js';
import { buildTimeEntry } from '../dev/sampleData/timeEntryBuilders.js';
import { buildWalkIn } from '../dev/sampleData/visitBuilders.js';

const HOUR_MS = 60 * 60 * 1000;

// A recent shift fixes the form's date, so that no test depends on the time of day.
test.beforeEach(async ({ site, guard }) => {
  const nowMs = Date.now();
  const subtractHours = (hourCount) => new Date(nowMs - hourCount * HOUR_MS).toISOString();
  await guard.post('/time-entries', buildTimeEntry(site, 'in', { at: subtractHours(9) }));
  await guard.post('/visits', buildWalkIn(site, 'Jonas Berg', { checkInAt: subtractHours(2) }));
  await guard.post('/time-entries', buildTimeEntry(site, 'out', { at: subtractHours(1) }));
});

async function submitReport(app, fields) {
  await app.fillFields(fields);
  await app.pressButton('Submit report');
}

test('a second submission in airplane mode opens prefilled and edits the first', async ({
  app,
  guard,
}) => {
  await app.signIn(guard);
  await app.setAirplaneMode(true);
  await app.pressButton('Daily report');
  await submitReport(app, { Summary: 'Quiet shift' });
  await app.pressButton('Daily report');
  await expect(app.getField('Summary')).toHaveValue('Quiet shift');
  await submitReport(app, { Notes: 'Barrier sticks' });

  await app.setAirplaneMode(false);

  await expect
    .poll(() => guard.get('/daily-reports'))
    .toMatchObject({ items: [{ summary: 'Quiet shift', notes: 'Barrier sticks' }] });
});

test("the report shows the shift's counted activity", async ({ app, page, guard }) => {
  await app.signIn(guard);

  await app.pressButton('Daily report');

  await expect(page.getByLabel('Check-ins: 1')).toBeVisible();
  await expect(page.getByLabel('Hours: 8 h')).toBeVisible();
});

test("a supervisor filters by another site and reads its guard's report", async ({
  app,
  server,
  supervisor,
}) => {
  const depot = await createStaffedSite(server.baseUrl, { name: `Depot of ${supervisor.email}` });
  await depot.guard.post('/daily-reports', buildDailyReport(depot.site, { notes: 'Gate 3 jams' }));
  await app.signIn(supervisor);
  await app.openMenuEntry('Daily reports');

  await app.pressButton('Site: All sites');
  await app.getControl('radio', depot.site.name).click();
  await app.getCard('Quiet shift').click();

  await expect(app.getText('Gate 3 jams')).toBeVisible();
});
