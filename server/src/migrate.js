import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

import { installJobTypes } from './jobs/queue.js';
import { jobTypes } from './jobTypes.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies the pending migrations in one transaction, then pg-boss's own. Returns the former. */
export async function migrateDatabase(databaseUrl) {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'schema_migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
  await installJobTypes(databaseUrl, jobTypes);
  return migrations;
}
