import { siteStatusListSchema } from './schemas.js';
import { listSiteStatuses } from './service.js';

export const siteStatusRoutes = [
  {
    operationId: 'listSiteStatuses',
    summary: "List the current state of each of the supervisor's sites, worst first",
    method: 'get',
    path: '/site-statuses',
    role: 'supervisor',
    response: siteStatusListSchema,
    handleRequest: ({ db, user }) => listSiteStatuses(db, user),
  },
];
