import { DateTime } from 'luxon';

import { expect, test } from './support/fixtures.js';
import { listSiteItems } from '../dev/localServer/apiSession.js';
import { buildPosition, buildTimeEntry } from '../dev/sampleData/timeEntryBuilders.js';
import { TEST_SITE } from '../dev/testLogins.js';

function buildGeolocation(distanceM) {
  const { lat, lng, accuracyM } = buildPosition(TEST_SITE, distanceM);
  return { latitude: lat, longitude: lng, accuracy: accuracyM };
}

function listEntries(user) {
  return listSiteItems(user, '/time-entries');
}

async function takeSelfie(app, buttonName) {
  await app.pressButton(buttonName);
  await app.pressButton('Take selfie');
  await expect(app.getButton('Retake')).toBeVisible();
}

async function submitClockForm(app, buttonName) {
  await takeSelfie(app, buttonName);
  await app.pressButton(buttonName);
  await expect(app.getButton('Walk-in')).toBeVisible();
}

test.use({ permissions: ['geolocation', 'camera'], geolocation: buildGeolocation(0) });

test('clocking in from Home takes 3 taps', async ({ app, guard }) => {
  await app.signIn(guard);

  await app.pressButton('Clock in');
  await app.pressButton('Take selfie');
  await app.pressButton('Clock in');

  await expect(app.getText('On shift')).toBeVisible();
  await expect.poll(() => listEntries(guard)).toMatchObject([{ kind: 'in', flags: [] }]);
});

test.describe('3 km outside a 200 m zone', () => {
  test.use({ geolocation: buildGeolocation(3200) });

  test('acceptance 8: submit stays disabled without an override reason', async ({ app, guard }) => {
    await app.signIn(guard);

    await takeSelfie(app, 'Clock in');

    await expect(app.getText('Outside zone (3200 m away)')).toBeVisible();
    await expect(app.getButton('Clock in')).toBeDisabled();
  });

  test('an entry with a reason is listed as flagged, with its selfie', async ({
    app,
    supervisor,
  }) => {
    await app.signIn(supervisor);
    await takeSelfie(app, 'Clock in');
    await app.fillFields({ 'Override reason': 'Escorting a delivery' });
    await app.pressButton('Clock in');
    await expect
      .poll(() => listEntries(supervisor))
      .toMatchObject([{ photoPath: expect.any(String) }]);

    await app.openMenuEntry('Time clock');
    await app.openTab('Flagged');

    const card = app.getButton(/3200 m away · Escorting a delivery, Outside zone$/);
    await expect(card.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  });
});

test('denying location after a shift blocks the next clock-in', async ({ app, context, guard }) => {
  await app.signIn(guard);
  await submitClockForm(app, 'Clock in');
  await submitClockForm(app, 'Clock out');
  await context.clearPermissions();
  // Chromium denies every permission that is not named.
  await context.grantPermissions(['camera']);

  await app.pressButton('Clock in');

  await expect(app.getText('Location needed to clock in')).toBeVisible();
  await expect(app.getButton('Clock in')).toBeHidden();
  await expect.poll(() => listEntries(guard)).toMatchObject([{ kind: 'out' }, { kind: 'in' }]);
});

test('an offline shift and its selfies survive a restart', async ({ app, page, guard }) => {
  await app.signIn(guard);
  await app.blockApi();
  await submitClockForm(app, 'Clock in');
  await page.reload();
  await submitClockForm(app, 'Clock out');

  await app.unblockApi();
  await page.reload();

  await expect
    .poll(() => listEntries(guard))
    .toMatchObject([
      { kind: 'out', photoPath: expect.any(String) },
      { kind: 'in', photoPath: expect.any(String) },
    ]);
});

test('a second clock-in opens the "Clock out first?" dialog', async ({ app, site, guard }) => {
  await app.signIn(guard);
  await takeSelfie(app, 'Clock in');
  await guard.post('/time-entries', buildTimeEntry(site, 'in'));

  await app.pressButton('Clock in');

  await expect(app.getControl('alertdialog', 'Clock out first?')).toBeVisible();
});

test.describe('a shift that started at 07:00 and was never ended', () => {
  test.beforeEach(async ({ app, site, guard, supervisor }) => {
    const at = DateTime.now()
      .setZone(site.timezone)
      .minus({ days: 2 })
      .startOf('day')
      .set({ hour: 7 })
      .toISO();
    await guard.post('/time-entries', buildTimeEntry(site, 'in', { at }));
    await app.signIn(supervisor);
    await app.openMenuEntry('Time clock');
    await app.getCard('Amir Rahman').click();
    await app.pressButton('Close shift');
  });

  test('counts as hours once a supervisor closes it', async ({ app }) => {
    await app.fillFields({ 'Clock-out time': '15:30', Reason: 'Forgot to clock out' });

    await app.pressButton('Add clock-out');

    await expect(app.getButton('See the clock-out')).toBeVisible();
    await app.pressButton('Back');
    await app.openTab('Hours');
    await expect(app.getButton('Amir Rahman, 1 shift, 8 h 30 min')).toBeVisible();
  });

  test('cannot be closed before its start on a chosen date', async ({ app }) => {
    const dateLabel = await app.getButton(/^Date: /).getAttribute('aria-label');
    await app.pressButton(dateLabel);
    // A calendar day's label has no year.
    await app.pressButton(dateLabel.match(/\w{3} \d+ \w{3}/)[0]);
    await app.fillFields({ 'Clock-out time': '06:00', Reason: 'Forgot to clock out' });

    await app.pressButton('Add clock-out');

    await expect(app.getText("Choose a time after this person's previous entry")).toBeVisible();
    await expect(app.getField('Clock-out time')).toBeFocused();
  });
});

test('a geofence moved to the current location applies at once', async ({
  app,
  context,
  supervisor,
}) => {
  await context.setGeolocation(buildGeolocation(3200));
  await app.signIn(supervisor);
  await app.openSetting('Geofence');
  await app.pressButton('Use my current location');
  await expect(app.getField('Latitude')).toHaveValue('3.186678');

  await app.pressButton('Save geofence');

  await expect(app.getControl('heading', 'Settings')).toBeVisible();
  await app.pressButton('Back');
  await app.openTab('Home');
  await app.pressButton('Clock in');
  await expect(app.getText('Inside site zone')).toBeVisible();
});
