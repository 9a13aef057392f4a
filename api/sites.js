/**
 * @param {import('./schema').operations['listSites']['parameters']['query']} params
 * @returns {Promise<import('./schema').SitePage>}
 */
export async function listSites(client, params) {
  const { data } = await client.get('/sites', { params });
  return data;
}

/**
 * @param {import('./schema').NewSite} site
 * @returns {Promise<import('./schema').Site>}
 */
export async function createSite(client, site) {
  const { data } = await client.post('/sites', site);
  return data;
}

/**
 * @param {import('./schema').SiteChanges} changes
 * @returns {Promise<import('./schema').Site>}
 */
export async function updateSite(client, id, changes) {
  const { data } = await client.patch(`/sites/${id}`, changes);
  return data;
}

export async function deleteSite(client, id) {
  await client.delete(`/sites/${id}`);
}
