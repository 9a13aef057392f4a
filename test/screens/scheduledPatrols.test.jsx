import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listSiteItems } from '../../dev/localServer/apiSession';
import {
  createRouteWithCheckpoints,
  fetchPatrolSessions,
  fetchScheduledPatrols,
  recordPatrol,
  scheduleRoute,
} from '../../dev/sampleData/patrolBuilders';
import { addMinutesToNow } from '../../dev/sampleData/time';
import { buildTimeEntry } from '../../dev/sampleData/timeEntryBuilders';
import {
  createTestSite,
  fillFields,
  openMenuEntry,
  openSetting,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
  restoreConnection,
} from '../support/renderApp';

let fixture;
let route;
beforeEach(async () => {
  fixture = await createTestSite();
  route = await createRouteWithCheckpoints(fixture);
});

function openPatrolTab() {
  const [patrolControl] = screen.getAllByLabelText('Patrol');
  fireEvent.press(patrolControl);
}

function clockInGuard() {
  const entry = buildTimeEntry(fixture.site, 'in', { at: addMinutesToNow(-120) });
  return fixture.guard.post('/time-entries', entry);
}

describe('Home', () => {
  test('starts the next scheduled patrol offline', async () => {
    await scheduleRoute(fixture, route, 8);
    await renderSignedIn(fixture.server, fixture.guard);
    await screen.findByText(/^Due \d\d:\d\d, in \d min$/);
    fixture.server.switches.isOffline = true;

    await pressButton('Start');
    await pressDialogButton('Start Night perimeter?', 'Start patrol');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });

  test('warns of a start that is too early to count', async () => {
    await scheduleRoute(fixture, route, 40);
    await renderSignedIn(fixture.server, fixture.guard);

    await pressButton('Start');

    expect(await screen.findByText(/This will be an extra patrol/)).toBeOnTheScreen();
  });

  test('does not warn of a start that replaces an incomplete patrol', async () => {
    await scheduleRoute(fixture, route, -10);
    await recordPatrol(fixture.guard, route, { startedMinutesAgo: 8, endMinute: 2 });
    await renderSignedIn(fixture.server, fixture.guard);

    await pressButton('Start');

    expect(await screen.findByText('Scan 3 checkpoints within 30 min.')).toBeOnTheScreen();
  });

  test('ends a fully scanned patrol at its last scan when the next one starts', async () => {
    const times = { startedMinutesAgo: 60, scanMinutes: [2, 4, 6] };
    const { scans } = await recordPatrol(fixture.guard, route, times);
    await scheduleRoute(fixture, route, -1);
    await renderSignedIn(fixture.server, fixture.guard);

    await pressButton('Start');
    await pressDialogButton('Start Night perimeter?', 'Start patrol');

    await waitFor(async () =>
      expect(await fetchPatrolSessions(fixture.supervisor)).toMatchObject([
        { status: 'in_progress' },
        { endedAt: scans.at(-1).scannedAt, flags: [] },
      ])
    );
  });

  test('requests the notification permission only after the clock-in', async () => {
    await scheduleRoute(fixture, route, 40);
    const permissions = { requestPermission: jest.fn(async () => false) };
    await renderSignedIn(fixture.server, fixture.guard, { permissions });
    expect(permissions.requestPermission).not.toHaveBeenCalled();

    await clockInGuard();

    expect(await screen.findByText('Round reminders are off')).toBeOnTheScreen();
  });

  test('shows the exact alarm hint until it has opened the setting', async () => {
    await scheduleRoute(fixture, route, 40);
    await clockInGuard();
    const permissions = {
      requestPermission: async () => true,
      isExactAlarmDeniedByDefault: () => true,
      openExactAlarmSettings: jest.fn(),
    };
    await renderSignedIn(fixture.server, fixture.guard, { permissions });

    await pressLabel(/^Round reminders can come late/);

    await waitFor(() => expect(screen.queryByText('Round reminders can come late')).toBeNull());
    expect(permissions.openExactAlarmSettings).toHaveBeenCalledTimes(1);
  });
});

test('a reason that is given offline is sent after the reconnection', async () => {
  await clockInGuard();
  await scheduleRoute(fixture, route, -65);
  const services = await renderSignedIn(fixture.server, fixture.guard);
  fixture.server.switches.isOffline = true;
  openPatrolTab();
  await pressButton('Give a reason');
  await fillFields({ Reason: 'Fire alarm' });
  await pressButton('Save reason');
  await waitFor(() => expect(screen.queryByLabelText('Save reason')).toBeNull());

  restoreConnection(fixture.server, services);

  await waitFor(async () => {
    const [{ reasons }] = await fetchScheduledPatrols(fixture.supervisor, fixture.site);
    expect(reasons).toMatchObject([{ reason: 'Fire alarm', authorId: fixture.guard.id }]);
  });
});

test("the list shows a colleague's patrol offline", async () => {
  await recordPatrol(fixture.supervisor, route, { startedMinutesAgo: 60, scanMinutes: [2, 4, 6] });
  await scheduleRoute(fixture, route, -125);
  await renderSignedIn(fixture.server, fixture.guard);
  fixture.server.switches.isOffline = true;

  await openMenuEntry('Rounds');

  const badges = await screen.findAllByText(/^(Upcoming|Due|Completed on time|Missed)$/);
  expect(badges.map((badge) => badge.props.children)).toEqual([
    'Upcoming',
    'Due',
    'Completed on time',
    'Missed',
  ]);
});

test('a fully scanned patrol past its deadline is not shown as overdue', async () => {
  await recordPatrol(fixture.guard, route, { startedMinutesAgo: 45, scanMinutes: [2, 4, 6] });
  await renderSignedIn(fixture.server, fixture.guard);

  openPatrolTab();

  expect(await screen.findByText('All scanned')).toBeOnTheScreen();
});

test.each([
  ['Report a problem', 'Loading dock'],
  [/^Roof door, Pending/, 'Roof door'],
])('pressing %s opens an incident at %s', async (label, expectedLocation) => {
  await recordPatrol(fixture.guard, route, { startedMinutesAgo: 10, scanMinutes: [2, 4] });
  await renderSignedIn(fixture.server, fixture.guard);
  openPatrolTab();
  await pressButton('Continue patrol');

  await pressLabel(label);

  expect(await screen.findByLabelText('Location')).toHaveDisplayValue(expectedLocation);
});

test('a supervisor creates a schedule after a preview of its due times', async () => {
  await renderSignedIn(fixture.server, fixture.supervisor);
  await openSetting('Patrol schedules');
  await pressButton('New schedule');
  await fillFields({ From: '7pm', Until: '7am' });
  await screen.findByText('12 rounds: 19:00, 20:00, 21:00, …, 06:00');

  await pressButton('Save schedule');

  await screen.findByText('Every day · 19:00 to 07:00');
  expect(await listSiteItems(fixture.supervisor, '/patrol-schedules')).toMatchObject([
    { routeId: route.id, intervalMin: 60, graceMin: 15 },
  ]);
});
