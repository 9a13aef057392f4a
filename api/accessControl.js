/** @returns {Promise<import('./schema').AccessControlSecret>} */
export async function getAccessControlSecret(client, siteId) {
  const { data } = await client.get(`/sites/${siteId}/access-control/secret`);
  return data;
}

/** @returns {Promise<import('./schema').AccessControlSecret>} */
export async function replaceAccessControlSecret(client, siteId) {
  const { data } = await client.post(`/sites/${siteId}/access-control/secret`);
  return data;
}

/** @returns {Promise<import('./schema').AccessControlTestResult>} */
export async function sendAccessControlTestEvent(client, siteId) {
  const { data } = await client.post(`/sites/${siteId}/access-control/test`);
  return data;
}
