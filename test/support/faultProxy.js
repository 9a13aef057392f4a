import { once } from 'node:events';
import { request as sendRequest } from 'node:http';
import { buffer as readBuffer } from 'node:stream/consumers';

import { addCleanup } from './cleanup';
import { createSwitches } from '../../dev/fakeServer/switches';
import { startLoopbackServer } from '../../dev/localServer/loopbackServer';

function createJsonResponse(status, body) {
  return {
    status,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
}

function createErrorResponse(status, code, message) {
  return createJsonResponse(status, { code, field: null, message });
}

/** Each takes `forwardRequest`, and returns a response or null to drop the connection. */
export const FAULTS = {
  none: (forwardRequest) => forwardRequest(),
  lostRequest: () => null,
  lostResponse: (forwardRequest) => forwardRequest().then(() => null),
  serverError: () =>
    createErrorResponse(500, 'internal_error', 'Something went wrong on the server'),
  rateLimit: () => createErrorResponse(429, 'rate_limit', 'Too many requests'),
  captivePortal: () => ({
    status: 200,
    headers: { 'content-type': 'text/html' },
    body: '<h1>Guest Wi-Fi</h1>',
  }),
  proxyRejection: () => ({
    status: 403,
    headers: { 'content-type': 'text/html' },
    body: '<h1>Blocked</h1>',
  }),
};

export function createWriteLimitFault(retryAfterSeconds) {
  const response = createErrorResponse(429, 'write_limit_reached', 'Too many changes');
  return () => ({
    ...response,
    headers: { ...response.headers, 'retry-after': retryAfterSeconds },
  });
}

/** A fault that lets the server process a request, and withholds the response until released. */
export function createResponseDelay() {
  const delay = { responseCount: 0 };
  const releasePromise = new Promise((resolve) => {
    delay.releaseResponses = resolve;
  });
  delay.fault = async (forwardRequest) => {
    const response = await forwardRequest();
    delay.responseCount += 1;
    await releasePromise;
    return response;
  };
  return delay;
}

/** A fault that replaces the JSON body of a 200 response with `transformBody(body)`. */
export function createBodyTransform(transformBody) {
  return async (forwardRequest) => {
    const response = await forwardRequest();
    if (response.status !== 200) return response;
    return createJsonResponse(200, transformBody(JSON.parse(response.body)));
  };
}

function parseJsonBody({ headers, body }) {
  return headers['content-type']?.startsWith('application/json') ? JSON.parse(body) : null;
}

/**
 * One device's network, on loopback. Assign `selectFault(request)` to inject faults, or set the
 * same `switches` as the fake server has. `listCommittedWrites()` returns the `{method, url, body}`
 * of each queued action that the server has accepted, in order.
 */
export async function startFaultProxy(targetUrl) {
  const { switches, applySwitches, dropOpenRequests } = createSwitches();
  const writesByIdempotencyKey = new Map();
  const proxy = {
    switches,
    dropOpenRequests,
    selectFault: () => FAULTS.none,
    listCommittedWrites: () => [...writesByIdempotencyKey.values()],
  };

  async function forwardRequest({ url, method, headers }, body, signal) {
    // `agent: false` opens a new connection, which the target's keep-alive timeout cannot reset.
    const [response] = await once(
      sendRequest(targetUrl + url, { method, headers, signal, agent: false }).end(body),
      'response'
    );
    const key = headers['idempotency-key'];
    if (key && response.statusCode < 300) {
      writesByIdempotencyKey.set(key, { method, url, body: parseJsonBody({ headers, body }) });
    }
    return {
      status: response.statusCode,
      headers: response.headers,
      body: await readBuffer(response),
    };
  }

  async function getResponse(request, signal) {
    // Faults read response bodies, so the target must not compress them.
    delete request.headers['accept-encoding'];
    const applyFault = proxy.selectFault(request);
    const body = await readBuffer(request);
    return applyFault(() => forwardRequest(request, body, signal));
  }

  async function handleRequest(request, response) {
    // Ends a long poll on the target when the client's connection closes.
    const abortController = new AbortController();
    response.on('close', () => abortController.abort());
    const result = await getResponse(request, abortController.signal).catch(() => null);
    if (result) response.writeHead(result.status, result.headers).end(result.body);
    else response.destroy();
  }

  const { baseUrl, stopServer } = await startLoopbackServer((request, response) =>
    applySwitches(request, response, () => handleRequest(request, response))
  );
  addCleanup(stopServer);
  return Object.assign(proxy, { baseUrl });
}
