import { idParamsSchema } from '../http/schemas.js';
import { mergeVisitorsSchema, visitorProfileSchema } from '../visitors/schemas.js';
import { getVisitor } from '../visitors/service.js';
import { mergeVisitors } from './service.js';

export const visitorMergeRoutes = [
  {
    operationId: 'mergeVisitors',
    summary: "Give a visitor the records of a duplicate, whose ID becomes the visitor's alias",
    method: 'post',
    path: '/visitors/:id/merge',
    role: 'supervisor',
    params: idParamsSchema,
    body: mergeVisitorsSchema,
    response: visitorProfileSchema,
    writeRecord: mergeVisitors,
    readRecord: getVisitor,
  },
];
