import { randomUUID } from 'node:crypto';
import pg from 'pg';

import { loadEnvironmentFile } from '../../src/config.js';

const DEFAULT_SERVER_URL = 'postgres://postgres:postgres@localhost:5432';

loadEnvironmentFile();

/** Tests use the server of DATABASE_URL, and never the database that it names. */
function getDatabaseUrl(databaseName) {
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
    dropDatabase: () => runAdminStatement(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
