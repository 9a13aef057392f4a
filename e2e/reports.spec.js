import { expect, test } from './support/fixtures.js';
import { addMinutesToNow } from '../dev/sampleData/time.js';
import { buildWalkIn } from '../dev/sampleData/visitBuilders.js';

const MINUTES_PER_DAY = 1440;

test('acceptance 10: a visit CSV for the last 7 days has one row per visit', async ({
  app,
  site,
  guard,
  supervisor,
}) => {
  const daysAgoByName = { 'Grace Okafor': 9, 'Noemí Díaz': 5, 'Jonas Berg': 0 };
  for (const [fullName, daysAgo] of Object.entries(daysAgoByName)) {
    const checkInAt = addMinutesToNow(-daysAgo * MINUTES_PER_DAY - 1);
    await guard.post('/visits', buildWalkIn(site, fullName, { checkInAt }));
  }
  await app.signIn(supervisor);
  await app.pressButton('Reports');

  const { text } = await app.downloadFile('Export CSV');

  const lines = text.trimEnd().split('\r\n');
  expect(lines.map((line) => line.split(',')[1])).toEqual(['Visitor', 'Noemí Díaz', 'Jonas Berg']);
});

test('acceptance 11: the export screen is not available to a guard', async ({ app, guard }) => {
  await app.signIn(guard);

  await app.pressButton('Reports');

  await expect(app.getText('Reports are for supervisors')).toBeVisible();
  await expect(app.getButton('Export CSV')).toHaveCount(0);
});

test('a supervisor exports the time clock PDF of all sites', async ({ app, site, supervisor }) => {
  await app.signIn(supervisor);
  await app.pressButton('Reports');
  await app.getControl('radio', 'Time clock').click();
  await app.pressButton(`Site: ${site.name}`);
  await app.getControl('radio', 'All sites').click();
  await app.getControl('radio', 'PDF').click();

  const { fileName, text } = await app.downloadFile('Export PDF');

  expect(fileName).toMatch(/^gatebook-time-clock-report-all-sites-.+\.pdf$/);
  expect(text).toMatch(/^%PDF-.+%%EOF\n$/s);
});

test('Cancel aborts the request for a report', async ({ app, page, server, supervisor }) => {
  await app.signIn(supervisor);
  // A route that is never answered keeps the request pending.
  await page.route(`${server.baseUrl}/reports?*`, () => {});
  await app.pressButton('Reports');
  await Promise.all([
    page.waitForRequest(`${server.baseUrl}/reports?*`),
    app.pressButton('Export CSV'),
  ]);

  const [request] = await Promise.all([
    page.waitForEvent('requestfailed'),
    app.pressButton('Cancel'),
  ]);

  expect(request.url()).toContain('/reports?');
  await expect(app.getButton('Export CSV')).toBeEnabled();
});
