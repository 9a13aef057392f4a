/** @returns {Promise<import('./schema').VisitSuggestions>} */
export async function getVisitSuggestions(client, siteId) {
  const { data } = await client.get('/visit-suggestions', { params: { siteId } });
  return data;
}
