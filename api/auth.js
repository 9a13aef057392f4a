/**
 * @param {import('./schema').Credentials} credentials
 * @returns {Promise<import('./schema').Session>}
 */
export async function signIn(client, credentials) {
  const { data } = await client.post('/auth/login', credentials);
  return data;
}

export async function signOut(client) {
  await client.post('/auth/logout');
}

/** @returns {Promise<import('./schema').User>} */
export async function getCurrentUser(client) {
  const { data } = await client.get('/auth/me');
  return data;
}

/** @param {import('./schema').PasswordChange} passwords */
export async function changePassword(client, passwords) {
  await client.post('/auth/password', passwords);
}
