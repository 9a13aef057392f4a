import { expect, test } from './support/fixtures.js';
import { registerWalkIn } from './support/visitSteps.js';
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
    await app.pressButton('Roll call');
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
    await app.getControl('checkbox', 'Noemí Díaz').check();

    await page.reload();
    await app.pressButton('Roll call');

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
