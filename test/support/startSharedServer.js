import { startTemporaryServer } from '../../dev/localServer/localServer';

/** Jest's global setup. Test files inherit the environment, and the teardown shares the globals. */
export default async function startSharedServer() {
  globalThis.sharedServer = await startTemporaryServer();
  process.env.SHARED_SERVER_URL = globalThis.sharedServer.baseUrl;
}
