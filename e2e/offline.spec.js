import { expect, test } from './support/fixtures.js';
import { confirmCheckOut, listVisits, registerWalkIn, searchVisits } from './support/visitSteps.js';
import { addMinutesToNow } from '../dev/sampleData/time.js';
import {
  buildBooking,
  buildCarParkingRule,
  buildWalkIn,
  SAMPLE_CAR,
} from '../dev/sampleData/visitBuilders.js';

test('a walk-in made in airplane mode is sent when the connection returns', async ({
  app,
  guard,
}) => {
  await app.signIn(guard);
  await app.setAirplaneMode(true);
  await registerWalkIn(app);
  await expect(app.getButton(/^Offline · 1 change waiting to send · last updated /)).toBeVisible();

  await app.setAirplaneMode(false);

  await expect.poll(() => listVisits(guard)).toHaveLength(1);
  await expect(app.getButton(/waiting to send/)).toBeHidden();
});

test('a cold start without the server can search and check out with the fee', async ({
  app,
  page,
  site,
  guard,
  supervisor,
}) => {
  await supervisor.post('/parking-rules', buildCarParkingRule(site));
  await guard.post(
    '/visits',
    buildWalkIn(site, 'Noemí Díaz', { vehicle: SAMPLE_CAR, checkInAt: addMinutesToNow(-130) })
  );
  await app.signIn(guard);
  await app.blockApi();
  await page.reload();

  await searchVisits(app, 'wxy4821');
  await app.getCard('Noemí Díaz').click();
  await confirmCheckOut(app);

  await expect(app.getText('Left · waiting to send')).toBeVisible();
  await expect(app.getText('MYR 60.00')).toBeVisible();
});

test('a cold start without the server can check a booking in', async ({
  app,
  page,
  site,
  guard,
}) => {
  await guard.post('/visits', buildBooking(site, 'Kofi Mensah'));
  await app.signIn(guard);
  await app.blockApi();
  await page.reload();

  await app.getCard('Kofi Mensah').click();
  await app.pressButton('Check in');

  await expect(app.getButton('1 on site')).toBeVisible();
});

test('a check-in whose booking was cancelled is recorded as a new visit', async ({
  app,
  site,
  guard,
  supervisor,
}) => {
  const booking = await guard.post('/visits', buildBooking(site, 'Kofi Mensah'));
  await app.signIn(guard);
  await app.setAirplaneMode(true);
  await app.getCard('Kofi Mensah').click();
  await app.pressButton('Check in');
  await expect(app.getButton('1 on site')).toBeVisible();
  await supervisor.post(`/visits/${booking.id}/cancel`);
  await app.pressButton(/^Offline · 1 change waiting to send/);

  await app.setAirplaneMode(false);

  await expect(app.getText('Everything is sent')).toBeVisible();
  expect((await listVisits(guard)).map((visit) => visit.status).sort()).toEqual([
    'cancelled',
    'on_site',
  ]);
});
