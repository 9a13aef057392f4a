/**
 * @param {import('./schema').NewParkingRule} rule
 * @returns {Promise<import('./schema').ParkingRule>}
 */
export async function createParkingRule(client, rule) {
  const { data } = await client.post('/parking-rules', rule);
  return data;
}

/**
 * @param {import('./schema').ParkingRuleChanges} changes
 * @returns {Promise<import('./schema').ParkingRule>}
 */
export async function updateParkingRule(client, id, changes) {
  const { data } = await client.patch(`/parking-rules/${id}`, changes);
  return data;
}

export async function deleteParkingRule(client, id) {
  await client.delete(`/parking-rules/${id}`);
}
