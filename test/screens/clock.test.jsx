import { act, screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { buildPosition } from '../../dev/sampleData/timeEntryBuilders';
import { fillFields, pressButton } from '../support/renderApp';
import {
  listServerEntries,
  renderGuard,
  submitClockForm,
  submitReason,
  takeSelfie,
  waitUntilSelfieIsUploaded,
} from '../support/timeClockSteps';

describe('inside the zone', () => {
  test('clocking in returns to Home, on shift', async () => {
    await renderGuard();

    await submitClockForm('Clock in');

    expect(await screen.findByLabelText(/^On shift since .*\d\d:\d\d$/)).toBeOnTheScreen();
  });

  test('clocking out returns to Home, off shift', async () => {
    await renderGuard({ isOnShift: true });

    await submitClockForm('Clock out');

    expect(await screen.findByLabelText(/^Off shift since /)).toBeOnTheScreen();
  });

  test('the selfie is uploaded to the entry', async () => {
    const { guard } = await renderGuard();

    await submitClockForm('Clock in');

    await waitUntilSelfieIsUploaded(guard);
    expect(await listServerEntries(guard)).toMatchObject([
      { photoPath: expect.stringMatching(/^\/media\//) },
    ]);
  });

  test('the selfie is stored with at most 800 px a side', async () => {
    const { services } = await renderGuard();

    await takeSelfie('Clock in');

    await screen.findByText('Retake');
    expect(services.photos.savePhoto).toHaveBeenCalledWith(
      'file:///cache/selfie.jpg',
      expect.any(String),
      800
    );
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
    const { guard, site, services } = await renderGuard();
    services.location.position = getPosition(site);
    await takeSelfie('Clock in');
    await screen.findByText(statusText);
    await screen.findByText('Retake');
    return guard;
  }

  test('a blank reason does not enable the submit button', async () => {
    await openClockScreen();

    await fillFields({ 'Override reason': '  ' });

    expect(screen.getByRole('button', { name: 'Clock in' })).toBeDisabled();
  });

  test('a reason stores a flagged entry', async () => {
    const guard = await openClockScreen();

    await submitReason('Clock in');

    await screen.findByLabelText(/^On shift since .*\d$/);
    expect(await listServerEntries(guard)).toMatchObject([
      { flags: [flag], overrideReason: 'Escorting a delivery' },
    ]);
  });
});

describe('the position', () => {
  test('must be read before the submit button is enabled', async () => {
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
