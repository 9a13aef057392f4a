import { randomUUID } from 'node:crypto';

import { createRouteWithCheckpoints, scheduleRoute } from '../../dev/sampleData/patrolBuilders';
import { buildPosition } from '../../dev/sampleData/timeEntryBuilders';
import { buildStartPatrolAction } from '../../offline/patrolActions';
import { buildCreateTimeEntryAction } from '../../offline/timeEntryActions';
import { startPatrolReminders } from '../../stores/patrolReminders';
import { TestDevice } from '../support/TestDevice';
import { addCleanup } from '../support/cleanup';
import { setUpServer } from '../support/testServers';
import { submitClockIn } from '../support/timeEntryActionSteps';
import { waitUntil } from '../support/waitUntil';

const fixture = setUpServer();
let device;
let route;
let schedule;
beforeEach(async () => {
  route = await createRouteWithCheckpoints(fixture);
  schedule = await scheduleRoute(fixture, route, 8);
  device = await TestDevice.startDevice(fixture.server, fixture.guard);
  addCleanup(startPatrolReminders(device.services, device.stores));
  await submitClockIn(device);
  await device.syncWithServer();
  await waitUntil(() => getReminders().length > 0);
});

function getReminders() {
  return device.services.notifications.items;
}

/** Counted from the first due time, on the device's clock. */
function getReminderMinutes() {
  const firstDueMs = Date.parse(schedule.validFrom);
  return getReminders().map(({ deviceTime }) => Math.round((deviceTime - firstDueMs) / 60_000));
}

async function waitForReminderChange(causeChange) {
  const previousReminders = getReminders();
  await causeChange();
  await waitUntil(() => getReminders() !== previousReminders);
}

function enqueuePatrolStart() {
  return device.stores.outbox.enqueueAction(
    buildStartPatrolAction(randomUUID(), route, device.getTimestamp())
  );
}

test('a clock-in schedules a due and an overdue reminder for each of 16 hours', () => {
  expect(getReminders().map(({ title }) => title)).toEqual([
    ...Array(16).fill('Round due: Night perimeter'),
    ...Array(16).fill('Round overdue: Night perimeter'),
  ]);
  expect(getReminderMinutes()).toEqual(expect.arrayContaining([0, 15, 900, 915]));
});

test("a lower maxShiftHours keeps an open shift's reminders", async () => {
  await fixture.supervisor.patch(`/sites/${fixture.site.id}`, { maxShiftHours: 8 });
  await device.syncWithServer();

  await waitForReminderChange(device.services.appLifecycle.emitForeground);

  expect(device.stores.session.getSite().maxShiftHours).toBe(8);
  expect(getReminders()).toHaveLength(32);
});

test('keeps the earliest 64 due reminders', async () => {
  const lobbyRoute = await createRouteWithCheckpoints(fixture, { name: 'Lobby' });

  await waitForReminderChange(() => scheduleRoute(fixture, lobbyRoute, 12, { intervalMin: 15 }));

  expect(getReminders().filter(({ title }) => title.startsWith('Round due'))).toHaveLength(64);
  expect(getReminders()).toHaveLength(64);
  expect(getReminderMinutes()[0]).toBe(0);
});

test("a colleague's patrol cancels the reminders of its due time", async () => {
  await waitForReminderChange(() =>
    fixture.supervisor.post('/patrol-sessions', { routeId: route.id })
  );

  expect(Math.min(...getReminderMinutes())).toBe(60);
});

test('an unsent patrol cancels the reminders of its due time', async () => {
  device.goOffline();

  await waitForReminderChange(enqueuePatrolStart);

  expect(Math.min(...getReminderMinutes())).toBe(60);
});

test('an unsent clock-out cancels every reminder', async () => {
  device.goOffline();
  const body = { kind: 'out', at: device.getTimestamp(), ...buildPosition(fixture.site) };

  await waitForReminderChange(() =>
    device.stores.outbox.enqueueAction(buildCreateTimeEntryAction(randomUUID(), body))
  );

  expect(getReminders()).toEqual([]);
});

test('a sign-out cancels every reminder', async () => {
  await waitForReminderChange(() => device.stores.session.signOut());

  expect(getReminders()).toEqual([]);
});

test("a locked guard's reminders remain while an off-shift user is active", async () => {
  await device.lockSession();
  await device.signIn(fixture.supervisor);

  await waitForReminderChange(device.services.appLifecycle.emitForeground);

  expect(getReminders()).toHaveLength(32);
});

test('an offline launch schedules the reminders from storage', async () => {
  await device.stores.cache.saveCache();
  device.goOffline();
  await device.restartApp();

  await waitForReminderChange(() =>
    addCleanup(startPatrolReminders(device.services, device.stores))
  );

  expect(getReminders()).toHaveLength(32);
});

test('a device clock that is 30 minutes ahead gets times that are 30 minutes later', async () => {
  device.clockOffsetMs = 30 * 60_000;

  await device.syncWithServer();

  await waitUntil(() => getReminderMinutes()[0] === 30);
  expect(getReminderMinutes().slice(0, 3)).toEqual([30, 90, 150]);
});

test('an SOS cancels the reminders of the next 2 hours', async () => {
  device.services.permissions.deniedNames.add('location');

  await waitForReminderChange(() => device.stores.raiseSos());

  expect(Math.min(...getReminderMinutes())).toBe(120);
});
