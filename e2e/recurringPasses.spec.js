import { expect, test } from './support/fixtures.js';
import { openPassScanner, readPrintedQrCode } from './support/scannerSteps.js';
import { listVisits } from './support/visitSteps.js';
import { buildRecurringPass } from '../dev/sampleData/recurringPasses.js';

const GROUP_SIZE = 15;

test('a group of 15 is checked in with 3 taps and out with 4, offline', async ({
  app,
  site,
  guard,
}) => {
  for (let index = 0; index < GROUP_SIZE; index += 1) {
    const body = buildRecurringPass(site, `Painter ${index}`, { groupName: 'Painters' });
    await guard.post('/recurring-passes', body);
  }
  await app.signIn(guard);
  await app.setAirplaneMode(true);

  await app.getCard('Painters').click();
  await app.pressButton('Tick all 15');
  await app.pressButton('Check in 15 people');
  await expect(app.getText('15 people checked in · waiting to send')).toBeVisible();
  await app.pressButton('Back');
  await app.getCard('Host: Omar Haddad · 15 of 15 in').click();
  await app.pressButton('Tick all 15');
  await app.pressButton('Check out 15 people');
  await app.pressDialogButton('Check out');
  await expect(app.getText('15 people checked out · waiting to send')).toBeVisible();
  await app.setAirplaneMode(false);

  await expect
    .poll(async () => (await listVisits(guard)).map((visit) => visit.status))
    .toEqual(Array(GROUP_SIZE).fill('completed'));
});

test('the code of a shared multi-day pass checks its holder in', async ({ app, site, guard }) => {
  const pass = await guard.post('/recurring-passes', buildRecurringPass(site, 'Ana Costa'));
  await app.signIn(guard);
  await app.openMenuEntry('Multi-day passes');
  await app.getCard('Ana Costa').click();
  const qrValue = await readPrintedQrCode(app, 'Share pass');
  await openPassScanner(app);

  await app.scanQrCode(qrValue);
  await app.pressButton('Check in');

  await expect
    .poll(() => listVisits(guard))
    .toMatchObject([{ recurringPassId: pass.id, status: 'on_site' }]);
});
