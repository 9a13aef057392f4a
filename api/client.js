import { create as createHttpClient } from 'axios';

import { RequestError } from './RequestError';

export const REQUEST_TIMEOUT_MS = 10_000;

/** False for the HTML response of a captive portal or proxy: neither a success nor a rejection. */
function isApiResponse({ status, data }) {
  if (status === 204) return true;
  return status < 300 ? typeof data === 'object' : typeof data?.code === 'string';
}

/**
 * Returns an axios instance whose every failure is a RequestError. The request option
 * `onSiteVersion` receives the site's version after a write that is in the change feed.
 *
 * @param {string} options.baseUrl
 * @param {Record<string, string>} [options.headers] Sent with every request.
 * @param {() => string | undefined} [options.getToken]
 * @param {() => ?string} [options.getDeviceId]
 * @param {(error: RequestError) => void} [options.onUnauthorized] Called for a 401.
 * @param {() => (isReachable: boolean) => void} [options.beginRequest] Called before each request.
 *   The function that it returns is called after that request.
 * @param {(dateHeader: string, roundTripMs: number) => void} [options.onServerDate]
 */
export function createApiClient({
  baseUrl,
  headers: commonHeaders,
  getToken,
  getDeviceId,
  onUnauthorized,
  beginRequest,
  onServerDate,
}) {
  const client = createHttpClient({
    baseURL: baseUrl,
    headers: commonHeaders,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  function failRequest(config, error) {
    if (!config?.signal?.aborted) config?.reportReachability?.(!error.isServerUnavailable);
    if (error.status === 401) onUnauthorized?.(error);
    throw error;
  }

  function handleResponse(response) {
    const { config, status, headers, data } = response;
    if (!isApiResponse(response)) failRequest(config, new RequestError());
    if (headers.date) onServerDate?.(headers.date, Date.now() - config.startTime);
    if (status >= 400) {
      const retryAfterSeconds = Number(headers['retry-after']) || undefined;
      failRequest(config, new RequestError({ ...data, status, retryAfterSeconds }));
    }
    config.reportReachability?.(true);
    if (headers['site-version']) config.onSiteVersion?.(Number(headers['site-version']));
    return response;
  }

  client.interceptors.request.use((config) => {
    const token = getToken?.();
    if (token) config.headers.setAuthorization(`Bearer ${token}`);
    const deviceId = getDeviceId?.();
    if (deviceId) config.headers.set('Device-Id', deviceId);
    return { ...config, startTime: Date.now(), reportReachability: beginRequest?.() };
  });
  client.interceptors.response.use(handleResponse, ({ config }) =>
    failRequest(config, new RequestError())
  );
  return client;
}
