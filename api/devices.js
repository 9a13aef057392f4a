/**
 * @param {import('./schema').operations['listDevices']['parameters']['query']} params
 * @returns {Promise<import('./schema').DevicePage>}
 */
export async function listDevices(client, params) {
  const { data } = await client.get('/devices', { params });
  return data;
}

/** @returns {Promise<import('./schema').Device>} */
export async function getDevice(client, id) {
  const { data } = await client.get(`/devices/${id}`);
  return data;
}

/**
 * @param {import('./schema').DeviceChanges} changes
 * @returns {Promise<import('./schema').Device>}
 */
export async function updateDevice(client, id, changes) {
  const { data } = await client.patch(`/devices/${id}`, changes);
  return data;
}

/** @param {import('./schema').DeviceReport} report */
export async function sendDeviceReport(client, id, report) {
  await client.post(`/devices/${id}/report`, report);
}

/** @returns {Promise<import('./schema').Device>} */
export async function signOutDevice(client, id) {
  const { data } = await client.post(`/devices/${id}/sign-out`);
  return data;
}
