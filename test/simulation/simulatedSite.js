import { createAccount, createStaffedSite } from '../../dev/localServer/apiSession';
import { TestDevice } from '../support/TestDevice';
import { createFakeLocation } from '../support/fakeLocation';
import { sharedServer } from '../support/testServers';

export const DEVICE_INDEXES = [0, 1, 2];

/** A TestDevice whose `clock` is frozen during a step, and which starts no scheduled pull. */
async function startSimulatedDevice(user) {
  const clock = { timeMs: Date.now(), offsetMs: 0 };
  const getDeviceTime = () => clock.timeMs + clock.offsetMs;
  const location = createFakeLocation({ lat: 3.15, lng: 101.7 });
  const device = await TestDevice.startDevice(sharedServer, user, { getDeviceTime, location });
  device.services.appLifecycle.isInForeground = () => false;
  return Object.assign(device, { clock });
}

/** A new site on the real server, with two guards' devices and a supervisor's. */
export async function startSimulatedSite() {
  const { site, guard, supervisor, admin } = await createStaffedSite(sharedServer.baseUrl);
  const otherGuard = await createAccount(admin, 'guard', [site.id]);
  const offDutyGuard = await createAccount(admin, 'guard', [site.id]);
  const devices = await Promise.all([guard, otherGuard, supervisor].map(startSimulatedDevice));
  return { site, supervisor, guards: [guard, otherGuard, offDutyGuard], devices };
}

export function getUser(device) {
  return device.stores.session.getState().user;
}
