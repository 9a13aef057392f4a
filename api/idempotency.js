/**
 * Returns `addIdempotencyKeys(client)`, which wraps an API client. Each JSON write gets a new
 * Idempotency-Key, except that a retry of the last failed write has the same key as that write.
 */
export function createIdempotencyScope(createId) {
  let lastWrite = null;

  async function sendWrite(client, config) {
    const fingerprint = JSON.stringify([config.method, config.url, config.params, config.data]);
    if (fingerprint !== lastWrite?.fingerprint) lastWrite = { fingerprint, key: createId() };
    const headers = { ...config.headers, 'Idempotency-Key': lastWrite.key };
    const response = await client.request({ ...config, headers });
    lastWrite = null;
    return response;
  }

  return function addIdempotencyKeys(client) {
    return {
      get: client.get,
      postForm: client.postForm,
      post: (url, data, config) => sendWrite(client, { ...config, method: 'post', url, data }),
      patch: (url, data, config) => sendWrite(client, { ...config, method: 'patch', url, data }),
      delete: (url, config) => sendWrite(client, { ...config, method: 'delete', url }),
    };
  };
}
