import promptPassword from '@inquirer/password';
import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';

import { findCredentials, findUser, lockAccounts } from '../accounts/userQueries.js';
import { SYSTEM_ACTOR } from '../audit/recordAudit.js';
import { runWriteTransaction } from '../changeLog/writeTransaction.js';
import { createPool } from '../db/pool.js';
import { convertToApiError } from '../http/errorHandler.js';
import { parseInput } from '../http/validation.js';
import { createLogger } from '../logger.js';
import { createUserSchema } from '../users/schemas.js';
import { addPasswordHash, createUser, updateUser } from '../users/service.js';
import { runCommand } from './runCommand.js';

const ARGUMENT_NAMES = { email: '--email', displayName: '--name', password: 'ADMIN_PASSWORD' };

function readPassword() {
  if (process.env.ADMIN_PASSWORD || !process.stdin.isTTY) return process.env.ADMIN_PASSWORD;
  return promptPassword({ message: 'Password:', mask: true });
}

async function createAdmin(pool, { email, name }) {
  const admin = parseInput(createUserSchema, {
    id: randomUUID(),
    displayName: name,
    email,
    role: 'admin',
    isOrganisationAdmin: true,
    siteIds: [],
    password: await readPassword(),
  });
  const input = await addPasswordHash(admin);
  await runWriteTransaction(pool, (db) => createUser(db, admin, admin.id, input));
  console.log(`Created organisation admin ${admin.email}. Sign in to the app to create a site.`);
}

async function resetAdminPassword(pool, options) {
  const { email, password } = parseInput(createUserSchema.pick({ email: true, password: true }), {
    email: options.email,
    password: await readPassword(),
  });
  const edit = await addPasswordHash({ password });
  await runWriteTransaction(pool, async (db) => {
    await lockAccounts(db);
    const credentials = await findCredentials(db, email);
    const admin = credentials?.isActive ? await findUser(db, credentials.userId) : undefined;
    if (!admin?.isOrganisationAdmin) {
      throw new Error(`--email: No active organisation admin has the email "${email}"`);
    }
    await updateUser(db, { ...SYSTEM_ACTOR, isOrganisationAdmin: true }, admin.id, edit);
  });
  console.log(`Reset the password of ${email}, and signed them out on every device.`);
}

await runCommand(async (config) => {
  const { values: options } = parseArgs({
    options: {
      email: { type: 'string' },
      name: { type: 'string' },
      'reset-password': { type: 'boolean' },
    },
  });
  const pool = createPool(config.databaseUrl, createLogger(config.logLevel));
  try {
    if (options['reset-password']) await resetAdminPassword(pool, options);
    else await createAdmin(pool, options);
  } catch (error) {
    const { field, message } = convertToApiError(error);
    throw field ? new Error(`${ARGUMENT_NAMES[field]}: ${message}`) : error;
  } finally {
    await pool.end();
  }
});
