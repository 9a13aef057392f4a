import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import pg from 'pg';

const ENVIRONMENT_FILE = 'server/.env';
const DEFAULT_SERVER_URL = 'postgres://postgres:postgres@localhost:5432';
const DUPLICATE_DATABASE = '42P04';

function getServerUrl() {
  const fileVariables = existsSync(ENVIRONMENT_FILE)
    ? parseEnv(readFileSync(ENVIRONMENT_FILE, 'utf8'))
    : {};
  return process.env.DATABASE_URL ?? fileVariables.DATABASE_URL ?? DEFAULT_SERVER_URL;
}

/** Uses the server of DATABASE_URL and never its database, so test logins cannot enter a real one. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(getServerUrl());
  url.pathname = databaseName;
  return url.href;
}

async function runAdminStatement(statement) {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        `Start it, or set DATABASE_URL=postgres://user:password@host:port in ${ENVIRONMENT_FILE}.`,
      { cause: error }
    );
  }
  await client.query(statement).finally(() => client.end());
}

export async function createDatabaseIfMissing(databaseName) {
  try {
    await runAdminStatement(`CREATE DATABASE ${databaseName} TEMPLATE template0 ENCODING 'UTF8'`);
  } catch (error) {
    if (error.code !== DUPLICATE_DATABASE) throw error;
  }
}

/** Stop its clients first: without superuser rights, `WITH (FORCE)` fails during an autovacuum. */
export function dropDatabase(databaseName) {
  return runAdminStatement(`DROP DATABASE ${databaseName}`);
}
