import { randomUUID } from 'node:crypto';
import { json as readJson } from 'node:stream/consumers';
import pg from 'pg';

import { readTextFixture } from './releaseFixtures';
import { openApiSession } from '../../dev/localServer/apiSession';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
} from '../../dev/localServer/databases';
import { startLocalServer } from '../../dev/localServer/localServer';
import { startLoopbackServer } from '../../dev/localServer/loopbackServer';
import { TEST_LOGINS } from '../../dev/testLogins';
import { TEST_LIMITS } from '../../server/test/support/testLimits';

async function startAccessSystem() {
  const events = [];
  const server = await startLoopbackServer(async (request, response) => {
    events.push(await readJson(request));
    response.writeHead(204).end();
  });
  return { ...server, events };
}

/**
 * Resets the age of the tokens and the job, which would otherwise have expired. Other timestamps
 * stay, since idempotency hashes include them. The statements use the release's schema.
 */
async function restoreDatabase(databaseName, { accessControlUrl, jobDelay, setupSql }) {
  const client = new pg.Client(getDatabaseUrl(databaseName));
  await client.connect();
  try {
    await client.query(readTextFixture('database.sql'));
    await client.query(`UPDATE public.auth_tokens SET last_used_at = now()`);
    await client.query(
      `UPDATE pgboss.job SET created_on = now(), start_after = now() + $1::interval,
         keep_until = now() + (keep_until - created_on)`,
      [jobDelay]
    );
    await client.query(
      `UPDATE public.sites SET access_control_ref = $1 WHERE access_control_ref IS NOT NULL`,
      [accessControlUrl]
    );
    if (setupSql) await client.query(setupSql);
  } finally {
    await client.end();
  }
}

/**
 * Migrates a copy of the release's database, and starts the current server on it. Its access-control
 * link points to the stub `accessSystem`.
 *
 * @param {boolean} [options.isJobDue] Whether the waiting job runs, which changes its visit.
 * @param {string} [options.setupSql] Runs on the release's schema, before the migrations.
 */
export async function startUpgradedServer({ isJobDue = false, setupSql } = {}) {
  const databaseName = `gatebook_test_${randomUUID().replaceAll('-', '')}`;
  const accessSystem = await startAccessSystem();
  await createDatabaseIfMissing(databaseName);
  let server;

  async function stopServer() {
    await server?.stopServer();
    await accessSystem.stopServer();
    await dropDatabase(databaseName);
  }

  try {
    await restoreDatabase(databaseName, {
      accessControlUrl: accessSystem.baseUrl,
      jobDelay: isJobDue ? '0 seconds' : '1 day',
      setupSql,
    });
    server = await startLocalServer(databaseName, TEST_LIMITS);
    const admin = await openApiSession(server.baseUrl, TEST_LOGINS.admin.email);
    return { baseUrl: server.baseUrl, admin, accessSystem, stopServer };
  } catch (error) {
    await stopServer();
    throw error;
  }
}
