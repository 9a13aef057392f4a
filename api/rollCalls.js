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

/** @param {import('./schema').RollCallFinish} finish */
export async function finishRollCall(client, id, finish, requestOptions) {
  await client.post(`/roll-calls/${id}/finish`, finish, requestOptions);
}

/** @param {import('./schema').RollCallExport} rollCallExport */
export async function recordRollCallExport(client, rollCallExport, requestOptions) {
  await client.post('/roll-call-exports', rollCallExport, requestOptions);
}

export async function separateRollCall(client, id) {
  await client.post(`/roll-calls/${id}/separate`);
}

export async function deleteRollCall(client, id) {
  await client.delete(`/roll-calls/${id}`);
}
