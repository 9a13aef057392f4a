/**
 * @param {import('./schema').operations['listSites']['parameters']['query']} params
 * @returns {Promise<import('./schema').SitePage>}
 */
export async function listSites(client, params) {
  const { data } = await client.get('/sites', { params });
  return data;
}
