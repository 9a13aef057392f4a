import { DateTime } from 'luxon';

import { expect, TABLET_VIEWPORT, test } from './support/fixtures.js';
import {
  confirmCheckOut,
  listVisits,
  openActiveVisit,
  registerWalkIn,
  searchVisits,
} from './support/visitSteps.js';
import { addMinutesToNow } from '../dev/sampleData/time.js';
import {
  buildBooking,
  buildCarParkingRule,
  buildWalkIn,
  SAMPLE_CAR,
  WALK_IN_FIELDS,
} from '../dev/sampleData/visitBuilders.js';

async function createParkedVisit({ site, guard, supervisor }, stayMinutes) {
  await supervisor.post('/parking-rules', buildCarParkingRule(site));
  await guard.post(
    '/visits',
    buildWalkIn(site, 'Noemí Díaz', {
      vehicle: SAMPLE_CAR,
      checkInAt: addMinutesToNow(-stayMinutes),
    })
  );
}

test('acceptance 1: a walk-in appears under Active as on site', async ({ app, guard }) => {
  await app.signIn(guard);

  await registerWalkIn(app);

  await app.openTab('Visits');
  await expect(app.getCard('Jonas Berg').getByText('On site', { exact: true })).toBeVisible();
});

test('acceptance 2: a walk-in without a contact shows an error and makes no record', async ({
  app,
  guard,
}) => {
  await app.signIn(guard);

  await registerWalkIn(app, { Phone: '' });

  await expect(app.getText('Enter a phone number or an email')).toBeVisible();
  await expect(app.getField('Phone')).toBeFocused();
  expect(await listVisits(guard)).toEqual([]);
});

test('acceptance 3: a stay of 2 h 10 min costs 60.00 and moves to Completed', async ({
  app,
  guard,
  staffedSite,
}) => {
  await createParkedVisit(staffedSite, 130);
  await app.signIn(guard);
  await openActiveVisit(app, 'Noemí Díaz');

  await confirmCheckOut(app);

  await expect(app.getText('Left')).toBeVisible();
  await expect(app.getText('MYR 60.00')).toBeVisible();
  await app.pressButton('Back');
  await app.openTab('Completed');
  await expect(app.getCard('Noemí Díaz')).toBeVisible();
});

test('acceptance 4: a stay of 10 minutes costs 0', async ({ app, guard, staffedSite }) => {
  await createParkedVisit(staffedSite, 10);
  await app.signIn(guard);
  await openActiveVisit(app, 'Noemí Díaz');

  await confirmCheckOut(app);

  await expect(app.getText('Left')).toBeVisible();
  await expect(app.getText('MYR 0.00')).toBeVisible();
});

test('acceptance 5: a booking is found by its code and checked in', async ({
  app,
  guard,
  site,
}) => {
  const { bookingCode } = await guard.post('/visits', buildBooking(site, 'Kofi Mensah'));
  await app.signIn(guard);

  await searchVisits(app, bookingCode);
  await expect(app.getCard('Kofi Mensah')).toContainText('Expected');
  await app.getCard('Kofi Mensah').click();
  await app.pressButton('Check in');
  await expect(app.getField('Destination')).toHaveValue('Lobby');
  await app.pressButton('Check in');

  await expect(app.getText('On site')).toBeVisible();
});

test('a booking on Home is checked in with 2 taps', async ({ app, guard, site }) => {
  await guard.post('/visits', buildBooking(site, 'Kofi Mensah'));
  await app.signIn(guard);

  await app.getCard('Kofi Mensah').click();
  await app.pressButton('Check in');

  await expect(app.getButton('1 on site')).toBeVisible();
});

test("a double tap on Walk-in's button makes one visit", async ({ app, guard }) => {
  await app.signIn(guard);
  await app.pressButton('Walk-in');
  await app.fillFields(WALK_IN_FIELDS);

  await app.getButton('Check in').dblclick();

  await expect(app.getText('Jonas Berg checked in')).toBeVisible();
  expect(await listVisits(guard)).toHaveLength(1);
});

test("a booking's time is read in the site's timezone", async ({ app, site, guard }) => {
  await app.signIn(guard);
  await app.pressButton('New booking');

  await app.fillFields({ ...WALK_IN_FIELDS, Time: '2359' });
  await app.pressButton('Save booking');

  await expect(app.getText('Expected')).toBeVisible();
  const [{ scheduledAt }] = await listVisits(guard);
  expect(DateTime.fromISO(scheduledAt, { zone: site.timezone }).toISO()).toContain('T23:59:00');
});

test('a tablet shows the list and the visit side by side', async ({
  app,
  page,
  guard,
  staffedSite,
}) => {
  await createParkedVisit(staffedSite, 130);
  await page.setViewportSize(TABLET_VIEWPORT);
  await app.signIn(guard);

  await openActiveVisit(app, 'Noemí Díaz');

  await expect(app.getText('MYR 60.00')).toBeVisible();
  await expect(app.getCard('Noemí Díaz')).toBeVisible();
});
