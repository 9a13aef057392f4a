import pg from 'pg';
import { onTestFinished } from 'vitest';

import { countBlockedQueries, database, db } from './testServer.js';
import { waitUntil } from './waitUntil.js';

/** Holds the locks of `statement` until the test ends, or the returned function is called. */
export async function holdLock(statement, values) {
  const lockHolder = new pg.Client(database.url);
  const releaseLock = () => lockHolder.end();
  await lockHolder.connect();
  onTestFinished(releaseLock);
  await lockHolder.query('BEGIN');
  await lockHolder.query(statement, values);
  return releaseLock;
}

export function holdSiteVersionLock(site) {
  return holdLock(`SELECT FROM site_versions WHERE site_id = $1 FOR UPDATE`, [site.id]);
}

/**
 * Locks row `id`, sends each of `requests` once the previous one is blocked, and releases the lock.
 * Requests that acquire their locks in different orders then deadlock. Returns their statuses.
 */
export async function sendRequestsDuringRowLock(tableName, id, requests, keyColumn = 'id') {
  const lockHolder = await db.connect();
  const statusPromises = [];
  try {
    await lockHolder.query('BEGIN');
    await lockHolder.query(`SELECT FROM ${tableName} WHERE ${keyColumn} = $1 FOR UPDATE`, [id]);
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
