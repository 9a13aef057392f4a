import { expect, test } from './support/fixtures.js';
import { AppPage } from '../dev/automation/AppPage.js';

const NOTE_TEXT = 'Rear fence cut, key 14 with the cleaner';

test("a guard's offline note and acknowledgement reach a second device after a restart", async ({
  app,
  page,
  browser,
  server,
  guard,
  supervisor,
}) => {
  const supervisorApp = new AppPage(await browser.newPage(), server);
  await Promise.all([app.signIn(guard), supervisorApp.signIn(supervisor)]);
  await supervisorApp.openMenuEntry('Site log');
  await supervisorApp.pressButton('New note');
  await supervisorApp.fillFields({ Note: 'Lock gate B at 22:00' });
  await supervisorApp.getControl('checkbox', 'Pin as a standing order').click();
  await supervisorApp.pressButton('Add note');
  await app.pressButton('1 standing order to acknowledge');
  await app.blockApi();
  await app.pressButton('Acknowledge');
  await app.pressButton('New note');
  await app.fillFields({ Note: NOTE_TEXT });
  await app.pressButton('Add note');
  await expect(app.getText('Note added · waiting to send')).toBeVisible();

  await page.goto('about:blank');
  await app.unblockApi();
  await page.goto(server.previewUrl);

  await expect(supervisorApp.getText(NOTE_TEXT)).toBeVisible();
  await expect(supervisorApp.getButton(/^1 of \d acknowledged$/)).toBeVisible();
  await supervisorApp.page.close();
});
