import { randomUUID } from 'node:crypto';

import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from './databases.js';
import { runServerCommand, spawnServer } from './serverProcess.js';
import { TEST_LIMITS } from '../../server/test/support/testLimits.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins.js';

async function createTestAdminIfMissing(variables) {
  const { email, displayName } = TEST_LOGINS.admin;
  try {
    await runServerCommand('createAdmin', ['--email', email, '--name', displayName], {
      ...variables,
      ADMIN_PASSWORD: TEST_PASSWORD,
    });
  } catch (error) {
    if (!error.stderr?.includes('Another account uses this email')) throw error;
  }
}

/** Starts the real server on a migrated database that has the test admin. */
export async function startLocalServer(databaseName, serverVariables) {
  const variables = {
    DATABASE_URL: getDatabaseUrl(databaseName),
    ACCESS_CONTROL_ALLOW_LOOPBACK: 'true',
    ...serverVariables,
  };
  await createDatabaseIfMissing(databaseName);
  await runServerCommand('migrate', [], variables);
  await createTestAdminIfMissing(variables);
  return spawnServer(variables);
}

/** `startLocalServer` on a new database, which `stopServer` drops. */
export async function startTemporaryServer(serverVariables) {
  const databaseName = `gatebook_test_${randomUUID().replaceAll('-', '')}`;
  const server = await startLocalServer(databaseName, { ...TEST_LIMITS, ...serverVariables });
  return {
    ...server,
    stopServer: () => server.stopServer().then(() => dropDatabase(databaseName)),
  };
}
