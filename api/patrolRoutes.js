/**
 * @param {import('./schema').NewPatrolRoute} route
 * @returns {Promise<import('./schema').PatrolRoute>}
 */
export async function createPatrolRoute(client, route) {
  const { data } = await client.post('/routes', route);
  return data;
}

/**
 * @param {import('./schema').PatrolRouteChanges} changes
 * @returns {Promise<import('./schema').PatrolRoute>}
 */
export async function updatePatrolRoute(client, id, changes) {
  const { data } = await client.patch(`/routes/${id}`, changes);
  return data;
}

export async function deletePatrolRoute(client, id) {
  await client.delete(`/routes/${id}`);
}
