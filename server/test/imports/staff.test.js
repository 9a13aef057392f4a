import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';

import { createUser, getSuccessBody, postSignIn } from '../support/fixtures.js';
import { importFile, postImportFile } from '../support/importFixtures.js';
import { test } from '../support/siteTest.js';
import { db, logLines } from '../support/testServer.js';

const HEADER = 'First Name,Surname,Work Email,Staff No.,Role,Site';

function buildLines(role = '', siteName = '') {
  return [HEADER, `Joko,Susilo,${randomUUID()}@Example.com,1042.0,${role},${siteName}`];
}

test('creates a guard who signs in with the temporary password', async ({ admin, site }) => {
  const { rows } = await importFile(admin, 'staff', buildLines());
  const { email, temporaryPassword: password } = rows[0].account;

  const { user } = await getSuccessBody(postSignIn(email, password));

  expect(user).toMatchObject({
    displayName: 'Joko Susilo',
    role: 'guard',
    employeeNumber: '1042',
    siteIds: [site.id],
    isPasswordTemporary: true,
  });
});

test('returns no password for a dry run', async ({ admin }) => {
  const { rows } = await importFile(admin, 'staff', buildLines(), { dryRun: 'true' });

  expect(rows[0].account).not.toHaveProperty('temporaryPassword');
});

test('returns no password for a request that is repeated with its Idempotency-Key', async ({
  admin,
}) => {
  const lines = buildLines();
  const sendRequest = () =>
    getSuccessBody(postImportFile(admin, 'staff', lines).set('Idempotency-Key', 'key-1'));
  await sendRequest();

  const { rows } = await sendRequest();

  expect(rows[0].status).toBe('duplicate');
  expect(rows[0].account).not.toHaveProperty('temporaryPassword');
});

describe('resetPasswords', () => {
  const RESET_FIELDS = { resetPasswords: 'true' };

  async function importAccount(admin) {
    const lines = buildLines();
    const { rows } = await importFile(admin, 'staff', lines);
    return { lines, ...rows[0].account };
  }

  test('is offered for an account that has not signed in', async ({ admin }) => {
    const { lines } = await importAccount(admin);

    const { rows } = await importFile(admin, 'staff', lines);

    expect(rows).toMatchObject([{ status: 'duplicate', account: { canResetPassword: true } }]);
  });

  test('replaces the temporary password', async ({ admin }) => {
    const { lines, email, temporaryPassword } = await importAccount(admin);

    const { rows } = await importFile(admin, 'staff', lines, RESET_FIELDS);

    expect((await postSignIn(email, temporaryPassword)).status).toBe(401);
    expect((await postSignIn(email, rows[0].account.temporaryPassword)).ok).toBe(true);
  });

  test('does not apply the role in the file', async ({ admin }) => {
    const { email } = await importAccount(admin);
    const lines = [HEADER, `Joko,Susilo,${email},,Admin,`];

    const { rows } = await importFile(admin, 'staff', lines, RESET_FIELDS);

    const { user } = await getSuccessBody(postSignIn(email, rows[0].account.temporaryPassword));
    expect(user.role).toBe('guard');
  });

  test('skips an account that has signed in', async ({ admin }) => {
    const { lines, email, temporaryPassword } = await importAccount(admin);
    await getSuccessBody(postSignIn(email, temporaryPassword));

    expect(await importFile(admin, 'staff', lines, RESET_FIELDS)).toMatchObject({ newCount: 0 });
  });

  test('skips an account that another admin has created', async ({ admin, site }) => {
    const { lines } = await importAccount(await createUser('admin', [site]));

    expect(await importFile(admin, 'staff', lines, RESET_FIELDS)).toMatchObject({ newCount: 0 });
  });
});

test('writes the password to neither the database nor the log', async ({ admin }) => {
  const { rows } = await importFile(admin, 'staff', buildLines());
  const { email, temporaryPassword } = rows[0].account;

  const dump = await db.query(`SELECT schema_to_xml('public', false, false, '')::text AS text`);

  expect(dump.rows[0].text).toContain(email);
  expect(dump.rows[0].text + logLines.join('')).not.toContain(temporaryPassword);
});

test.for([
  ['Security Officer', 'guard'],
  ['SUPERVISOR', 'supervisor'],
  ['Administrator', 'admin'],
])('parses the role %s', async ([cell, role], { admin }) => {
  const { rows } = await importFile(admin, 'staff', buildLines(cell));

  expect(rows[0].account.role).toBe(role);
});

test.for(['1 042', '1.042'])(
  'keeps the separator of the employee number %s, with a warning',
  async (employeeNumber, { admin }) => {
    const lines = [HEADER, `Joko,Susilo,${randomUUID()}@example.com,${employeeNumber},,`];

    const { rows } = await importFile(admin, 'staff', lines, { dryRun: 'true' });

    expect(rows[0]).toMatchObject({
      account: { employeeNumber },
      message: expect.stringContaining('did not add the separator'),
    });
  }
);

test('rejects an unknown role', async ({ admin }) => {
  const { rows } = await importFile(admin, 'staff', buildLines('Manager'));

  expect(rows[0].message).toBe('Role "Manager": Use Guard, Supervisor or Administrator');
});

test('assigns the site that the row names', async ({ site, otherSite }) => {
  const admin = await createUser('admin', [site, otherSite]);

  const { rows } = await importFile(admin, 'staff', buildLines('', otherSite.name), {
    siteId: site.id,
  });

  expect(rows[0].account.siteIds).toEqual([otherSite.id]);
});

test('rejects a site that the admin does not administer', async ({ admin, otherSite }) => {
  const { rows } = await importFile(admin, 'staff', buildLines('', otherSite.name));

  expect(rows[0].message).toContain('Name sites that you administer');
});

test('returns 413 for more than 500 rows', async ({ admin }) => {
  const response = await postImportFile(admin, 'staff', [HEADER, ...Array(501).fill('Joko')]);

  expect(response).toMatchObject({ status: 413, body: { code: 'import_too_many_rows' } });
});
