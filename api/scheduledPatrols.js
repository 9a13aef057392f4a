/** @returns {Promise<import('./schema').ScheduledPatrolPage>} */
export async function listScheduledPatrols(client, params) {
  const { data } = await client.get('/scheduled-patrols', { params });
  return data;
}

/**
 * @param {import('./schema').NewMissedPatrolReason} reason
 * @returns {Promise<import('./schema').MissedPatrolReason>}
 */
export async function createMissedPatrolReason(client, reason, requestOptions) {
  const { data } = await client.post('/missed-patrol-reasons', reason, requestOptions);
  return data;
}

/**
 * @param {import('./schema').MissedPatrolReasonChanges} changes
 * @returns {Promise<import('./schema').MissedPatrolReason>}
 */
export async function updateMissedPatrolReason(client, id, changes) {
  const { data } = await client.patch(`/missed-patrol-reasons/${id}`, changes);
  return data;
}

export async function deleteMissedPatrolReason(client, id) {
  await client.delete(`/missed-patrol-reasons/${id}`);
}
