import { createStaffedSite } from '../../dev/localServer/apiSession';

/**
 * The real server of the whole test run. Tests are isolated by site, so one that writes or counts
 * data of the whole organisation (videos, accounts without a site, all sites' daily reports) needs
 * `setUpDedicatedServer` instead.
 */
export const sharedServer = { baseUrl: process.env.SHARED_SERVER_URL };

/**
 * Starts a server for the enclosing suite. The returned object has its fields while a test runs.
 *
 * @param startServer `startTemporaryServer` for a real one, or `startFakeServer`.
 */
export function setUpDedicatedServer(startServer) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startServer());
  });
  afterAll(() => server.stopServer());
  return server;
}

/**
 * Gives each test of the enclosing suite a new site. The returned object has `server`, `site`,
 * `guard`, `supervisor` and `admin` while a test runs.
 *
 * @param [startServer] Starts a dedicated server. The default is the shared server.
 */
export function setUpServer(startServer) {
  const fixture = { server: startServer ? setUpDedicatedServer(startServer) : sharedServer };
  beforeEach(async () => {
    Object.assign(fixture, await createStaffedSite(fixture.server.baseUrl));
  });
  return fixture;
}
