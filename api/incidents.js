/**
 * @param {import('./schema').operations['listIncidents']['parameters']['query']} params
 * @returns {Promise<import('./schema').IncidentPage>}
 */
export async function listIncidents(client, params) {
  const { data } = await client.get('/incidents', { params });
  return data;
}

/** @returns {Promise<import('./schema').Incident>} */
export async function getIncident(client, id) {
  const { data } = await client.get(`/incidents/${id}`);
  return data;
}

/**
 * @param {import('./schema').NewIncident} incident
 * @returns {Promise<import('./schema').Incident>}
 */
export async function createIncident(client, incident, requestOptions) {
  const { data } = await client.post('/incidents', incident, requestOptions);
  return data;
}

/**
 * @param {import('./schema').IncidentChanges} changes
 * @returns {Promise<import('./schema').Incident>}
 */
export async function updateIncident(client, id, changes, requestOptions) {
  const { data } = await client.patch(`/incidents/${id}`, changes, requestOptions);
  return data;
}

/**
 * @param {import('./schema').NewIncidentComment} comment
 * @returns {Promise<import('./schema').Incident | ''>} Empty when the incident has been deleted.
 */
export async function addComment(client, id, comment, requestOptions) {
  const { data } = await client.post(`/incidents/${id}/comments`, comment, requestOptions);
  return data;
}

export async function deleteIncident(client, id, requestOptions) {
  await client.delete(`/incidents/${id}`, requestOptions);
}
