import { once } from 'node:events';
import { createServer } from 'node:http';
import { createServer as createTlsServer } from 'node:https';
import { text as readText } from 'node:stream/consumers';

const RESPONDERS = {
  ok: (response) => response.writeHead(204).end(),
  error: (response) => response.writeHead(500).end('receiver-stack-trace'),
  redirect: (response) => response.writeHead(307, { location: '/redirected' }).end(),
  reset: (response) => response.destroy(),
  hang: () => {},
};

/**
 * Starts a stub access system on loopback. It records each request in `requests`, awaits the
 * optional `beforeResponse()`, and responds with `RESPONDERS[mode]`.
 *
 * @param {{key: Buffer, cert: Buffer}} [tlsOptions] Serves HTTPS.
 */
export async function startEventReceiver(tlsOptions) {
  const receiver = { mode: 'ok', requests: [] };
  const server = tlsOptions ? createTlsServer(tlsOptions) : createServer();
  server.on('request', async (request, response) => {
    const body = await readText(request);
    const { url: path, headers } = request;
    receiver.requests.push({ path, headers, body, event: JSON.parse(body) });
    const sendResponse = RESPONDERS[receiver.mode];
    await receiver.beforeResponse?.();
    sendResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  async function stopReceiver() {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }

  return Object.assign(receiver, {
    url: `${tlsOptions ? 'https' : 'http'}://127.0.0.1:${server.address().port}/events`,
    stopReceiver,
  });
}
