/**
 * @param {import('./schema').operations['listStaffingRules']['parameters']['query']} params
 * @returns {Promise<import('./schema').StaffingRulePage>}
 */
export async function listStaffingRules(client, params) {
  const { data } = await client.get('/staffing-rules', { params });
  return data;
}

/** @returns {Promise<import('./schema').StaffingRule>} */
export async function getStaffingRule(client, id) {
  const { data } = await client.get(`/staffing-rules/${id}`);
  return data;
}

/**
 * @param {import('./schema').NewStaffingRule} rule
 * @returns {Promise<import('./schema').StaffingRule>}
 */
export async function createStaffingRule(client, rule) {
  const { data } = await client.post('/staffing-rules', rule);
  return data;
}

/**
 * @param {import('./schema').StaffingRuleChanges} changes
 * @returns {Promise<import('./schema').StaffingRule>}
 */
export async function updateStaffingRule(client, id, changes) {
  const { data } = await client.patch(`/staffing-rules/${id}`, changes);
  return data;
}

export async function deleteStaffingRule(client, id) {
  await client.delete(`/staffing-rules/${id}`);
}
