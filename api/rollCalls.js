/**
 * @param {import('./schema').operations['listRollCalls']['parameters']['query']} params
 * @returns {Promise<import('./schema').RollCallSummaryPage>}
 */
export async function listRollCalls(client, params) {
  const { data } = await client.get('/roll-calls', { params });
  return data;
}

/** @returns {Promise<import('./schema').RollCall>} */
export async function getRollCall(client, id) {
  const { data } = await client.get(`/roll-calls/${id}`);
  return data;
}

/** @param {import('./schema').NewRollCall} rollCall */
export async function createRollCall(client, rollCall, requestOptions) {
  await client.post('/roll-calls', rollCall, requestOptions);
}

/** @param {import('./schema').RollCallPeople['people']} people */
export async function addRollCallPeople(client, id, people, requestOptions) {
  await client.post(`/roll-calls/${id}/people`, { people }, requestOptions);
}

/**
 * @param {import('./schema').RollCallFinish} finish
 * @returns {Promise<import('./schema').RollCall>}
 */
export async function finishRollCall(client, id, finish, requestOptions) {
  const { data } = await client.post(`/roll-calls/${id}/finish`, finish, requestOptions);
  return data;
}

export async function deleteRollCall(client, id) {
  await client.delete(`/roll-calls/${id}`);
}
