import { describe, expect, inject, onTestFinished, test } from 'vitest';

import { createPool } from '../../src/db/pool.js';
import { createLogger } from '../../src/logger.js';
import { migrateDatabase } from '../../src/migrate.js';
import { createTemporaryDatabase, runAdminStatement } from '../support/databases.js';
import { holdLock } from '../support/rowLocks.js';
import { database as migratedDatabase, startExtraServer } from '../support/testServer.js';

async function createDatabase(templateName) {
  const database = await createTemporaryDatabase(templateName);
  onTestFinished(database.dropDatabase);
  return database;
}

async function createEditedDatabase(statement) {
  const database = await createDatabase(inject('templateDatabaseName'));
  const pool = createPool(database.url, createLogger('silent'));
  await pool.query(statement);
  await pool.end();
  return database;
}

function createNewerDatabase() {
  return createEditedDatabase(
    `INSERT INTO schema_migrations (name, run_on) VALUES ('9999_later', now())`
  );
}

function createPartlyMigratedDatabase() {
  return createEditedDatabase(`INSERT INTO stale_columns VALUES ('visits.search_text')`);
}

async function createReadOnlyDatabase() {
  const database = await createDatabase(inject('templateDatabaseName'));
  await runAdminStatement(`ALTER DATABASE ${database.name} SET default_transaction_read_only = on`);
  return database;
}

test.for([
  ['an unmigrated', createDatabase, 'Run "npm run migrate"'],
  ['a partly migrated', createPartlyMigratedDatabase, 'Run "npm run migrate"'],
  ['a newer', createNewerDatabase, 'Start the release that migrated it'],
  ['a read-only', createReadOnlyDatabase, 'Set DATABASE_URL to the primary'],
])('returns 503 and logs the remedy on %s database', async ([, createCaseDatabase, remedy]) => {
  const server = await startExtraServer({ DATABASE_URL: (await createCaseDatabase()).url });
  const client = server.connectUser();

  const responses = [
    await client.post('/auth/login', { email: 'amir@example.com', password: 'incorrect' }),
    await client.get('/health'),
  ];

  expect(responses.map(({ status }) => status)).toEqual([503, 503]);
  expect(server.logMessages.filter((message) => message.includes(remedy))).toHaveLength(1);
});

describe('migrateDatabase', () => {
  test('makes a running server healthy', async () => {
    const { url } = await createDatabase();
    const server = await startExtraServer({ DATABASE_URL: url });

    await migrateDatabase(url);

    expect((await server.connectUser().get('/health')).status).toBe(200);
  });

  test('applies the migrations in one of two concurrent calls', async () => {
    const { url } = await createDatabase();
    const options = { lockTimeoutMs: 100 };

    const results = await Promise.all([
      migrateDatabase(url, options),
      migrateDatabase(url, options),
    ]);

    expect(results.map((migrations) => migrations.length > 0).sort()).toEqual([false, true]);
  });

  test('rejects after its lock timeout', async () => {
    await holdLock('LOCK TABLE schema_migrations');

    const migration = migrateDatabase(migratedDatabase.url, { lockTimeoutMs: 100 });

    await expect(migration).rejects.toThrow('Lock timeout of 100 ms exceeded');
  });
});
