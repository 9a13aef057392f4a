import { openApiSession } from './apiSession.js';
import { startLocalServer } from './localServer.js';
import { TEST_LOGINS, TEST_PASSWORD, TEST_SITE } from '../testLogins.js';

export const DATABASE_NAME = 'gatebook_dev';

async function createSiteAndStaffIfMissing(baseUrl) {
  const admin = await openApiSession(baseUrl, TEST_LOGINS.admin.email);
  const { timeZone: timezone } = Intl.DateTimeFormat().resolvedOptions();
  const siteId = admin.siteIds[0] ?? (await admin.post('/sites', { ...TEST_SITE, timezone })).id;
  const { items: users } = await admin.get('/users');
  for (const [role, login] of Object.entries(TEST_LOGINS)) {
    if (users.some((user) => user.email === login.email)) continue;
    await admin.post('/users', { ...login, role, siteIds: [siteId], password: TEST_PASSWORD });
  }
}

/** Starts the real server on the development database, with the test logins and one site. */
export async function startDevelopmentServer(serverVariables) {
  const server = await startLocalServer(DATABASE_NAME, serverVariables);
  // A developer may have changed the test accounts in the app, which must not prevent a start.
  await createSiteAndStaffIfMissing(server.baseUrl).catch((error) =>
    console.warn(`Test logins were not verified. ${error.message}`)
  );
  return server;
}
