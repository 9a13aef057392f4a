import { randomUUID } from 'node:crypto';

import { patrolSessionCollection } from '../../caching/patrolQueries';
import {
  createRouteWithCheckpoints,
  fetchPatrolSessions,
} from '../../dev/sampleData/patrolBuilders';
import { addMinutesToNow } from '../../dev/sampleData/time';
import {
  buildEndPatrolAction,
  buildScanAction,
  buildStartPatrolAction,
  buildUnverifiedScanAction,
} from '../../offline/patrolActions';
import { TestDevice } from '../support/TestDevice';
import { FAULTS } from '../support/faultProxy';
import { setUpServer } from '../support/testServers';

const DAY_MINUTES = 1440;

const fixture = setUpServer();
let device;
let route;
beforeEach(async () => {
  route = await createRouteWithCheckpoints(fixture);
  device = await TestDevice.startDevice(fixture.server, fixture.guard);
});

/** @param {number} minute Counted from the patrol's start, which is one day ago. */
function getPatrolTimestamp(minute) {
  return addMinutesToNow(minute - DAY_MINUTES);
}

function getVisibleSession() {
  return device.getVisibleRecords(patrolSessionCollection)[0];
}

function enqueueAction(actionInput) {
  return device.stores.outbox.enqueueAction(actionInput);
}

function startPatrol() {
  return enqueueAction(buildStartPatrolAction(randomUUID(), route, getPatrolTimestamp(0)));
}

function scanCheckpoint(index, minute) {
  const scan = { qrValue: route.qrValues[index], scannedAt: getPatrolTimestamp(minute) };
  return enqueueAction(buildScanAction(getVisibleSession(), route.checkpoints[index], scan));
}

function endPatrol(minute) {
  return enqueueAction(buildEndPatrolAction(getVisibleSession(), getPatrolTimestamp(minute)));
}

async function finishPatrol() {
  for (const index of [0, 1, 2]) await scanCheckpoint(index, 20);
  await endPatrol(21);
}

async function startPatrolAndGoOffline() {
  await startPatrol();
  await device.syncWithServer();
  device.goOffline();
}

function endPatrolAsSupervisor(minute) {
  return fixture.supervisor.post(`/patrol-sessions/${getVisibleSession().id}/end`, {
    endedAt: getPatrolTimestamp(minute),
    reason: 'No answer on the radio',
  });
}

async function fetchStatuses() {
  return (await fetchPatrolSessions(fixture.supervisor)).map((session) => session.status);
}

test('an offline patrol with a restart between scans is completed_on_time when sent a day later', async () => {
  device.goOffline();
  await startPatrol();
  await scanCheckpoint(0, 5);
  await device.restartApp();
  await scanCheckpoint(1, 12);
  await scanCheckpoint(2, 20);
  await endPatrol(21);

  await device.goOnline();

  expect(await fetchStatuses()).toEqual(['completed_on_time']);
});

test('a patrol whose responses are lost creates one session', async () => {
  device.failQueuedWrites(FAULTS.lostResponse);
  await startPatrol();
  await finishPatrol();
  await device.syncWithServer();

  await device.goOnline();

  expect(await fetchStatuses()).toEqual(['completed_on_time']);
});

test("a queued session keeps its route after the device has loaded the route's deletion", async () => {
  device.failQueuedWrites(FAULTS.lostRequest);
  await startPatrol();
  await fixture.supervisor.delete(`/routes/${route.id}`);

  await device.syncWithServer();

  expect(getVisibleSession()).toMatchObject({ isPending: true, checkpoints: route.checkpoints });
});

test('a queued patrol is completed_on_time after its route is shortened and a QR value is replaced', async () => {
  device.goOffline();
  await startPatrol();
  await finishPatrol();
  await fixture.supervisor.patch(`/routes/${route.id}`, { maxDurationMin: 5 });
  await fixture.supervisor.post(`/checkpoints/${route.checkpointIds[0]}/regenerate-qr-value`, {});

  await device.goOnline();

  expect(await fetchStatuses()).toEqual(['completed_on_time']);
});

describe('an offline patrol with an unverified scan of its first checkpoint', () => {
  async function sendOfflinePatrol(qrValue) {
    await startPatrol();
    const scan = { qrValue, scannedAt: getPatrolTimestamp(5) };
    await enqueueAction(buildUnverifiedScanAction(getVisibleSession(), scan));
    for (const index of [1, 2]) await scanCheckpoint(index, 20);
    await endPatrol(21);
    await device.goOnline();
  }

  beforeEach(() => device.goOffline());

  test('is completed_on_time when the QR value is that of a new label', async () => {
    const path = `/checkpoints/${route.checkpointIds[0]}/regenerate-qr-value`;
    const { qrValue } = await fixture.supervisor.post(path, {});

    await sendOfflinePatrol(qrValue);

    expect(await fetchStatuses()).toEqual(['completed_on_time']);
  });

  test('is incomplete, without a rejected action, when the QR value is unknown', async () => {
    await sendOfflinePatrol('PARCEL-88213');

    expect(await fetchStatuses()).toEqual(['incomplete']);
    expect(device.getActions()).toEqual([]);
  });
});

test("scans queued before a supervisor's end are accepted", async () => {
  await startPatrolAndGoOffline();
  await finishPatrol();
  await endPatrolAsSupervisor(60);

  await device.goOnline();

  expect(await fetchStatuses()).toEqual(['completed_on_time']);
});

test('a queued patrol does not end a newer session from another device', async () => {
  device.goOffline();
  await startPatrol();
  await finishPatrol();
  await fixture.guard.post('/patrol-sessions', { routeId: route.id });

  await device.goOnline();

  expect(await fetchStatuses()).toEqual(['in_progress', 'completed_on_time']);
});

test("a scan made after a supervisor's end is stored and flagged", async () => {
  await startPatrolAndGoOffline();
  await endPatrolAsSupervisor(40);
  await scanCheckpoint(0, 45);

  await device.goOnline();

  expect(device.getActions()).toEqual([]);
  expect(await fetchPatrolSessions(fixture.supervisor)).toMatchObject([
    { scans: [{ checkpointId: route.checkpointIds[0] }], flags: ['scan_after_end'] },
  ]);
});
