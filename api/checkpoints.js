/**
 * @param {import('./schema').operations['listCheckpoints']['parameters']['query']} params
 * @returns {Promise<import('./schema').CheckpointPage>}
 */
export async function listCheckpoints(client, params) {
  const { data } = await client.get('/checkpoints', { params });
  return data;
}

/** @returns {Promise<import('./schema').Checkpoint>} */
export async function getCheckpoint(client, id) {
  const { data } = await client.get(`/checkpoints/${id}`);
  return data;
}

/**
 * @param {import('./schema').NewCheckpoint} checkpoint
 * @returns {Promise<import('./schema').Checkpoint>}
 */
export async function createCheckpoint(client, checkpoint) {
  const { data } = await client.post('/checkpoints', checkpoint);
  return data;
}

/**
 * @param {import('./schema').CheckpointChanges} changes
 * @returns {Promise<import('./schema').Checkpoint>}
 */
export async function updateCheckpoint(client, id, changes) {
  const { data } = await client.patch(`/checkpoints/${id}`, changes);
  return data;
}

/** @returns {Promise<import('./schema').Checkpoint>} */
export async function regenerateQrValue(client, id) {
  const { data } = await client.post(`/checkpoints/${id}/regenerate-qr-value`, {});
  return data;
}

export async function deleteCheckpoint(client, id) {
  await client.delete(`/checkpoints/${id}`);
}
