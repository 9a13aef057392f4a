/**
 * @param {import('./schema').operations['pullChanges']['parameters']['query']} params
 * @returns {Promise<import('./schema').ChangePage>}
 */
export async function pullChanges(client, params, requestOptions) {
  const { data } = await client.get('/sync', { params, ...requestOptions });
  return data;
}
