import { create as createHttpClient } from 'axios';
import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';

import { getMorningTimezone } from '../sampleData/time.js';
import { TEST_LOGINS, TEST_PASSWORD, TEST_SITE } from '../testLogins.js';

// A render can block a test's event loop past the server's keep-alive timeout, after which a pooled
// connection would be reset on reuse.
const httpAgent = new Agent({ keepAlive: false });

function describeFailure(error) {
  if (error.response)
    error.message += `: ${error.config.url} ${JSON.stringify(error.response.data)}`;
  throw error;
}

/**
 * Signs in for scripts and test setup. Returns the user's fields, `token`, and request methods that
 * resolve with the response body and reject for any status but 2xx.
 */
export async function openApiSession(baseUrl, email) {
  const client = createHttpClient({ baseURL: baseUrl, adapter: 'http', httpAgent, proxy: false });
  client.interceptors.response.use((response) => response.data, describeFailure);
  const { token, user } = await client.post('/auth/login', { email, password: TEST_PASSWORD });
  client.defaults.headers.Authorization = `Bearer ${token}`;
  return {
    ...user,
    baseUrl,
    token,
    get: client.get,
    post: client.post,
    patch: client.patch,
    delete: client.delete,
  };
}

/** Creates an account with the name of the role's test login and a unique email. */
export function createAccount(admin, role, siteIds) {
  return admin.post('/users', {
    ...TEST_LOGINS[role],
    email: `${role}.${randomUUID().slice(0, 8)}@example.com`,
    role,
    siteIds,
    password: TEST_PASSWORD,
  });
}

/** Tests share a server, on which two sites cannot have the same name. */
export function createUniqueName(prefix) {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

/** Creates another site of `admin`, whose name starts with "North Depot". */
export function createDepotSite(admin, siteFields) {
  return admin.post('/sites', {
    ...TEST_SITE,
    name: createUniqueName('North Depot'),
    ...siteFields,
  });
}

/**
 * Creates an empty site with its own guard, supervisor and admin, each with an API session. It is
 * mid-morning there unless `siteFields` has a timezone, so the date cannot change during a test.
 */
export async function createStaffedSite(baseUrl, siteFields) {
  const rootAdmin = await openApiSession(baseUrl, TEST_LOGINS.admin.email);
  const site = await rootAdmin.post('/sites', {
    ...TEST_SITE,
    name: createUniqueName(TEST_SITE.name),
    timezone: getMorningTimezone(),
    ...siteFields,
  });

  async function createMember(role) {
    const { email } = await createAccount(rootAdmin, role, [site.id]);
    return openApiSession(baseUrl, email);
  }

  const [guard, supervisor, admin] = await Promise.all(
    ['guard', 'supervisor', 'admin'].map(createMember)
  );
  return { site, guard, supervisor, admin };
}

/** Returns up to 500 items of the list at `path`, for the first site of an API session's user. */
export async function listSiteItems(user, path, filter) {
  const params = { siteId: user.siteIds[0], limit: 500, ...filter };
  const { items } = await user.get(path, { params });
  return items;
}
