/**
 * @param {import('./schema').operations['listPatrolSessions']['parameters']['query']} params
 * @returns {Promise<import('./schema').PatrolSessionPage>}
 */
export async function listPatrolSessions(client, params) {
  const { data } = await client.get('/patrol-sessions', { params });
  return data;
}

/** @returns {Promise<import('./schema').PatrolSession>} */
export async function getPatrolSession(client, id) {
  const { data } = await client.get(`/patrol-sessions/${id}`);
  return data;
}

/**
 * @param {import('./schema').PatrolStart} start
 * @returns {Promise<import('./schema').PatrolSession>}
 */
export async function startPatrol(client, start, requestOptions) {
  const { data } = await client.post('/patrol-sessions', start, requestOptions);
  return data;
}

/**
 * @param {import('./schema').NewPatrolScan} scan
 * @returns {Promise<import('./schema').PatrolSession>}
 */
export async function scanCheckpoint(client, id, scan, requestOptions) {
  const { data } = await client.post(`/patrol-sessions/${id}/scans`, scan, requestOptions);
  return data;
}

/**
 * @param {import('./schema').PatrolEnd} end
 * @returns {Promise<import('./schema').PatrolSession>}
 */
export async function endPatrol(client, id, end, requestOptions) {
  const { data } = await client.post(`/patrol-sessions/${id}/end`, end, requestOptions);
  return data;
}

/**
 * @param {import('./schema').PatrolScanAddition} addition
 * @returns {Promise<import('./schema').PatrolSession>}
 */
export async function addPatrolScan(client, id, addition) {
  const { data } = await client.post(`/patrol-sessions/${id}/add-scan`, addition);
  return data;
}

/**
 * @param {import('./schema').PatrolScanRemoval} removal
 * @returns {Promise<import('./schema').PatrolSession>}
 */
export async function removePatrolScan(client, id, removal) {
  const { data } = await client.post(`/patrol-sessions/${id}/remove-scan`, removal);
  return data;
}

/** @param {import('./schema').operations['deletePatrolSession']['parameters']['query']} params */
export async function deletePatrolSession(client, id, params) {
  await client.delete(`/patrol-sessions/${id}`, { params });
}
