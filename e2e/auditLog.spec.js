import { expect, test } from './support/fixtures.js';
import { buildBooking, buildCarParkingRule } from '../dev/sampleData/visitBuilders.js';

test('the audit log shows the old and new amount of an edited rate', async ({
  app,
  supervisor,
  site,
}) => {
  const rule = await supervisor.post('/parking-rules', buildCarParkingRule(site));
  await supervisor.patch(`/parking-rules/${rule.id}`, { ratePerHourMinor: 2500 });
  await app.signIn(supervisor);
  await app.openMenuEntry('Audit log');

  await app.pressButton(/^Car, Parking rule · by Mei Lin Chong, Edited/);

  await expect(app.getText('MYR 25.00')).toBeVisible();
  await expect(app.getText('Before: MYR 20.00')).toBeVisible();
});

test('the audit log, filtered to visits, shows who deleted a booking', async ({
  app,
  guard,
  supervisor,
  site,
}) => {
  const booking = await guard.post('/visits', buildBooking(site, 'Jonas Berg'));
  await guard.delete(`/visits/${booking.id}`);
  await app.signIn(supervisor);
  await app.openMenuEntry('Audit log');
  await expect(app.getCard(site.name)).toBeVisible();

  await app.pressButton('Record type: All records');
  await app.getControl('radio', 'Visit').click();

  await expect(app.getButton(/^Jonas Berg, Visit · by Amir Rahman, Deleted/)).toBeVisible();
  await expect(app.getCard(site.name)).toBeHidden();
});
