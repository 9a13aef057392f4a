import { runner } from 'node-pg-migrate';
import pg from 'pg';

import { isLockTimeout } from './db/errors.js';
import { MIGRATIONS_DIRECTORY, MIGRATIONS_TABLE } from './db/migrations.js';
import { rewriteStaleColumns } from './derivedColumns.js';
import { installJobTypes } from './jobs/queue.js';
import { jobTypes } from './jobTypes.js';

// Requests queue behind a migration that waits for a table, so this is below their lock timeout.
const LOCK_TIMEOUT_MS = 2000;

/**
 * Applies the pending migrations in one transaction, and returns them. Then rewrites the columns that
 * they left stale, and applies pg-boss's own migrations. A concurrent call waits for all three steps,
 * without a timeout.
 */
export async function migrateDatabase(databaseUrl, { lockTimeoutMs = LOCK_TIMEOUT_MS } = {}) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(`SELECT pg_advisory_lock(hashtextextended('migrate', 0))`);
    await client.query(`SELECT set_config('lock_timeout', $1, false)`, [lockTimeoutMs]);
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: MIGRATIONS_TABLE,
      singleTransaction: true,
      noLock: true,
      log: () => {},
    });
    await rewriteStaleColumns(client);
    await installJobTypes(client, jobTypes);
    return migrations;
  } catch (error) {
    if (!isLockTimeout(error)) throw error;
    throw new Error(
      `Lock timeout of ${lockTimeoutMs} ms exceeded: another connection, such as an export or a ` +
        'backup, is using a table. Run "npm run migrate" again when it has finished.',
      { cause: error }
    );
  } finally {
    await client.end();
  }
}
