import { idParamsSchema } from '../http/schemas.js';
import { secretSchema, testResultSchema } from './schemas.js';
import { getSecret, recordTestEvent, replaceSecret, sendTestEvent } from './service.js';

export const accessControlRoutes = [
  {
    operationId: 'getAccessControlSecret',
    summary: "Get the secret that signs a site's access-control events",
    method: 'get',
    path: '/sites/:id/access-control/secret',
    role: 'supervisor',
    params: idParamsSchema,
    response: secretSchema,
    handleRequest: ({ db, user, params }) => getSecret(db, user, params.id),
  },
  {
    operationId: 'replaceAccessControlSecret',
    summary: "Replace a site's signing secret with a new random one",
    method: 'post',
    path: '/sites/:id/access-control/secret',
    role: 'supervisor',
    params: idParamsSchema,
    response: secretSchema,
    writeRecord: replaceSecret,
    readRecord: getSecret,
  },
  {
    operationId: 'sendAccessControlTestEvent',
    summary: "Send one signed test event to a site's access system",
    method: 'post',
    path: '/sites/:id/access-control/test',
    role: 'supervisor',
    params: idParamsSchema,
    response: testResultSchema,
    ignoresIdempotencyKey: true,
    writeRecord: recordTestEvent,
    afterCommit: sendTestEvent,
  },
];
