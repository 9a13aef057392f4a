import { useSession } from './useSession';
import { useStores } from '../contexts/storesContext';
import { UserFacingError } from '../utils/errors';

/**
 * Writes that need a connection, such as settings. Each `request` is `(client) => Promise`. Field
 * work uses the outbox instead.
 */
export function useServerWrite() {
  const { cache, session, sync } = useStores();
  const { site } = useSession();

  async function sendRequest(request) {
    try {
      return await request(session.getClient());
    } catch (error) {
      if (error.status !== null) throw error;
      throw new UserFacingError('This needs a connection. Try again when you are online.', {
        cause: error,
      });
    }
  }

  async function sendWriteRequest(collection, id, request) {
    const client = session.getClient();
    const record = (await sendRequest(request)) ?? null;
    if (client !== session.getClient()) return record;
    // Only the change feed writes the working set.
    if (collection.isInFeed) await sync.pullChanges();
    else await cache.saveWriteResult(site.id, collection, id ?? record.id, record);
    return record;
  }

  return {
    sendRequest,
    saveRecord: (collection, request) => sendWriteRequest(collection, null, request),
    deleteRecord: sendWriteRequest,
  };
}
