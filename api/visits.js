/**
 * @param {import('./schema').operations['listVisits']['parameters']['query']} params
 * @returns {Promise<import('./schema').VisitPage>}
 */
export async function listVisits(client, params) {
  const { data } = await client.get('/visits', { params });
  return data;
}

/** @returns {Promise<import('./schema').Visit>} */
export async function getVisit(client, id) {
  const { data } = await client.get(`/visits/${id}`);
  return data;
}

/**
 * @param {import('./schema').NewVisit} visit
 * @returns {Promise<import('./schema').Visit>}
 */
export async function createVisit(client, visit, requestOptions) {
  const { data } = await client.post('/visits', visit, requestOptions);
  return data;
}

/**
 * @param {import('./schema').VisitChanges} changes
 * @returns {Promise<import('./schema').Visit>}
 */
export async function updateVisit(client, id, changes, requestOptions) {
  const { data } = await client.patch(`/visits/${id}`, changes, requestOptions);
  return data;
}

/**
 * @param {import('./schema').CheckIn} checkIn
 * @returns {Promise<import('./schema').Visit>}
 */
export async function checkInVisit(client, id, checkIn, requestOptions) {
  const { data } = await client.post(`/visits/${id}/check-in`, checkIn, requestOptions);
  return data;
}

/**
 * @param {import('./schema').DelayedCheckIn} delayedCheckIn
 * @returns {Promise<import('./schema').Visit>}
 */
export async function recordDelayedCheckIn(client, delayedCheckIn, requestOptions) {
  const { data } = await client.post('/visits/delayed-check-ins', delayedCheckIn, requestOptions);
  return data;
}

/**
 * @param {import('./schema').CheckOut} checkOut
 * @returns {Promise<import('./schema').Visit>}
 */
export async function checkOutVisit(client, id, checkOut, requestOptions) {
  const { data } = await client.post(`/visits/${id}/check-out`, checkOut, requestOptions);
  return data;
}

/**
 * @param {import('./schema').VisitCorrection} correction
 * @returns {Promise<import('./schema').Visit>}
 */
export async function correctVisit(client, id, correction) {
  const { data } = await client.post(`/visits/${id}/correct`, correction);
  return data;
}

/** @returns {Promise<import('./schema').Visit>} */
export async function cancelVisit(client, id, requestOptions) {
  const { data } = await client.post(`/visits/${id}/cancel`, {}, requestOptions);
  return data;
}

export async function deleteVisit(client, id, requestOptions) {
  await client.delete(`/visits/${id}`, requestOptions);
}
