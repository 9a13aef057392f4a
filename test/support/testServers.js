import { createStaffedSite } from '../../dev/localServer/apiSession';

/**
 * Starts a server for the enclosing suite, and gives each test a new site. The returned object has
 * `server`, `site`, `guard`, `supervisor` and `admin` while a test runs.
 *
 * @param startServer `startTemporaryServer` for the real one, or `startFakeServer`.
 */
export function setUpServer(startServer) {
  const fixture = {};
  beforeAll(async () => {
    fixture.server = await startServer();
  });
  beforeEach(async () => {
    Object.assign(fixture, await createStaffedSite(fixture.server.baseUrl));
  });
  afterAll(() => fixture.server.stopServer());
  return fixture;
}
