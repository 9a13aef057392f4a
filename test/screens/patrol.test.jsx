import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createRouteWithCheckpoints,
  fetchPatrolSessions,
  recordPatrol,
} from '../../dev/sampleData/patrolBuilders';
import {
  createFakeSite,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
  restoreConnection,
} from '../support/renderApp';
import { createScannerServices, QR_CAMERA_TEST_ID, scanQrCode } from '../support/scannerServices';

let fixture;
let route;
let services;
let deviceTime;
beforeEach(async () => {
  fixture = await createFakeSite();
  route = await createRouteWithCheckpoints(fixture);
  deviceTime = null;
});

async function openPatrolTab() {
  services = await renderSignedIn(fixture.server, fixture.guard, {
    ...createScannerServices(),
    getDeviceTime: () => deviceTime ?? Date.now(),
  });
  const [patrolControl] = screen.getAllByLabelText('Patrol');
  fireEvent.press(patrolControl);
}

async function continuePatrol(times) {
  await recordPatrol(fixture.guard, route, { startedMinutesAgo: 12, ...times });
  await openPatrolTab();
  await pressButton('Continue patrol');
}

async function openScanner(times) {
  await continuePatrol(times);
  await pressButton('Scan');
  await screen.findByTestId(QR_CAMERA_TEST_ID);
}

describe('the Patrol tab', () => {
  test('renders the empty state when the site has no route', async () => {
    await fixture.supervisor.delete(`/routes/${route.id}`);

    await openPatrolTab();

    expect(await screen.findByText('Ask your supervisor to add one.')).toBeOnTheScreen();
  });

  test('starts a route with every checkpoint pending', async () => {
    await openPatrolTab();

    await pressLabel('Night perimeter, 3 checkpoints, 30 min');
    await pressDialogButton('Start Night perimeter?', 'Start patrol');

    expect(await screen.findAllByText('Pending')).toHaveLength(3);
  });

  test('blocks a second start while a session is open', async () => {
    await continuePatrol();
    await pressButton('Back');

    await pressLabel('Night perimeter, 3 checkpoints, 30 min');

    expect(await screen.findByText('You are already on patrol')).toBeOnTheScreen();
  });
});

describe('an open patrol', () => {
  test('shows a scan with its due window and time', async () => {
    const { site, guard, admin } = fixture;
    await admin.patch(`/sites/${site.id}`, { timezone: 'Asia/Kuala_Lumpur' });
    const start = { routeId: route.id, startedAt: '2026-03-01T22:00:00+08:00' };
    const { id } = await guard.post('/patrol-sessions', start);
    const scan = { qrValue: route.qrValues[1], scannedAt: '2026-03-01T22:13:00+08:00' };
    await guard.post(`/patrol-sessions/${id}/scans`, scan);
    await openPatrolTab();

    await pressButton('Continue patrol');

    expect(
      await screen.findByLabelText('Loading dock, Scanned, Due 22:10–22:20 · at 22:13')
    ).toBeOnTheScreen();
  });

  test('past its deadline shows as overdue', async () => {
    await continuePatrol({ startedMinutesAgo: 45 });

    expect(await screen.findByText('overdue')).toBeOnTheScreen();
  });

  test('with missing scans ends as incomplete after a confirmation', async () => {
    await continuePatrol({ scanMinutes: [3] });

    await pressButton('End');
    await pressDialogButton('End with 2 checkpoints not scanned?', 'End patrol');

    expect(await screen.findByText('Incomplete')).toBeOnTheScreen();
  });

  test('with every scan shows its result offline, without a confirmation', async () => {
    await continuePatrol({ startedMinutesAgo: 45, scanMinutes: [5, 10, 31] });
    fixture.server.switches.isOffline = true;

    await pressButton('End');

    expect(await screen.findByText('Completed late · waiting to send')).toBeOnTheScreen();
  });
});

