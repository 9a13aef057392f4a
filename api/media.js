// 400 kB takes about a minute on a 2G connection.
export const UPLOAD_TIMEOUT_MS = 120_000;

/**
 * @param {{id?: string, incidentId?: string, timeEntryId?: string, queuedAt?: string, file: object}} parts
 *   `file` is the result of `services.photos.createUploadPart`.
 * @returns {Promise<import('./schema').Media>}
 */
export async function uploadMedia(client, parts, requestOptions) {
  const formData = new FormData();
  for (const [name, value] of Object.entries(parts)) formData.append(name, value);
  const { data } = await client.postForm('/media', formData, {
    ...requestOptions,
    timeout: UPLOAD_TIMEOUT_MS,
  });
  return data;
}

/** Treats a 404 as success, so a retry needs no idempotency key. */
export async function deleteMedia(client, id, requestOptions) {
  try {
    await client.delete(`/media/${id}`, requestOptions);
  } catch (error) {
    if (error.status !== 404) throw error;
  }
}
