/**
 * @param {import('./schema').operations['listVisitors']['parameters']['query']} params
 * @returns {Promise<import('./schema').VisitorPage>}
 */
export async function listVisitors(client, params) {
  const { data } = await client.get('/visitors', { params });
  return data;
}

/** @returns {Promise<import('./schema').VisitorProfile>} */
export async function getVisitor(client, id) {
  const { data } = await client.get(`/visitors/${id}`);
  return data;
}

/**
 * @param {import('./schema').NewVisitor} visitor
 * @returns {Promise<import('./schema').VisitorProfile>}
 */
export async function createVisitor(client, visitor) {
  const { data } = await client.post('/visitors', visitor);
  return data;
}

/**
 * @param {import('./schema').VisitorChanges} changes
 * @returns {Promise<import('./schema').VisitorProfile>}
 */
export async function updateVisitor(client, id, changes) {
  const { data } = await client.patch(`/visitors/${id}`, changes);
  return data;
}

export async function deleteVisitor(client, id) {
  await client.delete(`/visitors/${id}`);
}

/** @returns {Promise<import('./schema').VisitorProfile>} */
export async function mergeVisitors(client, id, duplicateId) {
  const { data } = await client.post(`/visitors/${id}/merge`, { duplicateId });
  return data;
}

/** @returns {Promise<import('./schema').ErasurePreview>} */
export async function previewVisitorErasure(client, id, otherVisitorIds) {
  const params = { otherVisitorIds: otherVisitorIds.join() || undefined };
  const { data } = await client.get(`/visitors/${id}/erasure-preview`, { params });
  return data;
}

/**
 * @param {import('./schema').VisitorRecordSelection} selection
 * @returns {Promise<import('./schema').VisitorProfile>}
 */
export async function eraseVisitor(client, id, selection) {
  const { data } = await client.post(`/visitors/${id}/erase`, selection);
  return data;
}

/**
 * @param {import('./schema').VisitorRecordSelection} selection
 * @returns {Promise<import('./schema').VisitorExport>}
 */
export async function exportVisitor(client, id, selection) {
  const { data } = await client.post(`/visitors/${id}/export`, selection);
  return data;
}
