import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { recordLinkFailure } from '../../src/accessControl/delivery.js';
import { staffingCheckJob } from '../../src/staffing/understaffedAlert.js';
import { createTemporaryDatabase } from '../support/databases.js';
import { getSuccessBody, PASSWORD, postSignIn, SITE_FIELDS } from '../support/fixtures.js';
import { addIncidentPhoto, createIncident } from '../support/incidentFixtures.js';
import { createOwnedDatabase } from '../support/ownedDatabase.js';
import { createRecentPatrolRecords } from '../support/patrolFixtures.js';
import { runCommand, spawnServer } from '../support/serverProcess.js';
import { createStaffingRule } from '../support/staffingFixtures.js';
import { createClient, database, db } from '../support/testServer.js';
import { createTimeEntry } from '../support/timeEntryFixtures.js';
import { createAdminStaff, populateSite } from '../support/validRequests/index.js';
import { receiver } from '../support/validRequests/siteRequests.js';
import { buildDelayedCheckIn, buildWalkIn, createWalkIn } from '../support/visitFixtures.js';

const runProgram = promisify(execFile);
const dumpDirectory = await mkdtemp(join(tmpdir(), 'gatebook-backup-'));

afterAll(() => rm(dumpDirectory, { recursive: true }));

async function createDatabaseForTest(createDatabase) {
  const { url, dropDatabase } = await createDatabase();
  onTestFinished(dropDatabase);
  return url;
}

/** Runs the documented backup and restore commands. Returns the URL of the restored database. */
async function restoreBackup(sourceUrl, createDatabase) {
  const targetUrl = await createDatabaseForTest(createDatabase);
  const file = join(dumpDirectory, randomUUID());
  await runProgram('pg_dump', ['--format=custom', `--file=${file}`, sourceUrl]);
  await runProgram('pg_restore', ['--no-owner', '--exit-on-error', `--dbname=${targetUrl}`, file]);
  return targetUrl;
}

/** Returns the rows, as text, of the app's tables and of pg-boss's job table. */
async function readTables(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  const { rows: tables } = await client.query(
    `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' UNION SELECT 'pgboss.job'`
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    const { rows } = await client.query(`SELECT entry::text FROM ${name} AS entry ORDER BY 1`);
    rowsByTable[name] = rows;
  }
  return rowsByTable;
}

/** Returns `user` with the request methods of a new server process on `databaseUrl`. */
async function connectUser(user, databaseUrl) {
  const { baseUrl } = await spawnServer({
    DATABASE_URL: databaseUrl,
    ACCESS_CONTROL_ALLOW_LOOPBACK: 'true',
  });
  return { ...user, ...createClient(user.token, baseUrl) };
}

/** Fills the tables that only a second device's write of the same record reaches. */
async function repeatObservations(user, siteId) {
  const delayedCheckIn = buildDelayedCheckIn(await createWalkIn(user), {});
  await getSuccessBody(user.post('/visits/delayed-check-ins', delayedCheckIn));
  for (const summary of ['First text', 'Second text']) {
    const report = { id: randomUUID(), siteId, date: '2026-01-05', summary };
    await getSuccessBody(user.post('/daily-reports', report));
  }
}

/** Fills the tables that only a rule's edit and the staffing check reach. */
async function createStaffingShortfall(supervisor) {
  const { id } = await createStaffingRule(supervisor, {
    guardCount: 50,
    validFrom: '2026-01-05T00:00:00Z',
  });
  await getSuccessBody(supervisor.patch(`/staffing-rules/${id}`, { guardCount: 60 }));
  await staffingCheckJob.runJob({ db });
}

async function deleteOwnTimeEntry(supervisor) {
  const { id } = await createTimeEntry(supervisor, 'in');
  await getSuccessBody(supervisor.delete(`/time-entries/${id}`, { reason: 'Day off' }));
}

/** Fills the tables that only a failed sign-in and a failed delivery reach. */
async function recordFailures(user) {
  await postSignIn(user.email, 'incorrect').expect(401);
  await recordLinkFailure(db, await createWalkIn(user));
}