describe('the scanner', () => {
  test('shows the next pending checkpoint', async () => {
    await openScanner({ scanMinutes: [3] });

    expect(screen.getByText('Next: Loading dock')).toBeOnTheScreen();
  });

  test('deduplicates 30 camera events for one code into one scan and one haptic', async () => {
    await openScanner();

    await scanQrCode(route.qrValues[0], 30);

    await screen.findByText('Scanned: Main gate');
    await waitFor(() => expect(fixture.server.listCommittedWrites()).toHaveLength(1));
    expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
    expect(services.haptics.playError).not.toHaveBeenCalled();
  });

  test.each([
    ['once while it stays in view', 1500, 1],
    ['each time that it comes back into view', 2500, 3],
  ])('rejects an unknown code %s', async (_title, intervalMs, expectedHapticCount) => {
    await openScanner();
    deviceTime = Date.now();

    for (let index = 0; index < 3; index += 1) {
      await scanQrCode('unknown');
      deviceTime += intervalMs;
    }

    await scanQrCode(route.qrValues[0]);
    await screen.findByText('Scanned: Main gate');
    expect(services.haptics.playError).toHaveBeenCalledTimes(expectedHapticCount);
  });

  test("rejects another route's checkpoint while offline", async () => {
    const otherRoute = await createRouteWithCheckpoints(fixture, {
      name: 'Lobby round',
      checkpointNames: ['Reception', 'Lift lobby', 'Mail room'],
    });
    await openScanner();
    fixture.server.switches.isOffline = true;

    await scanQrCode(otherRoute.qrValues[0]);

    expect(await screen.findByText('Checkpoint not on this route')).toBeOnTheScreen();
    expect(screen.getByText('0 of 3 scanned')).toBeOnTheScreen();
  });

  test('accepts a label that was replaced during the patrol', async () => {
    await recordPatrol(fixture.guard, route, { startedMinutesAgo: 12 });
    await fixture.supervisor.patch(`/checkpoints/${route.checkpointIds[0]}`, { qrValue: 'NEW-1' });
    await openPatrolTab();
    await pressButton('Continue patrol');
    await pressButton('Scan');
    await screen.findByTestId(QR_CAMERA_TEST_ID);

    await scanQrCode('NEW-1');

    expect(await screen.findByText('1 of 3 scanned')).toBeOnTheScreen();
  });

  test('counts a label that was replaced while offline after the reconnection', async () => {
    await openScanner();
    fixture.server.switches.isOffline = true;
    services.connectivity.emitConnection(false);
    await fixture.supervisor.patch(`/checkpoints/${route.checkpointIds[0]}`, { qrValue: 'NEW-1' });
    await scanQrCode('NEW-1');
    await screen.findByText('If this is a new label, it counts once you have signal');

    restoreConnection(fixture.server, services);

    expect(await screen.findByText('1 of 3 scanned')).toBeOnTheScreen();
  });

  test('ignores a checkpoint that is already scanned', async () => {
    await openScanner({ scanMinutes: [3] });

    await scanQrCode(route.qrValues[0]);

    expect(await screen.findByText('Already scanned: Main gate')).toBeOnTheScreen();
  });

  test('accepts a label whose value ends in a line break', async () => {
    await openScanner();

    await scanQrCode(`${route.qrValues[0]}\r\n`);

    expect(await screen.findByText('Scanned: Main gate')).toBeOnTheScreen();
  });

  test('accepts the next checkpoint while the previous scan is in flight', async () => {
    await openScanner();
    fixture.server.switches.delayMs = 60_000;

    await scanQrCode(route.qrValues[0]);
    await scanQrCode(route.qrValues[1]);

    expect(await screen.findByText('2 of 3 scanned')).toBeOnTheScreen();
  });

  test('does not confirm a scan that the device cannot store', async () => {
    await openScanner();
    services.storage.isWritable = false;

    await scanQrCode(route.qrValues[0]);

    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
    expect(services.haptics.playSuccess).not.toHaveBeenCalled();
  });

  test('closes after the last checkpoint', async () => {
    await openScanner({ scanMinutes: [3, 6] });

    await scanQrCode(route.qrValues[2]);

    expect(await screen.findByText('All checkpoints scanned')).toBeOnTheScreen();
  });

  test('closes when a supervisor has ended the patrol', async () => {
    const { supervisor } = fixture;
    await openScanner();
    const [{ id }] = await fetchPatrolSessions(supervisor);
    await supervisor.post(`/patrol-sessions/${id}/end`, { reason: 'Needed at the gate' });

    services.appLifecycle.emitForeground();

    expect(await screen.findByText(new RegExp(`by ${supervisor.displayName}$`))).toBeOnTheScreen();
  });

  test('turns the torch on', async () => {
    await openScanner();

    await pressButton('Turn torch on');

    expect(screen.getByTestId(QR_CAMERA_TEST_ID)).toHaveProp('isTorchOn', true);
  });

  test('renders the error state when the camera fails to start', async () => {
    await openScanner();

    fireEvent(screen.getByTestId(QR_CAMERA_TEST_ID), 'error');

    expect(await screen.findByText('The camera did not start')).toBeOnTheScreen();
  });

  test('is replaced by a settings link when the camera permission is denied', async () => {
    await continuePatrol();
    services.permissions.deniedNames.add('camera');

    await pressButton('Scan');
    await pressButton('Open settings');

    expect(screen.getByText('Camera needed to scan')).toBeOnTheScreen();
    expect(screen.queryByTestId(QR_CAMERA_TEST_ID)).toBeNull();
    expect(services.permissions.openSettings).toHaveBeenCalled();
  });
});
