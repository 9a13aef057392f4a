import { createApiClient } from '../../api/client';

/** The app's own API client, authenticated with `token`. */
export function createUserClient(server, { token } = {}) {
  return createApiClient({ baseUrl: server.baseUrl, getToken: () => token });
}
