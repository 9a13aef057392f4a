import { idParamsSchema } from '../http/schemas.js';
import { visitorProfileSchema } from '../visitors/schemas.js';
import { getVisitor } from '../visitors/service.js';
import { erasurePreviewSchema } from './schemas.js';
import { eraseVisitor, previewErasure } from './service.js';

export const erasureRoutes = [
  {
    operationId: 'previewVisitorErasure',
    summary: "Count the watchlist entries that a visitor's erasure would delete",
    method: 'get',
    path: '/visitors/:id/erasure-preview',
    role: 'admin',
    params: idParamsSchema,
    response: erasurePreviewSchema,
    handleRequest: ({ db, user, params }) => previewErasure(db, user, params.id),
  },
  {
    operationId: 'eraseVisitor',
    summary: "Erase a visitor's name, contacts, company and plates from every record",
    method: 'post',
    path: '/visitors/:id/erase',
    role: 'admin',
    params: idParamsSchema,
    response: visitorProfileSchema,
    writeRecord: eraseVisitor,
    readRecord: getVisitor,
  },
];
