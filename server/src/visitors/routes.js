import { createWriteHandler } from '../http/handlers.js';
import { idParamsSchema } from '../http/schemas.js';
import * as schemas from './schemas.js';
import {
  createVisitor,
  deleteVisitor,
  getVisitor,
  listVisitors,
  updateVisitor,
} from './service.js';

export const visitorRoutes = [
  {
    operationId: 'listVisitors',
    summary: "List or search a site's visitors, most recently used first",
    method: 'get',
    path: '/visitors',
    role: 'guard',
    query: schemas.listVisitorsSchema,
    response: schemas.visitorPageSchema,
    handleRequest: ({ db, query }) => listVisitors(db, query),
  },
  {
    operationId: 'createVisitor',
    summary: 'Create a visitor',
    method: 'post',
    path: '/visitors',
    role: 'guard',
    body: schemas.createVisitorSchema,
    response: schemas.visitorProfileSchema,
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
    response: schemas.visitorProfileSchema,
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
    response: schemas.visitorProfileSchema,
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
