/**
 * @param {import('./schema').operations['listTimeEntries']['parameters']['query']} params
 * @returns {Promise<import('./schema').TimeEntryPage>}
 */
export async function listTimeEntries(client, params) {
  const { data } = await client.get('/time-entries', { params });
  return data;
}

/** @returns {Promise<import('./schema').TimeEntrySummaryPage>} */
export async function listLatestTimeEntries(client) {
  const { data } = await client.get('/time-entries/latest');
  return data;
}

/** @returns {Promise<import('./schema').TimeEntry>} */
export async function getTimeEntry(client, id) {
  const { data } = await client.get(`/time-entries/${id}`);
  return data;
}

/**
 * @param {import('./schema').NewTimeEntry} entry
 * @returns {Promise<import('./schema').TimeEntry>}
 */
export async function createTimeEntry(client, entry, requestOptions) {
  const { data } = await client.post('/time-entries', entry, requestOptions);
  return data;
}

/**
 * @param {import('./schema').TimeCorrection} correction
 * @returns {Promise<import('./schema').TimeEntry>}
 */
export async function correctTimeEntry(client, id, correction) {
  const { data } = await client.patch(`/time-entries/${id}`, correction);
  return data;
}

export async function deleteTimeEntry(client, id, reason) {
  await client.delete(`/time-entries/${id}`, { params: { reason } });
}
