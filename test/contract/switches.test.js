import { getCurrentUser } from '../../api/auth';
import { startFakeServer } from '../../dev/fakeServer';
import { addCleanup } from '../support/cleanup';
import { startFaultProxy } from '../support/faultProxy';
import { sharedServer } from '../support/testServers';
import { createUserClient } from '../support/userClient';

async function startFakeServerForTest() {
  const server = await startFakeServer();
  addCleanup(server.stopServer);
  return server;
}

describe.each([
  ['the fake server', startFakeServerForTest],
  ["the real server's fault proxy", () => startFaultProxy(sharedServer.baseUrl)],
])('%s', (_name, startServer) => {
  let switches;
  let client;
  beforeEach(async () => {
    const server = await startServer();
    switches = server.switches;
    client = createUserClient(server);
  });

  test('drops a request while isOffline is set', async () => {
    switches.isOffline = true;

    await expect(getCurrentUser(client)).rejects.toThrow('No answer from the server');
  });

  test('returns 500 while isFailing is set', async () => {
    switches.isFailing = true;

    await expect(getCurrentUser(client)).rejects.toMatchObject({ status: 500 });
  });

  test('exceeds a client timeout that is shorter than delayMs', async () => {
    switches.delayMs = 60_000;

    await expect(client.get('/auth/me', { timeout: 100 })).rejects.toThrow(
      'No answer from the server'
    );
  });
});
