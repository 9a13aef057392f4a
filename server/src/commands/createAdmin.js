import promptPassword from '@inquirer/password';
import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';

import { runWriteTransaction } from '../changeLog/writeTransaction.js';
import { createPool } from '../db/pool.js';
import { convertToApiError } from '../http/errorHandler.js';
import { parseInput } from '../http/validation.js';
import { createLogger } from '../logger.js';
import { createUserSchema } from '../users/schemas.js';
import { addPasswordHash, createUser } from '../users/service.js';
import { runCommand } from './runCommand.js';

const ARGUMENT_NAMES = { email: '--email', displayName: '--name', password: 'ADMIN_PASSWORD' };

function readPassword() {
  if (process.env.ADMIN_PASSWORD || !process.stdin.isTTY) return process.env.ADMIN_PASSWORD;
  return promptPassword({ message: 'Password:', mask: true });
}

await runCommand(async (config) => {
  const { values } = parseArgs({
    options: { email: { type: 'string' }, name: { type: 'string' } },
  });
  const pool = createPool(config.databaseUrl, createLogger(config.logLevel));
  try {
    const admin = parseInput(createUserSchema, {
      id: randomUUID(),
      displayName: values.name,
      email: values.email,
      role: 'admin',
      siteIds: [],
      password: await readPassword(),
    });
    const input = await addPasswordHash(admin);
    await runWriteTransaction(pool, (db) => createUser(db, admin, admin.id, input));
    console.log(`Created admin ${admin.email}. Sign in to the app to create a site.`);
  } catch (error) {
    const { field, message } = convertToApiError(error);
    throw field ? new Error(`${ARGUMENT_NAMES[field]}: ${message}`) : error;
  } finally {
    await pool.end();
  }
});