describe('a restored backup', () => {
  let admin;

  beforeAll(async () => {
    const staff = await createAdminStaff();
    admin = staff.admin;
    await populateSite(staff.site);
    await repeatObservations(admin, staff.site.id);
    await createStaffingShortfall(admin);
    await createRecentPatrolRecords(admin);
    await deleteOwnTimeEntry(admin);
    // It precedes the erasure of `populateSite`, which fills late_texts.
    await createIncident(admin, { createdAt: '2026-01-05T00:00:00Z' });
    await recordFailures(admin);
    await getSuccessBody(admin.post('/visits', buildWalkIn(admin)).set('Idempotency-Key', 'key-1'));
    // No worker may add or run a job between the dump and the comparison.
    await db.query(`DELETE FROM pgboss.schedule`);
    await db.query(`UPDATE pgboss.job SET start_after = now() + interval '1 day'`);
  });

  test('contains every row of every table', async () => {
    const tables = await readTables(database.url);

    const restoredUrl = await restoreBackup(database.url, createTemporaryDatabase);

    // stale_columns has rows only while `migrate` runs.
    expect(Object.keys(tables).filter((name) => tables[name].length === 0)).toEqual([
      'stale_columns',
    ]);
    expect(await readTables(restoredUrl)).toEqual(tables);
  });

  test('serves a byte-identical photo', async () => {
    const photoPath = await addIncidentPhoto(admin, await createIncident(admin));
    const photo = await getSuccessBody(admin.get(photoPath));
    const restoredUrl = await restoreBackup(database.url, createTemporaryDatabase);
    const restoredAdmin = await connectUser(admin, restoredUrl);

    const response = await restoredAdmin.get(photoPath);

    expect(response).toMatchObject({ type: 'image/jpeg', body: photo });
  });

  test('continues the sequence numbers of time entries', async () => {
    const { sequenceNumber } = await createTimeEntry(admin, 'in');
    const restoredUrl = await restoreBackup(database.url, createTemporaryDatabase);

    const entry = await createTimeEntry(await connectUser(admin, restoredUrl), 'out');

    expect(entry.sequenceNumber).toBe(sequenceNumber + 1);
  });
});

describe('an unprivileged role that owns its database', () => {
  /** Runs the deployment commands. Returns the first admin, whose site has an accessControlRef. */
  async function installServer(databaseUrl) {
    const email = 'first@example.com';
    const variables = { DATABASE_URL: databaseUrl, ADMIN_PASSWORD: PASSWORD };
    expect(runCommand('migrate', [], variables)).toMatchObject({ stderr: '', status: 0 });
    runCommand('createAdmin', ['--email', email, '--name', 'First Admin'], variables);

    const { baseUrl, client } = await spawnServer({
      DATABASE_URL: databaseUrl,
      ACCESS_CONTROL_ALLOW_LOOPBACK: 'true',
    });
    const credentials = { email, password: PASSWORD };
    const { token } = await getSuccessBody(client.post('/auth/login').send(credentials));
    const admin = createClient(token, baseUrl);
    const siteFields = { ...SITE_FIELDS, accessControlRef: receiver.url };
    const site = await getSuccessBody(admin.post('/sites', siteFields));
    return { ...admin, token, siteIds: [site.id] };
  }

  test('runs the migrations, the server and its job queue', async () => {
    const admin = await installServer(await createDatabaseForTest(createOwnedDatabase));

    const visit = await createWalkIn(admin);

    expect(visit.accessControlStatus).toBe('notified');
  });

  test('creates a backup that another unprivileged role restores and serves', async () => {
    const databaseUrl = await createDatabaseForTest(createOwnedDatabase);
    const admin = await installServer(databaseUrl);
    const visit = await createWalkIn(admin);
    const restoredUrl = await restoreBackup(databaseUrl, createOwnedDatabase);
    const restoredAdmin = await connectUser(admin, restoredUrl);

    const response = await restoredAdmin.post(`/visits/${visit.id}/check-out`);

    expect(response.body).toMatchObject({ status: 'completed', accessControlStatus: 'notified' });
  });
});
