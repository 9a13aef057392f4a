import { auditEntryPageSchema, listAuditEntriesSchema } from './schemas.js';
import { listAuditEntries } from './service.js';

export const auditLogRoutes = [
  {
    operationId: 'listAuditEntries',
    summary: "List the changes to a site's records, newest first",
    method: 'get',
    path: '/audit-entries',
    role: 'supervisor',
    query: listAuditEntriesSchema,
    response: auditEntryPageSchema,
    handleRequest: ({ db, user, query }) => listAuditEntries(db, user, query),
  },
];
