import { idParamsSchema } from '../http/schemas.js';
import { visitorProfileSchema } from '../visitors/schemas.js';
import { getVisitor } from '../visitors/service.js';
import { previewErasure } from './previewService.js';
import { eraseVisitorSchema, erasurePreviewSchema, previewErasureSchema } from './schemas.js';
import { eraseVisitor } from './service.js';

export const erasureRoutes = [
  {
    operationId: 'previewVisitorErasure',
    summary: "List the other records that a visitor's erasure or export can include",
    method: 'get',
    path: '/visitors/:id/erasure-preview',
    role: 'admin',
    params: idParamsSchema,
    query: previewErasureSchema,
    response: erasurePreviewSchema,
    handleRequest: ({ db, user, params, query }) => previewErasure(db, user, params.id, query),
  },
  {
    operationId: 'eraseVisitor',
    summary:
      "Erase a visitor's name, contacts, company and plates from their own and the selected records",
    method: 'post',
    path: '/visitors/:id/erase',
    role: 'admin',
    params: idParamsSchema,
    body: eraseVisitorSchema,
    response: visitorProfileSchema,
    writeRecord: eraseVisitor,
    readRecord: getVisitor,
  },
];
