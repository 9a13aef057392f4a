import { useServerWrite } from './useServerWrite';
import { useStores } from '../contexts/storesContext';
import { ignoreError } from '../utils/async';

/** Returns `sendSiteRequest(request)`, which sends a write and then reloads the session's sites. */
export function useSiteWrite() {
  const { session } = useStores();
  const { sendRequest } = useServerWrite();

  return async function sendSiteRequest(request) {
    await sendRequest(request);
    // A failure is ignored: the write has succeeded, and the next pull retries the read.
    await session.refreshSession().catch(ignoreError);
  };
}
