/**
 * @param {import('./schema').operations['listSiteDirectory']['parameters']['query']} params
 * @returns {Promise<import('./schema').SiteDirectoryEntryPage>}
 */
export async function listSiteDirectory(client, params) {
  const { data } = await client.get('/site-directory', { params });
  return data;
}
