import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import { buffer as readBuffer } from 'node:stream/consumers';

import { addCleanup } from './cleanup';

function createJsonResponse(status, code, message) {
  return {
    status,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ code, field: null, message }),
  };
}

/** Each takes `forwardRequest`, and returns a response or null to drop the connection. */
export const FAULTS = {
  none: (forwardRequest) => forwardRequest(),
  lostRequest: () => null,
  lostResponse: (forwardRequest) => forwardRequest().then(() => null),
  serverError: () =>
    createJsonResponse(500, 'internal_error', 'Something went wrong on the server'),
  rateLimit: () => createJsonResponse(429, 'rate_limit', 'Too many requests'),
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

/** One device's network, on loopback. Assign `selectFault(request)` to inject faults. */
export async function startFaultProxy(targetUrl) {
  const proxy = { selectFault: () => FAULTS.none };

  async function forwardRequest({ url, method, headers }, body) {
    const [response] = await once(
      sendRequest(targetUrl + url, { method, headers }).end(body),
      'response'
    );
    return {
      status: response.statusCode,
      headers: response.headers,
      body: await readBuffer(response),
    };
  }

  async function getResponse(request) {
    const applyFault = proxy.selectFault(request);
    const body = await readBuffer(request);
    return applyFault(() => forwardRequest(request, body));
  }

  const server = createServer(async (request, response) => {
    const result = await getResponse(request).catch(() => null);
    if (result) response.writeHead(result.status, result.headers).end(result.body);
    else response.destroy();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  addCleanup(() => server.close().closeAllConnections());

  proxy.url = `http://127.0.0.1:${server.address().port}`;
  return proxy;
}
