import { idParamsSchema } from '../http/schemas.js';
import * as schemas from './schemas.js';
import { getPolicy, previewPolicy, updatePolicy } from './service.js';

export const retentionRoutes = [
  {
    operationId: 'getRetentionPolicy',
    summary: "Get how long a site keeps visitors' details, and selfies with positions",
    method: 'get',
    path: '/sites/:id/retention',
    role: 'admin',
    params: idParamsSchema,
    response: schemas.policySchema,
    handleRequest: ({ db, user, params }) => getPolicy(db, user, params.id),
  },
  {
    operationId: 'previewRetentionPolicy',
    summary: 'Count the records that a retention policy would erase today',
    method: 'get',
    path: '/sites/:id/retention-preview',
    role: 'admin',
    params: idParamsSchema,
    query: schemas.previewPolicySchema,
    response: schemas.policyPreviewSchema,
    handleRequest: ({ db, user, params, query }) => previewPolicy(db, user, params.id, query),
  },
  {
    operationId: 'updateRetentionPolicy',
    summary: "Set a site's retention policy, which a job applies within the hour",
    method: 'patch',
    path: '/sites/:id/retention',
    role: 'admin',
    params: idParamsSchema,
    body: schemas.updatePolicySchema,
    response: schemas.policySchema,
    writeRecord: updatePolicy,
    readRecord: getPolicy,
  },
];
