import { UPLOAD_TIMEOUT_MS } from './media';

/** @returns {Promise<import('./schema').Organisation>} */
export async function getOrganisation(client) {
  const { data } = await client.get('/organisation');
  return data;
}

/**
 * @param {import('./schema').OrganisationChanges} changes
 * @returns {Promise<import('./schema').Organisation>}
 */
export async function updateOrganisation(client, changes) {
  const { data } = await client.patch('/organisation', changes);
  return data;
}

/**
 * @param filePart The `uploadPart` of a file from `services.documentPicker`.
 * @returns {Promise<import('./schema').Organisation>}
 */
export async function uploadOrganisationLogo(client, filePart) {
  const body = new FormData();
  body.append('file', filePart);
  const { data } = await client.postForm('/organisation/logo', body, {
    timeout: UPLOAD_TIMEOUT_MS,
  });
  return data;
}

export async function deleteOrganisationLogo(client) {
  await client.delete('/organisation/logo');
}
