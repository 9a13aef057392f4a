import { isSiteMember } from '@gatebook/domain/roles';
import { randomUUID } from 'node:crypto';

import { addCollectionRoutes } from './collection.js';
import { requireRole, throwApiError } from './errors.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins.js';

/** Every account has the test password. Routes added after these need a token. */
export function addSignInRoutes(app, tables) {
  const admin = {
    id: randomUUID(),
    ...TEST_LOGINS.admin,
    role: 'admin',
    siteIds: [],
    isActive: true,
  };
  tables.users = new Map([[admin.id, admin]]);
  const usersByToken = new Map();
  const getToken = (request) => request.get('Authorization')?.replace('Bearer ', '');

  app.post('/auth/login', ({ body }, response) => {
    const user = [...tables.users.values()].find(
      ({ email }) => email === body.email.trim().toLowerCase()
    );
    if (!user || body.password !== TEST_PASSWORD)
      throwApiError(401, 'sign_in_failed', 'Sign-in failed, try again');
    const token = randomUUID();
    usersByToken.set(token, user);
    response.json({ token, user });
  });

  app.use((request, _response, next) => {
    request.user = usersByToken.get(getToken(request));
    if (!request.user) throwApiError(401, 'not_signed_in', 'Sign in to continue');
    next();
  });

  app.get('/auth/me', (request, response) => response.json(request.user));

  app.post('/auth/logout', (request, response) => {
    usersByToken.delete(getToken(request));
    response.status(204).end();
  });
}

export function addAccountRoutes(app, tables) {
  tables.sites = new Map();

  // Only for the setup of a test's staff.
  app.post('/users', ({ user, body: { password, ...fields } }, response) => {
    requireRole(user, 'admin');
    const account = { ...fields, id: randomUUID(), isActive: true };
    tables.users.set(account.id, account);
    response.sendRecord(201, account);
  });

  addCollectionRoutes(app, '/sites', tables.sites, {
    writeRole: 'supervisor',
    canRead: (site, user) => isSiteMember(user, site.id),
    buildRecord({ body, user }) {
      user.siteIds.push(body.id);
      return body;
    },
  });
}
