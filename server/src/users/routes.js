import { findUser, lockAccounts, selectUsers } from '../accounts/userQueries.js';
import { buildPage } from '../http/pagination.js';
import { idParamsSchema } from '../http/schemas.js';
import * as schemas from './schemas.js';
import { addPasswordHash, createUser, deleteUser, getUser, updateUser } from './service.js';

export const userRoutes = [
  {
    operationId: 'listUsers',
    summary: 'List the staff of the sites that the admin administers, and accounts without a site',
    method: 'get',
    path: '/users',
    role: 'admin',
    query: schemas.listUsersSchema,
    response: schemas.userPageSchema,
    async handleRequest({ db, user, query }) {
      const visibleSiteIds = user.isOrganisationAdmin ? null : user.siteIds;
      const siteIds = query.siteId ? [query.siteId] : visibleSiteIds;
      const rows = await selectUsers(db, { ...query, siteIds, includeUnassigned: !query.siteId });
      return buildPage(rows, query.limit, ({ displayName, id }) => ({ name: displayName, id }));
    },
  },
  {
    operationId: 'createUser',
    summary: 'Add a staff member',
    method: 'post',
    path: '/users',
    role: 'admin',
    body: schemas.createUserSchema,
    response: schemas.userSchema,
    status: 201,
    prepareInput: ({ body }) => addPasswordHash(body),
    writeRecord: createUser,
    readRecord: getUser,
  },
  {
    operationId: 'getUser',
    summary: 'Get a staff member',
    method: 'get',
    path: '/users/:id',
    role: 'admin',
    params: idParamsSchema,
    response: schemas.userSchema,
    handleRequest: ({ db, user, params }) => getUser(db, user, params.id),
  },
  {
    operationId: 'updateUser',
    summary: 'Edit or deactivate a staff member, or reset their password',
    method: 'patch',
    path: '/users/:id',
    role: 'admin',
    params: idParamsSchema,
    body: schemas.updateUserSchema,
    response: schemas.userSchema,
    prepareInput: ({ body }) => addPasswordHash(body),
    acquireLock: lockAccounts,
    writeRecord: updateUser,
    // Not getUser: the change may remove the account from the admin's sites.
    readRecord: (db, _user, id) => findUser(db, id),
  },
  {
    operationId: 'deleteUser',
    summary: 'Delete a staff member, or deactivate one who has ever signed in',
    method: 'delete',
    path: '/users/:id',
    role: 'admin',
    params: idParamsSchema,
    acquireLock: lockAccounts,
    writeRecord: deleteUser,
  },
];
