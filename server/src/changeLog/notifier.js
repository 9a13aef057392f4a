export const CHANNEL = 'gatebook_changes';

/** Has an entry while a notification of that pool is in progress. */
const pendingIdsByPool = new Map();

async function sendPendingIds(pool, pendingIds) {
  pendingIdsByPool.set(pool, pendingIds);
  while (pendingIds.length > 0) {
    const statement = {
      name: 'notify_listeners',
      text: `SELECT pg_notify($1, id) FROM unnest($2::text[]) AS id`,
      values: [CHANNEL, pendingIds.splice(0)],
    };
    // A lost notification delays a subscriber until its timeout, and loses no data.
    await pool.query(statement).catch(() => {});
  }
  pendingIdsByPool.delete(pool);
}

/**
 * Wakes the subscribers of site and user IDs in every process. Calls during one notification share
 * the next. Call it after the commit: a NOTIFY inside a transaction holds a global lock until the
 * commit is flushed.
 */
export function notifyListeners(pool, ids) {
  if (pendingIdsByPool.has(pool)) pendingIdsByPool.get(pool).push(...ids);
  else sendPendingIds(pool, [...ids]);
}
