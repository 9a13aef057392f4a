/** @returns {Promise<import('./schema').SiteStatusList>} */
export async function listSiteStatuses(client) {
  const { data } = await client.get('/site-statuses');
  return data;
}
