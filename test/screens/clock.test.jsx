import { act, screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { buildPosition, buildTimeEntry } from '../../dev/sampleData/timeEntryBuilders';
import {
  createFakeSite,
  fillFields,
  openMenuEntry,
  pressButton,
  pressDialogButton,
  pressLabel,
} from '../support/renderApp';
import {
  listStoredEntries,
  renderAtSite,
  submitClock,
  takeSelfie,
} from '../support/timeClockSteps';
import { waitUntil } from '../support/waitUntil';

async function renderGuard({ isOnShift = false, extraServices } = {}) {
  const fakeSite = await createFakeSite();
  const { site, guard } = fakeSite;
  if (isOnShift) await guard.post('/time-entries', buildTimeEntry(site, 'in'));
  return { ...fakeSite, services: await renderAtSite(fakeSite, guard, extraServices) };
}

async function submitReason(buttonName) {
  await fillFields({ 'Override reason': 'Escorting a delivery' });
  await pressButton(buttonName);
}

describe('inside the zone', () => {
  test('clocking in returns to Home, on shift', async () => {
    await renderGuard();

    await submitClock('Clock in');

    expect(await screen.findByLabelText(/^On shift since .*\d\d:\d\d$/)).toBeOnTheScreen();
  });

  test('clocking out returns to Home, off shift', async () => {
    await renderGuard({ isOnShift: true });

    await submitClock('Clock out');

    expect(await screen.findByLabelText(/^Off shift since /)).toBeOnTheScreen();
  });

  test('the selfie is uploaded to the entry', async () => {
    const { server } = await renderGuard();

    await submitClock('Clock in');

    await waitUntil(() => listStoredEntries(server)[0]?.photoPath);
    expect(listStoredEntries(server)).toMatchObject([
      { photoPath: expect.stringMatching(/^\/media\//) },
    ]);
  });

  test('Retake disables the submit button until there is a new selfie', async () => {
    await renderGuard();
    await takeSelfie('Clock in');
    await screen.findByText('Inside site zone');

    await pressButton('Retake');

    expect(screen.getByRole('button', { name: 'Clock in' })).toBeDisabled();
  });
});

describe.each([
  ['Outside zone (3000 m away)', 'outside_zone', (site) => buildPosition(site, 3000)],
  [
    /^Location too approximate/,
    'low_accuracy',
    (site) => ({ ...buildPosition(site, 3000), accuracyM: 5000 }),
  ],
  [
    /simulating its location/,
    'mock_location',
    (site) => ({ ...buildPosition(site), isMockLocation: true }),
  ],
  ['No location found', 'no_position', () => null],
])('when the screen shows %s', (statusText, flag, getPosition) => {
  async function openClockScreen() {
    const { server, site, services } = await renderGuard();
    services.location.position = getPosition(site);
    await takeSelfie('Clock in');
    await screen.findByText(statusText);
    await screen.findByText('Retake');
    return server;
  }

  test('a blank reason leaves the submit button disabled', async () => {
    await openClockScreen();

    await fillFields({ 'Override reason': '  ' });

    expect(screen.getByRole('button', { name: 'Clock in' })).toBeDisabled();
  });

  test('a reason stores a flagged entry', async () => {
    const server = await openClockScreen();

    await submitReason('Clock in');

    await screen.findByLabelText(/^On shift since .*\d$/);
    expect(listStoredEntries(server)).toMatchObject([
      { flags: [flag], overrideReason: 'Escorting a delivery' },
    ]);
  });
});

describe('the position', () => {
  test('must arrive before the entry can be submitted', async () => {
    const location = { readPosition: () => new Promise(() => {}) };
    await renderGuard({ extraServices: { location } });

    await takeSelfie('Clock in');

    await screen.findByText('Retake');
    expect(screen.getByRole('button', { name: 'Clock in' })).toBeDisabled();
  });

  test('is read again on request', async () => {
    const { site, services } = await renderGuard();
    services.location.position = null;
    await pressButton('Clock in');
    await screen.findByText('No location found');
    services.location.position = buildPosition(site);

    await pressButton('Check location again');

    expect(await screen.findByText('Inside site zone')).toBeOnTheScreen();
  });

  test('is read again once it is 2 minutes old', async () => {
    let clockOffsetMs = 0;
    const getDeviceTime = () => Date.now() + clockOffsetMs;
    const { site, services } = await renderGuard({ extraServices: { getDeviceTime } });
    await pressButton('Clock in');
    await screen.findByText('Inside site zone');
    await pressButton('Take selfie');
    services.location.position = buildPosition(site, 3000);

    clockOffsetMs = 121_000;

    expect(await screen.findByText('Outside zone (3000 m away)')).toBeOnTheScreen();
  });
});

describe.each([
  ['location', 'Location needed to clock in'],
  ['camera', 'Camera needed to clock in'],
])('without the %s permission', (permissionName, message) => {
  async function openBlockedScreen() {
    const { services } = await renderGuard();
    services.permissions.deniedNames.add(permissionName);
    await pressButton('Clock in');
    await screen.findByText(message);
    return services;
  }

  test('the screen links to the settings', async () => {
    const { permissions } = await openBlockedScreen();

    await pressButton('Open settings');

    expect(permissions.openSettings).toHaveBeenCalledTimes(1);
  });

  test('the screen recovers on return from the settings', async () => {
    const { permissions, appLifecycle } = await openBlockedScreen();
    permissions.deniedNames.clear();

    act(appLifecycle.emitForeground);

    expect(await screen.findByText('Inside site zone')).toBeOnTheScreen();
  });
});

test('a camera that fails to start is reported', async () => {
  function FailingCameraView({ onError }) {
    useEffect(() => onError(), [onError]);
    return null;
  }
  await renderGuard({ extraServices: { selfieCamera: { CameraView: FailingCameraView } } });

  await pressButton('Clock in');

  expect(await screen.findByText('The front camera did not start')).toBeOnTheScreen();
});

describe('a second clock-in', () => {
  test('asks whether to clock out first', async () => {
    await renderGuard({ isOnShift: true });
    await pressButton('Clock out');

    await pressLabel('Start shift');

    expect(await screen.findByText('Clock out first?')).toBeOnTheScreen();
  });

  test('after one on another device can become a clock-out with the same selfie', async () => {
    const { server, site, guard } = await renderGuard();
    await takeSelfie('Clock in');
    await screen.findByText('Retake');
    await guard.post('/time-entries', buildTimeEntry(site, 'in'));

    await pressButton('Clock in');
    await pressDialogButton('Clock out first?', 'Clock out');
    await pressButton('Clock out');

    await waitUntil(() => listStoredEntries(server)[1]?.photoPath);
    expect(listStoredEntries(server)).toMatchObject([{ kind: 'in' }, { kind: 'out' }]);
  });
});

test('a clock-out without a clock-in asks for confirmation', async () => {
  await renderGuard();
  await takeSelfie('Clock in');
  await pressLabel('End shift');

  await pressButton('Clock out');

  expect(await screen.findByText('Clock out without a clock-in?')).toBeOnTheScreen();
});

describe('offline', () => {
  test('a clock-in shows on Home as waiting to send', async () => {
    const { server } = await renderGuard();
    server.switches.isOffline = true;

    await submitClock('Clock in');

    expect(await screen.findByLabelText(/^On shift .* waiting to send$/)).toBeOnTheScreen();
  });

  test('a whole shift shows under Your shifts', async () => {
    const { server } = await renderGuard();
    server.switches.isOffline = true;
    await submitClock('Clock in');
    await submitClock('Clock out');

    await pressLabel(/^Off shift since /);

    expect(await screen.findByText('Completed · waiting to send')).toBeOnTheScreen();
  });
});

describe('after the geofence has moved', () => {
  test('the form asks for the reason that the server requires', async () => {
    const { server, site } = await renderGuard();
    await takeSelfie('Clock in');
    await pressButton('Clock in');
    server.tables.sites.get(site.id).geofenceLat = 4;

    await submitReason('Clock in');

    await screen.findByLabelText(/^On shift since .*\d$/);
    expect(listStoredEntries(server)).toMatchObject([{ flags: ['outside_zone'] }]);
  });

  test('a queued entry is sent with its selfie once it has a reason', async () => {
    const { server, site } = await renderGuard();
    server.switches.isOffline = true;
    await submitClock('Clock in');
    await openMenuEntry('Pending changes');
    server.tables.sites.get(site.id).geofenceLat = 4;
    server.switches.isOffline = false;

    await pressButton('Add a reason');
    await submitReason('Send');

    await waitUntil(() => listStoredEntries(server)[0]?.photoPath);
    expect(listStoredEntries(server)).toMatchObject([{ overrideReason: 'Escorting a delivery' }]);
  });
});
