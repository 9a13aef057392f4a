import { DAY_MS, MINUTE_MS } from '@gatebook/domain/time';

import { parkingRuleCollection } from '../../caching/parkingRuleQueries';
import { visitCollection } from '../../caching/visitQueries';
import { buildCarParkingRule, SAMPLE_CAR } from '../../dev/sampleData/visitBuilders';
import { buildCheckOutAction, buildUpdateVisitAction } from '../../offline/visitActions';
import { TestDevice } from '../support/TestDevice';
import { createResponseDelay, FAULTS } from '../support/faultProxy';
import { setUpServer } from '../support/testServers';
import { listServerVisits, submitWalkIn } from '../support/visitActionSteps';
import { waitUntil } from '../support/waitUntil';

const fixture = setUpServer();
let device;
beforeEach(async () => {
  device = await TestDevice.startDevice(fixture.server, fixture.guard);
});

test('a walk-in whose response is lost creates one visit after the retry', async () => {
  device.failQueuedWrites(FAULTS.lostResponse);
  await submitWalkIn(device, 'Jonas Berg');

  await device.goOnline();

  expect(device.getActions()).toEqual([]);
  expect(await listServerVisits(fixture.guard)).toHaveLength(1);
});

test('an edit whose response is lost is dequeued when it is retried after the visit is deleted', async () => {
  const { record: visit } = await submitWalkIn(device, 'Jonas Berg');
  device.failQueuedWrites(FAULTS.lostResponse);
  await device.submitAction(buildUpdateVisitAction(visit, { destination: 'Dock 2' }));
  await fixture.guard.post(`/visits/${visit.id}/check-out`, {});
  await fixture.supervisor.delete(`/visits/${visit.id}`);

  await device.goOnline();

  expect(device.getActions()).toEqual([]);
  expect(device.getVisibleRecords(visitCollection)).toEqual([]);
});

test('an action in flight when the app is killed is sent once after the restart', async () => {
  const delay = createResponseDelay();
  device.failQueuedWrites(delay.fault);
  await submitWalkIn(device, 'Jonas Berg');
  await waitUntil(() => delay.responseCount === 1);
  device.failQueuedWrites(FAULTS.none);

  await device.restartApp();
  await device.waitUntilQueueIsEmpty();

  expect(await listServerVisits(fixture.guard)).toHaveLength(1);
});

test("a visit recorded offline keeps the device's timestamps and parking rule version", async () => {
  const { supervisor, site, guard } = fixture;
  const { id: ruleId } = await supervisor.post('/parking-rules', buildCarParkingRule(site));
  await device.syncWithServer();
  device.goOffline();
  device.clockOffsetMs = -DAY_MS;
  await submitWalkIn(device, 'Noemí Díaz', { vehicle: SAMPLE_CAR });
  device.clockOffsetMs += 130 * MINUTE_MS;
  const [visit] = device.getVisibleRecords(visitCollection);
  const [rule] = device.getVisibleRecords(parkingRuleCollection);
  const checkOutAt = device.getTimestamp();
  await device.submitAction(buildCheckOutAction(visit, checkOutAt, rule));
  await supervisor.patch(`/parking-rules/${ruleId}`, { ratePerHourMinor: 3000 });

  device.clockOffsetMs = 0;
  await device.goOnline();

  expect(await listServerVisits(guard)).toMatchObject([
    { checkInAt: visit.checkInAt, checkOutAt, parkingFeeMinor: 6000 },
  ]);
});

test('actions keep their order when the device clock moves back', async () => {
  const { record: visit } = await submitWalkIn(device, 'Jonas Berg');
  device.goOffline();
  await device.submitAction(buildUpdateVisitAction(visit, { destination: 'First' }));
  device.clockOffsetMs = -DAY_MS;
  await device.submitAction(buildUpdateVisitAction(visit, { destination: 'Second' }));
  await device.restartApp();

  await device.goOnline();

  expect(await listServerVisits(fixture.guard)).toMatchObject([{ destination: 'Second' }]);
});

test.each(['lostRequest', 'serverError', 'rateLimit', 'captivePortal', 'proxyRejection'])(
  'the fault %s leaves the action pending and increments attempts',
  async (faultName) => {
    device.failQueuedWrites(FAULTS[faultName]);

    const actionResult = await submitWalkIn(device, 'Jonas Berg');

    expect(actionResult).toEqual({ status: 'queued' });
    expect(device.getActions()).toMatchObject([{ status: 'pending', attempts: 1 }]);
  }
);

test('the backoff timer retries without any other trigger', async () => {
  device.failQueuedWrites(FAULTS.rateLimit);
  await submitWalkIn(device, 'Jonas Berg');

  device.failQueuedWrites(FAULTS.none);
  await device.waitUntilQueueIsEmpty();

  expect(await listServerVisits(fixture.guard)).toHaveLength(1);
});

test("restores the server's clock offset after an offline restart", async () => {
  device.clockOffsetMs = DAY_MS;
  await device.syncWithServer();
  device.goOffline();

  await device.restartApp();

  expect(Math.abs(Date.parse(device.getTimestamp()) - Date.now())).toBeLessThan(MINUTE_MS);
});
