import { buildPage } from '../http/pagination.js';
import { idParamsSchema } from '../http/schemas.js';
import { findUser, lockAccounts } from '../accounts/userQueries.js';
import { retryOnLockTimeout } from '../db/lockRetry.js';
import { selectSites } from './queries.js';
import * as schemas from './schemas.js';
import { createSite, deleteSite, getSite, redactSite, updateSite } from './service.js';

/** Reloads the user, whose `siteIds` were read before the site existed. */
async function getCreatedSite(db, user, id) {
  return getSite(db, await findUser(db, user.id), id);
}

export const siteRoutes = [
  {
    operationId: 'listSites',
    summary: "List the user's sites",
    method: 'get',
    path: '/sites',
    role: 'guard',
    query: schemas.listSitesSchema,
    response: schemas.sitePageSchema,
    async handleRequest({ db, user, query }) {
      const rows = await selectSites(db, { ...query, siteIds: user.siteIds });
      const sites = rows.map((site) => redactSite(user, site));
      return buildPage(sites, query.limit, ({ name, id }) => ({ name, id }));
    },
  },
  {
    operationId: 'createSite',
    summary: 'Create a site, with the admin as its first member',
    method: 'post',
    path: '/sites',
    role: 'admin',
    body: schemas.createSiteSchema,
    response: schemas.siteSchema,
    status: 201,
    acquireLock: lockAccounts,
    writeRecord: createSite,
    readRecord: getCreatedSite,
  },
  {
    operationId: 'getSite',
    summary: 'Get a site',
    method: 'get',
    path: '/sites/:id',
    role: 'guard',
    params: idParamsSchema,
    response: schemas.siteSchema,
    handleRequest: ({ db, user, params }) => getSite(db, user, params.id),
  },
  {
    operationId: 'updateSite',
    summary: 'Edit a site; its name and timezone need an admin',
    method: 'patch',
    path: '/sites/:id',
    role: 'supervisor',
    params: idParamsSchema,
    body: schemas.updateSiteSchema,
    response: schemas.siteSchema,
    acquireLock: lockAccounts,
    writeRecord: updateSite,
    readRecord: getSite,
  },
  {
    operationId: 'deleteSite',
    summary: 'Delete a site that has no records',
    method: 'delete',
    path: '/sites/:id',
    role: 'admin',
    params: idParamsSchema,
    acquireLock: lockAccounts,
    // The cascade locks the site before its records, and other writes lock in the reverse order.
    writeRecord: (db, user, id) => retryOnLockTimeout(db, () => deleteSite(db, user, id)),
  },
];
