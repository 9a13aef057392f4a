/** @returns {Promise<import('./schema').RetentionPolicy>} */
export async function getRetentionPolicy(client, siteId) {
  const { data } = await client.get(`/sites/${siteId}/retention`);
  return data;
}

/**
 * @param {{visitorRetentionDays: ?number, selfieRetentionDays: ?number}} policy
 * @returns {Promise<import('./schema').RetentionPreview>}
 */
export async function previewRetentionPolicy(client, siteId, policy) {
  const { data } = await client.get(`/sites/${siteId}/retention-preview`, { params: policy });
  return data;
}

/**
 * @param {import('./schema').RetentionPolicyChanges} changes
 * @returns {Promise<import('./schema').RetentionPolicy>}
 */
export async function updateRetentionPolicy(client, siteId, changes) {
  const { data } = await client.patch(`/sites/${siteId}/retention`, changes);
  return data;
}
