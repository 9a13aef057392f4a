import { once } from 'node:events';
import { describe, expect } from 'vitest';

import { createUser, PASSWORD, postSignIn } from '../support/fixtures.js';
import { runCommand, spawnServer } from '../support/serverProcess.js';
import { test } from '../support/siteTest.js';
import { countBlockedQueries, database, db } from '../support/testServer.js';
import { createBooking } from '../support/visitFixtures.js';
import { waitUntil } from '../support/waitUntil.js';

describe('start', () => {
  test('prints the name of an invalid environment variable and exits with status 1', () => {
    const result = runCommand('start', [], { PORT: 'eighty' });

    expect(result.status).toBe(1);
    expect(result.stderr).toMatch(/^Invalid configuration\. PORT: /);
  });

  test('returns 503 while the database is unavailable', async () => {
    const databaseUrl = new URL(database.url);
    databaseUrl.pathname = 'gatebook_missing';
    const { client } = await spawnServer({ DATABASE_URL: databaseUrl.href });

    const response = await client.get('/health');

    expect(response.status).toBe(503);
  });

  test('completes an in-flight request after SIGTERM', async ({ guard }) => {
    const booking = await createBooking(guard);
    const { child, client, logLines } = await spawnServer();
    const exitPromise = once(child, 'exit');
    const lockHolder = await db.connect();
    await lockHolder.query('BEGIN; LOCK TABLE visits');
    const statusPromise = client
      .post(`/visits/${booking.id}/check-in`)
      .auth(guard.token, { type: 'bearer' })
      .then(({ status }) => status);
    await waitUntil(async () => (await countBlockedQueries()) > 0);

    child.kill('SIGTERM');
    await waitUntil(() => logLines.some((line) => line.includes('Server stopping')));
    await lockHolder.query('COMMIT');
    lockHolder.release();

    expect(await statusPromise).toBe(200);
    expect(await exitPromise).toEqual([0, null]);
  });
});

describe('create-admin', () => {
  test('creates an admin who can sign in', async () => {
    runCommand('createAdmin', ['--email', 'First@example.com', '--name', 'First Admin'], {
      ADMIN_PASSWORD: PASSWORD,
    });

    const response = await postSignIn('first@example.com', PASSWORD);

    expect(response.body.user).toMatchObject({
      displayName: 'First Admin',
      role: 'admin',
      isOrganisationAdmin: true,
      siteIds: [],
    });
  });

  test('prints the validation error of ADMIN_PASSWORD to stderr', () => {
    const result = runCommand('createAdmin', ['--email', 'a@example.com', '--name', 'A'], {
      ADMIN_PASSWORD: 'short',
    });

    expect(result.stderr).toBe('ADMIN_PASSWORD: Use 12 to 128 characters\n');
  });
});

describe('create-admin --reset-password', () => {
  const newPassword = 'a replacement password';

  function resetPassword({ email }) {
    return runCommand('createAdmin', ['--reset-password', '--email', email], {
      ADMIN_PASSWORD: newPassword,
    });
  }

  test("replaces an organisation admin's password", async ({ site }) => {
    const admin = await createUser('admin', [site], { isOrganisationAdmin: true });
    resetPassword(admin);

    const response = await postSignIn(admin.email, newPassword);

    expect(response.body.user).toMatchObject({ id: admin.id, siteIds: [site.id] });
  });

  test("rejects a site admin's email", ({ admin }) => {
    expect(resetPassword(admin)).toMatchObject({
      status: 1,
      stderr: `--email: No active organisation admin has the email "${admin.email}"\n`,
    });
  });
});

test('revoke-tokens invalidates the token of every user', async ({
  supervisor,
  otherSiteAdmin,
}) => {
  const result = runCommand('revokeTokens', []);

  expect(result.stdout).toMatch(/^Tokens revoked: \d+\./);
  expect((await supervisor.get('/auth/me')).status).toBe(401);
  expect((await otherSiteAdmin.get('/auth/me')).status).toBe(401);
});
