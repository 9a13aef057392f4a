/**
 * @param {import('./schema').operations['listRecurringPasses']['parameters']['query']} params
 * @returns {Promise<import('./schema').RecurringPassPage>}
 */
export async function listRecurringPasses(client, params) {
  const { data } = await client.get('/recurring-passes', { params });
  return data;
}

/** @returns {Promise<import('./schema').RecurringPass>} */
export async function getRecurringPass(client, id) {
  const { data } = await client.get(`/recurring-passes/${id}`);
  return data;
}

/**
 * @param {import('./schema').NewRecurringPass} pass
 * @returns {Promise<import('./schema').RecurringPass>}
 */
export async function createRecurringPass(client, pass, requestOptions) {
  const { data } = await client.post('/recurring-passes', pass, requestOptions);
  return data;
}

/**
 * @param {import('./schema').RecurringPassChanges} changes
 * @returns {Promise<import('./schema').RecurringPass>}
 */
export async function updateRecurringPass(client, id, changes, requestOptions) {
  const { data } = await client.patch(`/recurring-passes/${id}`, changes, requestOptions);
  return data;
}

/** @returns {Promise<import('./schema').RecurringPass>} */
export async function revokeRecurringPass(client, id, requestOptions) {
  const { data } = await client.post(`/recurring-passes/${id}/revoke`, undefined, requestOptions);
  return data;
}

export async function deleteRecurringPass(client, id, requestOptions) {
  await client.delete(`/recurring-passes/${id}`, requestOptions);
}
