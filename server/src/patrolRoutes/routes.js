import { idParamsSchema } from '../http/schemas.js';
import * as schemas from './schemas.js';
import { createRoute, deleteRoute, getRoute, listRoutes, updateRoute } from './service.js';

export const patrolRouteRoutes = [
  {
    operationId: 'listPatrolRoutes',
    summary: "List a site's patrol routes",
    method: 'get',
    path: '/routes',
    role: 'guard',
    query: schemas.listRoutesSchema,
    response: schemas.routePageSchema,
    handleRequest: ({ db, query }) => listRoutes(db, query),
  },
  {
    operationId: 'createPatrolRoute',
    summary: 'Create a patrol route',
    method: 'post',
    path: '/routes',
    role: 'supervisor',
    body: schemas.createRouteSchema,
    response: schemas.routeSchema,
    status: 201,
    writeRecord: createRoute,
    readRecord: getRoute,
  },
  {
    operationId: 'getPatrolRoute',
    summary: 'Get a patrol route',
    method: 'get',
    path: '/routes/:id',
    role: 'guard',
    params: idParamsSchema,
    response: schemas.routeSchema,
    handleRequest: ({ db, user, params }) => getRoute(db, user, params.id),
  },
  {
    operationId: 'updatePatrolRoute',
    summary: 'Edit a patrol route, which adds a version',
    method: 'patch',
    path: '/routes/:id',
    role: 'supervisor',
    params: idParamsSchema,
    body: schemas.updateRouteSchema,
    response: schemas.routeSchema,
    writeRecord: updateRoute,
    readRecord: getRoute,
  },
  {
    operationId: 'deletePatrolRoute',
    summary: 'Delete a patrol route, keeping its versions',
    method: 'delete',
    path: '/routes/:id',
    role: 'supervisor',
    params: idParamsSchema,
    writeRecord: deleteRoute,
  },
];
