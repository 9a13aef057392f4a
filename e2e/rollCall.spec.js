import { expect, test } from './support/fixtures.js';
import { registerWalkIn } from './support/visitSteps.js';
import { AppPage } from '../dev/automation/AppPage.js';
import { listSiteItems } from '../dev/localServer/apiSession.js';
import { buildTimeEntry } from '../dev/sampleData/timeEntryBuilders.js';
import { buildWalkIn } from '../dev/sampleData/visitBuilders.js';

test.describe('a roll call opened after a cold start without the server', () => {
  test.beforeEach(async ({ app, page, site, guard, supervisor }) => {
    await guard.post('/visits', buildWalkIn(site, 'Noemí Díaz'));
    await supervisor.post('/time-entries', buildTimeEntry(site, 'in'));
    await app.signIn(guard);
    await app.blockApi();
    await registerWalkIn(app);
    await expect(app.getButton('2 on site')).toBeVisible();
    await page.reload();
    await app.startRollCall();
  });

  async function finishWithOneSafe(app) {
    await app.getControl('checkbox', 'Jonas Berg').click();
    await app.pressButton('Finish roll call');
    await app.pressDialogButton('Finish');
  }

  test('lists visitors, staff on shift and a walk-in that is still pending', async ({ page }) => {
    await expect(page.getByRole('checkbox')).toContainText([
      'Jonas Berg',
      'Mei Lin Chong',
      'Noemí Díaz',
    ]);
  });

  test('keeps its marks through a restart', async ({ app, page }) => {
    await app.getControl('checkbox', 'Noemí Díaz').click();
    await expect(app.getText('1 of 3 safe')).toBeVisible();

    await page.reload();
    await app.pressButton(/^Your roll call is not finished/);
    await app.getControl('tab', 'Safe (1)').click();

    await expect(app.getControl('checkbox', 'Noemí Díaz')).toBeChecked();
  });

  test('is shared as a document before it is sent', async ({ app }) => {
    await finishWithOneSafe(app);

    const { text } = await app.downloadFile('Share as PDF');

    expect(text).toContain('1 of 3 safe');
  });

  test('reaches the server when the connection returns', async ({
    app,
    page,
    site,
    supervisor,
  }) => {
    await finishWithOneSafe(app);
    await expect(app.getText('2 missing · waiting to send')).toBeVisible();

    await app.unblockApi();
    await page.reload();

    await expect
      .poll(() => supervisor.get('/roll-calls', { params: { siteId: site.id } }))
      .toMatchObject({ items: [{ personCount: 3, safeCount: 1, finishedAt: expect.any(String) }] });
  });
});

test('three devices, one offline throughout, end with one count', async ({
  app,
  browser,
  server,
  site,
  guard,
  supervisor,
  admin,
}) => {
  const names = ['Ana Diaz', 'Jonas Berg', 'Kofi Mensah', 'Noemí Díaz'];
  await Promise.all(names.map((name) => guard.post('/visits', buildWalkIn(site, name))));
  const secondApp = new AppPage(await browser.newPage(), server);
  const offlineApp = new AppPage(await browser.newPage(), server);
  const apps = [app, secondApp, offlineApp];
  await Promise.all([app.signIn(guard), secondApp.signIn(supervisor), offlineApp.signIn(admin)]);
  await offlineApp.setAirplaneMode(true);

  await app.startRollCall({ assemblyPoint: 'North car park' });
  await secondApp.startRollCall({ assemblyPoint: 'East gate', buttonName: 'Join' });
  await offlineApp.startRollCall({ assemblyPoint: 'Loading bay' });
  await app.getControl('checkbox', 'Ana Diaz').click();
  await secondApp.getControl('checkbox', 'Jonas Berg').click();
  await offlineApp.getControl('checkbox', 'Ana Diaz').click();
  await offlineApp.getControl('checkbox', 'Kofi Mensah').click();
  for (const device of apps) {
    await expect(device.getControl('tab', 'Safe (2)')).toBeVisible();
    await device.pressButton('Finish roll call');
    await device.pressDialogButton('Finish');
  }
  await offlineApp.setAirplaneMode(false);

  for (const device of apps) await expect(device.getText('3 of 4 safe')).toBeVisible();
  await expect
    .poll(() => listSiteItems(guard, '/evacuations'))
    .toMatchObject([{ personCount: 4, safeCount: 3, endedAt: expect.any(String) }]);
  await Promise.all([secondApp.page.close(), offlineApp.page.close()]);
});
