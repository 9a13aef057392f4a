import { isSiteMember } from '@gatebook/domain/roles';
import { randomUUID } from 'node:crypto';

import { addCollectionRoutes } from './collection.js';
import { throwApiError } from './errors.js';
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
    if (!user?.isActive || body.password !== TEST_PASSWORD)
      throwApiError(401, 'sign_in_failed', 'Sign-in failed, try again');
    const token = randomUUID();
    usersByToken.set(token, user);
    response.json({ token, user });
  });

  app.use((request, _response, next) => {
    request.user = usersByToken.get(getToken(request));
    if (!request.user?.isActive) throwApiError(401, 'not_signed_in', 'Sign in to continue');
    next();
  });

  app.get('/auth/me', (request, response) => response.json(request.user));

  app.post('/auth/password', ({ body }, response) => {
    if (body.currentPassword !== TEST_PASSWORD) {
      throwApiError(
        400,
        'current_password_incorrect',
        'This is not your current password',
        'currentPassword'
      );
    }
    response.status(204).end();
  });

  app.post('/auth/logout', (request, response) => {
    usersByToken.delete(getToken(request));
    response.status(204).end();
  });
}

export function addAccountRoutes(app, tables) {
  tables.sites = new Map();

  addCollectionRoutes(app, '/users', tables.users, {
    writeRole: 'admin',
    canRead: (_account, user) => user.role === 'admin',
    buildRecord: ({ body: { password, ...account } }) => ({ ...account, isActive: true }),
    buildChanges: (_account, { body: { password, ...changes } }) => changes,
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
