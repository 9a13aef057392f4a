/**
 * @param {import('./schema').operations['listAlerts']['parameters']['query']} params
 * @returns {Promise<import('./schema').AlertPage>}
 */
export async function listAlerts(client, params) {
  const { data } = await client.get('/alerts', { params });
  return data;
}

/** @returns {Promise<import('./schema').Alert>} */
export async function getAlert(client, id) {
  const { data } = await client.get(`/alerts/${id}`);
  return data;
}

/** @param {import('./schema').NewAlert} body */
export async function raiseSos(client, body, requestOptions) {
  const { data } = await client.post('/alerts', body, requestOptions);
  return data;
}

/**
 * @param {'location' | 'safe' | 'acknowledge' | 'resolve'} step
 * @returns {Promise<import('./schema').Alert>}
 */
export async function postAlertStep(client, id, step, body, requestOptions) {
  const { data } = await client.post(`/alerts/${id}/${step}`, body, requestOptions);
  return data;
}
