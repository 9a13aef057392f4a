import { sendDeviceReport } from '../../api/devices';
import { TestDevice } from '../support/TestDevice';
import { setUpServer } from '../support/testServers';
import { listServerVisits, submitWalkIn } from '../support/visitActionSteps';
import { waitUntil } from '../support/waitUntil';

const fixture = setUpServer();
let device, deviceId;

beforeEach(async () => {
  device = await TestDevice.startDevice(fixture.server, fixture.guard);
  deviceId = device.stores.deviceIdentity.getDeviceId();
  // A report with the guard's token would bind it, which the sign-in alone must do.
  await sendDeviceReport(fixture.admin, deviceId, {
    siteId: fixture.site.id,
    defaultName: 'Patrol phone',
    appVersion: '1.1.0',
    unsentCount: 0,
    rejectedCount: 0,
  });
});

function waitUntilSignedOut() {
  return waitUntil(() => device.stores.session.getState().user === null);
}

test('the device ID is the same after a restart', async () => {
  await device.restartApp();

  expect(device.stores.deviceIdentity.getDeviceId()).toBe(deviceId);
});

describe("after a supervisor's sign-out of the device, its queued action", () => {
  beforeEach(async () => {
    device.goOffline();
    await submitWalkIn(device, 'Jonas Berg');
    await fixture.supervisor.post(`/devices/${deviceId}/sign-out`);
    await device.goOnline();
    await waitUntilSignedOut();
  });

  test('stays in the queue', () => {
    expect(device.getActions()).toMatchObject([{ status: 'pending' }]);
  });

  test('is sent when its author signs in again', async () => {
    await device.signIn(fixture.guard);

    expect(await listServerVisits(fixture.supervisor)).toMatchObject([
      { checkInBy: fixture.guard.id },
    ]);
  });
});

test("a supervisor's sign-out of the device also ends its locked sessions", async () => {
  const { session } = device.stores;
  await session.setPin('402817');
  await session.lockSession();
  await device.signIn(fixture.supervisor);

  await fixture.supervisor.post(`/devices/${deviceId}/sign-out`);

  await waitUntil(() => !session.findSession(fixture.guard.id));
  await waitUntilSignedOut();
  expect(session.listSessions()).toEqual([]);
});

test('a deactivation ends the session with its cause', async () => {
  await fixture.admin.patch(`/users/${fixture.guard.id}`, { isActive: false });

  await waitUntilSignedOut();

  expect(device.stores.feedback.getState().message.text).toBe(
    'Your account is deactivated, contact your supervisor'
  );
});
