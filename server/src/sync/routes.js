import { changePageSchema, pullChangesSchema } from './schemas.js';
import { pullChanges } from './service.js';

export const syncRoutes = [
  {
    operationId: 'pullChanges',
    summary: "Get a site's working set, or the records that have changed since a cursor",
    method: 'get',
    path: '/sync',
    role: 'guard',
    query: pullChangesSchema,
    response: changePageSchema,
    handleRequest: pullChanges,
  },
];
