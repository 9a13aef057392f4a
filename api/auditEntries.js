/**
 * @param {import('./schema').operations['listAuditEntries']['parameters']['query']} params
 * @returns {Promise<import('./schema').AuditEntryPage>}
 */
export async function listAuditEntries(client, params) {
  const { data } = await client.get('/audit-entries', { params });
  return data;
}
