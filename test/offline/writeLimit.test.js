import { listSiteItems } from '../../dev/localServer/apiSession';
import { TestDevice } from '../support/TestDevice';
import { createWriteLimitFault, FAULTS } from '../support/faultProxy';
import { setUpServer } from '../support/testServers';
import { listServerVisits, submitWalkIn } from '../support/visitActionSteps';

const fixture = setUpServer();

/** Only the first attempt gets a 429, so the walk-in stays queued only while its author is paused. */
async function startDeviceWithPausedGuard(retryAfterSeconds) {
  const device = await TestDevice.startDevice(fixture.server, fixture.guard);
  device.failQueuedWrites(createWriteLimitFault(retryAfterSeconds));
  await submitWalkIn(device, 'Ana Lund');
  device.failQueuedWrites(FAULTS.none);
  return device;
}

async function listVisitorNames() {
  return (await listServerVisits(fixture.supervisor)).map(({ visitor }) => visitor.fullName);
}

test("sends another user's action while an author is paused", async () => {
  const device = await startDeviceWithPausedGuard(3600);
  await device.lockSession();
  await device.signIn(fixture.supervisor);

  await submitWalkIn(device, 'Jonas Berg');
  await device.syncWithServer();

  expect(await listVisitorNames()).toEqual(['Jonas Berg']);
  expect(device.getActions()).toMatchObject([{ status: 'pending', attempts: 1 }]);
});

test("sends a paused author's SOS", async () => {
  const device = await startDeviceWithPausedGuard(3600);

  await device.stores.raiseSos();
  await device.syncWithServer();

  expect(await listSiteItems(fixture.supervisor, '/alerts')).toMatchObject([{ type: 'sos' }]);
});

test("sends a paused author's roll call", async () => {
  const device = await startDeviceWithPausedGuard(3600);

  await device.stores.rollCalls.startRollCall({}, []);
  await device.syncWithServer();

  expect(await listSiteItems(fixture.supervisor, '/roll-calls')).toHaveLength(1);
});

test('resumes after Retry-After', async () => {
  const device = await startDeviceWithPausedGuard(1);

  await device.waitUntilQueueIsEmpty();

  expect(await listVisitorNames()).toEqual(['Ana Lund']);
});
