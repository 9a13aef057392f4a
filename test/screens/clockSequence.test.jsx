import { screen } from '@testing-library/react-native';

import { createDepotSite } from '../../dev/localServer/apiSession';
import { buildTimeEntry } from '../../dev/sampleData/timeEntryBuilders';
import {
  createTestSite,
  openMenuEntry,
  pressButton,
  pressDialogButton,
  pressLabel,
  restoreConnection,
} from '../support/renderApp';
import {
  listServerEntries,
  renderAtSite,
  renderGuard,
  submitClockForm,
  submitReason,
  takeSelfie,
  waitUntilSelfieIsUploaded,
} from '../support/timeClockSteps';

describe('a second clock-in', () => {
  test('opens the "Clock out first?" dialog', async () => {
    await renderGuard({ isOnShift: true });
    await pressButton('Clock out');

    await pressLabel('Start shift');

    expect(await screen.findByText('Clock out first?')).toBeOnTheScreen();
  });

  test('that the server rejects is resubmitted as a clock-out with the same selfie', async () => {
    const { site, guard } = await renderGuard();
    await takeSelfie('Clock in');
    await screen.findByText('Retake');
    await guard.post('/time-entries', buildTimeEntry(site, 'in'));

    await pressButton('Clock in');
    await pressDialogButton('Clock out first?', 'Clock out');
    await pressButton('Clock out');

    await waitUntilSelfieIsUploaded(guard);
    expect(await listServerEntries(guard)).toMatchObject([{ kind: 'in' }, { kind: 'out' }]);
  });
});

test('a clock-out without a clock-in requires confirmation', async () => {
  await renderGuard();
  await takeSelfie('Clock in');
  await pressLabel('End shift');

  await pressButton('Clock out');

  expect(await screen.findByText('Clock out without a clock-in?')).toBeOnTheScreen();
});

test('Home shows a shift that is open at another site', async () => {
  const fixture = await createTestSite();
  const { admin, guard } = fixture;
  const otherSite = await createDepotSite(admin);
  await admin.patch(`/users/${guard.id}`, { siteIds: [otherSite.id] });
  await guard.post('/time-entries', buildTimeEntry(otherSite, 'in'));
  await admin.patch(`/users/${guard.id}`, { siteIds: guard.siteIds });

  await renderAtSite(fixture, guard);

  expect(await screen.findByText('On shift at another site')).toBeOnTheScreen();
});

describe('offline', () => {
  test('a clock-in shows on Home as pending', async () => {
    const { server } = await renderGuard();
    server.switches.isOffline = true;

    await submitClockForm('Clock in');

    expect(await screen.findByLabelText(/^On shift .* waiting to send$/)).toBeOnTheScreen();
  });

  test('a clock-out ends the shift after the device clock has moved back', async () => {
    let clockOffsetMs = 0;
    const getDeviceTime = () => Date.now() + clockOffsetMs;
    const { server } = await renderGuard({ extraServices: { getDeviceTime } });
    server.switches.isOffline = true;
    await submitClockForm('Clock in');
    await takeSelfie('Clock out');
    clockOffsetMs = -3_600_000;

    await pressButton('Clock out');

    expect(await screen.findByLabelText(/^Off shift since /)).toBeOnTheScreen();
  });

  test('a whole shift shows under Your shifts', async () => {
    const { server } = await renderGuard();
    server.switches.isOffline = true;
    await submitClockForm('Clock in');
    await submitClockForm('Clock out');

    await pressLabel(/^Off shift since /);

    expect(await screen.findByText('Completed · waiting to send')).toBeOnTheScreen();
  });
});

describe('after the geofence has moved', () => {
  test('the form shows the reason field after the server rejects the entry', async () => {
    const { site, guard, supervisor } = await renderGuard();
    await takeSelfie('Clock in');
    await screen.findByText('Inside site zone');
    await supervisor.patch(`/sites/${site.id}`, { geofenceLat: 4 });
    await pressButton('Clock in');

    await submitReason('Clock in');

    await screen.findByLabelText(/^On shift since .*\d$/);
    expect(await listServerEntries(guard)).toMatchObject([{ flags: ['outside_zone'] }]);
  });

  test('a queued entry is sent with its selfie once it has a reason', async () => {
    const { server, site, guard, supervisor, services } = await renderGuard();
    server.switches.isOffline = true;
    await submitClockForm('Clock in');
    await openMenuEntry('Pending changes');
    await supervisor.patch(`/sites/${site.id}`, { geofenceLat: 4 });
    restoreConnection(server, services);

    await pressButton('Add a reason');
    await submitReason('Send');

    await waitUntilSelfieIsUploaded(guard);
    expect(await listServerEntries(guard)).toMatchObject([
      { overrideReason: 'Escorting a delivery' },
    ]);
  });
});
