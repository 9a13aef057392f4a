/**
 * @param {import('./schema').operations['listUsers']['parameters']['query']} params
 * @returns {Promise<import('./schema').UserPage>}
 */
export async function listUsers(client, params) {
  const { data } = await client.get('/users', { params });
  return data;
}

/** @returns {Promise<import('./schema').User>} */
export async function getUser(client, id) {
  const { data } = await client.get(`/users/${id}`);
  return data;
}

/**
 * @param {import('./schema').NewUser} user
 * @returns {Promise<import('./schema').User>}
 */
export async function createUser(client, user) {
  const { data } = await client.post('/users', user);
  return data;
}

/**
 * @param {import('./schema').UserChanges} changes
 * @returns {Promise<import('./schema').User>}
 */
export async function updateUser(client, id, changes) {
  const { data } = await client.patch(`/users/${id}`, changes);
  return data;
}

/** The server only deactivates an account that has signed in, or that a record refers to. */
export async function deleteUser(client, id) {
  await client.delete(`/users/${id}`);
}
