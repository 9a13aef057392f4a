import { idParamsSchema } from '../http/schemas.js';
import { mergeEvacuations } from './membershipService.js';
import { getEvacuation, listEvacuations } from './resultService.js';
import * as schemas from './schemas.js';

export const evacuationRoutes = [
  {
    operationId: 'listEvacuations',
    summary: "List a site's evacuations, without their people",
    method: 'get',
    path: '/evacuations',
    role: 'guard',
    query: schemas.sitePageQuerySchema,
    response: schemas.evacuationPageSchema,
    handleRequest: ({ db, query }) => listEvacuations(db, query),
  },
  {
    operationId: 'getEvacuation',
    summary: "Get the combined result of an evacuation's roll calls",
    method: 'get',
    path: '/evacuations/:id',
    role: 'guard',
    params: idParamsSchema,
    response: schemas.evacuationSchema,
    handleRequest: ({ db, user, params }) => getEvacuation(db, user, params.id),
  },
  {
    operationId: 'mergeEvacuations',
    summary: 'Move the roll calls of `evacuationId` into this evacuation',
    method: 'post',
    path: '/evacuations/:id/merge',
    role: 'supervisor',
    params: idParamsSchema,
    body: schemas.mergeEvacuationsSchema,
    response: schemas.evacuationSchema,
    writeRecord: mergeEvacuations,
    readRecord: getEvacuation,
  },
];
