import { countBlockedQueries, db } from './testServer.js';
import { waitUntil } from './waitUntil.js';

/**
 * Locks row `id`, sends each of `requests` once the previous one is blocked, and releases the lock.
 * Requests that acquire their locks in different orders then deadlock. Returns their statuses.
 */
export async function sendRequestsDuringRowLock(tableName, id, requests) {
  const lockHolder = await db.connect();
  const statusPromises = [];
  try {
    await lockHolder.query('BEGIN');
    await lockHolder.query(`SELECT FROM ${tableName} WHERE id = $1 FOR UPDATE`, [id]);
    for (const request of requests) {
      statusPromises.push(request.then(({ status }) => status));
      await waitUntil(async () => (await countBlockedQueries()) >= statusPromises.length);
    }
  } finally {
    await lockHolder.query('COMMIT');
    lockHolder.release();
  }
  return Promise.all(statusPromises);
}
