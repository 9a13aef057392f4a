import { expect, test } from './support/fixtures.js';
import { AppPage } from '../dev/automation/AppPage.js';
import { buildBooking } from '../dev/sampleData/visitBuilders.js';

test('a check-in appears on a second device without a refresh', async ({
  app,
  browser,
  server,
  site,
  guard,
  supervisor,
}) => {
  await guard.post('/visits', buildBooking(site, 'Kofi Mensah'));
  const otherApp = new AppPage(await browser.newPage(), server);
  await Promise.all([app.signIn(guard), otherApp.signIn(supervisor)]);
  await otherApp.openTab('Visits');
  await expect(otherApp.getText('Nobody is on site')).toBeVisible();

  await app.getCard('Kofi Mensah').click();
  await app.pressButton('Check in');

  await expect(otherApp.getButton(/^Kofi Mensah, .*On site/)).toBeVisible();
  await otherApp.page.close();
});
