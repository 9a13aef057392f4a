import { randomUUID } from 'node:crypto';

import { getSuccessBody } from './fixtures.js';

export function buildDeviceReport(user, fields) {
  return {
    siteId: user.siteIds[0],
    defaultName: 'Galaxy Tab A9',
    appVersion: '1.1.0',
    unsentCount: 0,
    rejectedCount: 0,
    ...fields,
  };
}

/** Reports a new device, or the one with `id`, with the token of `user`. Returns `{id}`. */
export async function reportDevice(user, { id = randomUUID(), ...fields } = {}) {
  await getSuccessBody(user.post(`/devices/${id}/report`, buildDeviceReport(user, fields)));
  return { id };
}
