import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `handleRequest` on loopback, by default on a free port. Returns `{baseUrl, stopServer}`. */
export async function startLoopbackServer(handleRequest, port = 0) {
  // The server may share its event loop with the app under test. After a render that blocks the loop
  // for the default 5 s, the overdue timeout would reset a connection that has just been reused.
  const httpServer = createServer({ keepAliveTimeout: 0 }, handleRequest).listen(port, '127.0.0.1');
  await once(httpServer, 'listening');

  async function stopServer() {
    httpServer.close();
    httpServer.closeAllConnections();
    await once(httpServer, 'close');
  }

  return { baseUrl: `http://127.0.0.1:${httpServer.address().port}`, stopServer };
}
