import { canReadAllSites } from '@gatebook/domain/roles';
import { z } from 'zod';

import { ApiError } from '../http/errors.js';
import { buildPage, createPageSchema, namePageShape } from '../http/pagination.js';
import { selectSiteDirectory } from './queries.js';

const entrySchema = z
  .object({ id: z.guid(), name: z.string(), timezone: z.string() })
  .meta({ id: 'SiteDirectoryEntry' });

export const siteDirectoryRoutes = [
  {
    operationId: 'listSiteDirectory',
    summary: 'List every site, for a supervisor who has a site',
    method: 'get',
    path: '/site-directory',
    role: 'supervisor',
    query: z.object(namePageShape),
    response: createPageSchema(entrySchema),
    async handleRequest({ db, user, query }) {
      if (!canReadAllSites(user)) throw new ApiError('site_not_allowed');
      const sites = await selectSiteDirectory(db, query);
      return buildPage(sites, query.limit, ({ name, id }) => ({ name, id }));
    },
  },
];
