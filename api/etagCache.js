const MAX_ENTRY_COUNT = 50;

/** Makes `client` revalidate its GET requests, and answer a 304 with the body that it last saw. */
export function enableEtagCache(client) {
  const entries = new Map();

  client.interceptors.request.use((config) => {
    const etagEntry = config.method === 'get' && entries.get(client.getUri(config));
    if (etagEntry) config.headers.set('If-None-Match', etagEntry.etag);
    return { ...config, etagEntry };
  });

  client.interceptors.response.use((response) => {
    const { config, status, headers } = response;
    const data = status === 304 ? config.etagEntry.data : response.data;
    if (config.method === 'get' && headers.etag) {
      // A Map iterates in insertion order, so its first key is the least recently used.
      const uri = client.getUri(config);
      entries.delete(uri);
      entries.set(uri, { etag: headers.etag, data });
      if (entries.size > MAX_ENTRY_COUNT) entries.delete(entries.keys().next().value);
    }
    return { ...response, data };
  });
}
