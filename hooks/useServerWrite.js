import { useState } from 'react';

import { useSession } from './useSession';
import { RequestError } from '../api/RequestError';
import { createIdempotencyScope } from '../api/idempotency';
import { useServices, useStores } from '../contexts/storesContext';

const UNANSWERED_READ_MESSAGE = 'This needs a connection. Try again when you are online.';
const UNANSWERED_WRITE_MESSAGE =
  'No answer from the server, so this may or may not have gone through. It is safe to try again.';

/**
 * Writes that need a connection, such as settings. Each `request` is `(client) => Promise`, and a
 * retry after a lost response succeeds. Field work uses the outbox instead.
 */
export function useServerWrite() {
  const { createId } = useServices();
  const { cache, session, sync } = useStores();
  const { site } = useSession();
  const [addIdempotencyKeys] = useState(() => createIdempotencyScope(createId));

  async function sendRequest(request, unansweredMessage = UNANSWERED_WRITE_MESSAGE) {
    try {
      return await request(addIdempotencyKeys(session.getClient()));
    } catch (error) {
      throw error.status === null ? new RequestError({ message: unansweredMessage }) : error;
    }
  }

  async function sendWriteRequest(collection, id, request) {
    const client = session.getClient();
    // The response to a retry is empty when the record has been deleted since.
    const record = (await sendRequest(request)) || null;
    const recordId = id ?? record?.id;
    if (client !== session.getClient()) return record;
    // Only the change feed writes the working set.
    if (collection.isInFeed) await sync.pullChanges();
    else if (recordId) await cache.saveWriteResult(site.id, collection, recordId, record);
    return record;
  }

  return {
    sendRequest,
    /** For a request that changes nothing, such as the preview of a write. */
    sendReadRequest: (request) => sendRequest(request, UNANSWERED_READ_MESSAGE),
    saveRecord: (collection, request) => sendWriteRequest(collection, null, request),
    deleteRecord: sendWriteRequest,
  };
}
