import { MAX_SYNC_TIMEOUT_SECONDS } from '@gatebook/domain/limits';

import { runInTransaction } from '../../src/db/pool.js';
import { createFeedClient } from './feedClient.js';
import { countBlockedQueries, db } from './testServer.js';
import { POLL_OPTIONS, waitUntil } from './waitUntil.js';

// Blocks the read of the log's head, which is the last step before a wait.
const LOCK_LOG_HEAD = 'LOCK TABLE user_versions';

/**
 * Sends a long poll with the current cursor, and returns `{request, responsePromise}` once the
 * server is waiting. The client's timeout is the shorter one, so a wait that is not woken fails.
 */
export async function startLongPoll(user, site, headers = {}) {
  const { cursor, userVersion } = await createFeedClient(user, site);
  const query = { siteId: site.id, cursor, userVersion, timeoutSeconds: MAX_SYNC_TIMEOUT_SECONDS };
  const request = user.get('/sync', query).set(headers).timeout(POLL_OPTIONS.timeout);

  const longPoll = await runInTransaction(db, async (transaction) => {
    await transaction.query(LOCK_LOG_HEAD);
    const responsePromise = request.catch((error) => error);
    await waitUntil(async () => (await countBlockedQueries()) > 0);
    return { request, responsePromise };
  });
  // The second lock is granted when the blocked read has finished.
  await runInTransaction(db, (transaction) => transaction.query(LOCK_LOG_HEAD));
  return longPoll;
}

/** Returns the number of terminated connections. */
export async function terminateListeners() {
  const { rowCount } = await db.query(
    `SELECT pg_terminate_backend(pid, $1) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'gatebook_listener'`,
    [POLL_OPTIONS.timeout]
  );
  return rowCount;
}
