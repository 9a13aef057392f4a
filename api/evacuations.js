/**
 * @param {import('./schema').operations['listEvacuations']['parameters']['query']} params
 * @returns {Promise<import('./schema').EvacuationSummaryPage>}
 */
export async function listEvacuations(client, params) {
  const { data } = await client.get('/evacuations', { params });
  return data;
}

/** @returns {Promise<import('./schema').Evacuation>} */
export async function getEvacuation(client, id) {
  const { data } = await client.get(`/evacuations/${id}`);
  return data;
}

/** Moves the roll calls of `evacuationId` into the evacuation `id`. */
export async function mergeEvacuations(client, id, evacuationId) {
  await client.post(`/evacuations/${id}/merge`, { evacuationId });
}
