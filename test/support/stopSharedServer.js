/** Jest's global teardown. */
export default function stopSharedServer() {
  return globalThis.sharedServer.stopServer();
}
