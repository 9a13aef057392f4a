import { createWriteHandler } from '../http/handlers.js';
import { buildPage } from '../http/pagination.js';
import { idParamsSchema } from '../http/schemas.js';
import { selectVisitors } from './queries.js';
import * as schemas from './schemas.js';
import { createVisitor, deleteVisitor, getVisitor, updateVisitor } from './service.js';

export const visitorRoutes = [
  {
    operationId: 'listVisitors',
    summary: "List a site's visitors, newest first",
    method: 'get',
    path: '/visitors',
    role: 'guard',
    query: schemas.listVisitorsSchema,
    response: schemas.visitorPageSchema,
    async handleRequest({ db, query }) {
      const rows = await selectVisitors(db, query);
      return buildPage(rows, query.limit, ({ createdAt, id }) => ({ timestamp: createdAt, id }));
    },
  },
  {
    operationId: 'createVisitor',
    summary: 'Create a visitor',
    method: 'post',
    path: '/visitors',
    role: 'guard',
    body: schemas.createVisitorSchema,
    response: schemas.visitorSchema,
    status: 201,
    handleRequest: createWriteHandler(createVisitor, getVisitor),
  },
  {
    operationId: 'getVisitor',
    summary: 'Get a visitor',
    method: 'get',
    path: '/visitors/:id',
    role: 'guard',
    params: idParamsSchema,
    response: schemas.visitorSchema,
    handleRequest: ({ db, user, params }) => getVisitor(db, user, params.id),
  },
  {
    operationId: 'updateVisitor',
    summary: 'Edit a visitor',
    method: 'patch',
    path: '/visitors/:id',
    role: 'guard',
    params: idParamsSchema,
    body: schemas.updateVisitorSchema,
    response: schemas.visitorSchema,
    handleRequest: createWriteHandler(updateVisitor, getVisitor),
  },
  {
    operationId: 'deleteVisitor',
    summary: 'Delete a visitor who has no visits',
    method: 'delete',
    path: '/visitors/:id',
    role: 'guard',
    params: idParamsSchema,
    handleRequest: createWriteHandler(deleteVisitor),
  },
];
