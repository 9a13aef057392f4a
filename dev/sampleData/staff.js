import { randomUUID } from 'node:crypto';

import { openApiSession } from '../localServer/apiSession.js';

/** Reports a new device, on which `user` has a session of its own. Returns the device's ID. */
export async function createSampleDevice(user, fields) {
  const deviceId = randomUUID();
  const session = await openApiSession(user.baseUrl, user.email);
  await session.post(`/devices/${deviceId}/report`, {
    siteId: user.siteIds[0],
    defaultName: 'Patrol phone',
    appVersion: '1.0.0',
    unsentCount: 0,
    rejectedCount: 0,
    ...fields,
  });
  return deviceId;
}

export async function seedStaffDetails({ guard, supervisor, admin }) {
  await admin.patch(`/users/${guard.id}`, { phone: '+44 7700 900417', employeeNumber: 'G-0417' });
  await admin.patch(`/users/${supervisor.id}`, {
    phone: '+44 7700 900102',
    employeeNumber: 'S-0102',
  });
}

export async function seedDevices({ guard, supervisor }) {
  await createSampleDevice(supervisor, { defaultName: 'Desk tablet' });
  await createSampleDevice(guard, { unsentCount: 3, rejectedCount: 1 });
}
