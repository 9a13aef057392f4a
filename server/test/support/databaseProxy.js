import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** A TCP proxy on loopback. While `isFrozen` is true, it keeps connections open and drops data. */
export async function startDatabaseProxy(database) {
  const { hostname, port } = new URL(database.url);
  const proxy = { isFrozen: false };
  const sockets = [];

  function forwardData(source, destination) {
    sockets.push(source);
    source.on('data', (chunk) => proxy.isFrozen || destination.write(chunk));
    source.on('end', () => proxy.isFrozen || destination.end());
    source.on('error', () => destination.destroy());
  }

  const server = createServer({ allowHalfOpen: true }, (clientSocket) => {
    const databaseSocket = connect(port || 5432, hostname);
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    sockets.forEach((socket) => socket.destroy());
  });
  const host = `127.0.0.1:${server.address().port}`;
  return Object.assign(proxy, { url: Object.assign(new URL(database.url), { host }).href });
}
