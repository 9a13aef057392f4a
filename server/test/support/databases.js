import { randomUUID } from 'node:crypto';
import pg from 'pg';

import { loadEnvironmentFile } from '../../src/config.js';

const DEFAULT_SERVER_URL = 'postgres://postgres:postgres@localhost:5432';
const TERMINATION_TIMEOUT_MS = 10_000;

loadEnvironmentFile();

/** Returns DATABASE_URL with its database replaced by `databaseName`. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function runAdminStatement(statement) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createTemporaryDatabase(templateName = 'template0') {
  const name = `gatebook_test_${randomUUID().replaceAll('-', '')}`;
  await runAdminStatement(`CREATE DATABASE ${name} TEMPLATE ${templateName} ENCODING 'UTF8'`);
  return {
    name,
    url: getDatabaseUrl(name),
    dropDatabase: () => dropDatabase({ name }),
  };
}

/**
 * Skips autovacuum, which only a superuser may terminate.
 *
 * @param {number} timeoutMs The timeout for each backend to exit. 0 returns without waiting.
 */
export function terminateConnections(database, timeoutMs = 0) {
  return runAdminStatement(
    `SELECT pg_terminate_backend(pid, ${timeoutMs}) FROM pg_stat_activity
     WHERE datname = '${database.name}' AND backend_type = 'client backend'`
  );
}

export async function startDatabaseOutage(database) {
  await runAdminStatement(`ALTER DATABASE ${database.name} ALLOW_CONNECTIONS false`);
  await terminateConnections(database, TERMINATION_TIMEOUT_MS);
}

export function endDatabaseOutage(database) {
  return runAdminStatement(`ALTER DATABASE ${database.name} ALLOW_CONNECTIONS true`);
}

/** `WITH (FORCE)` would fail during an autovacuum, unless the role is a superuser. */
async function dropDatabase(database) {
  await startDatabaseOutage(database);
  await runAdminStatement(`DROP DATABASE ${database.name}`);
}
