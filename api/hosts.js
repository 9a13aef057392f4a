/**
 * @param {import('./schema').NewHost} host
 * @returns {Promise<import('./schema').Host>}
 */
export async function createHost(client, host) {
  const { data } = await client.post('/hosts', host);
  return data;
}

/**
 * @param {import('./schema').HostChanges} changes
 * @returns {Promise<import('./schema').Host>}
 */
export async function updateHost(client, id, changes) {
  const { data } = await client.patch(`/hosts/${id}`, changes);
  return data;
}

export async function deleteHost(client, id) {
  await client.delete(`/hosts/${id}`);
}

/**
 * @param {import('./schema').NewHostContactAttempt} attempt
 * @returns {Promise<import('./schema').Visit>}
 */
export async function recordHostContactAttempt(client, visitId, attempt, requestOptions) {
  const path = `/visits/${visitId}/host-contact-attempts`;
  const { data } = await client.post(path, attempt, requestOptions);
  return data;
}
