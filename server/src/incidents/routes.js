import { createWriteHandler } from '../http/handlers.js';
import { idParamsSchema } from '../http/schemas.js';
import * as schemas from './schemas.js';
import {
  createIncident,
  deleteIncident,
  getIncident,
  listIncidents,
  updateIncident,
} from './service.js';

export const incidentRoutes = [
  {
    operationId: 'listIncidents',
    summary: "List a site's incidents, newest first",
    method: 'get',
    path: '/incidents',
    role: 'guard',
    query: schemas.listIncidentsSchema,
    response: schemas.incidentPageSchema,
    handleRequest: ({ db, query }) => listIncidents(db, query),
  },
  {
    operationId: 'createIncident',
    summary: 'Report an incident',
    method: 'post',
    path: '/incidents',
    role: 'guard',
    body: schemas.createIncidentSchema,
    response: schemas.incidentSchema,
    status: 201,
    handleRequest: createWriteHandler(createIncident, getIncident),
  },
  {
    operationId: 'getIncident',
    summary: 'Get an incident',
    method: 'get',
    path: '/incidents/:id',
    role: 'guard',
    params: idParamsSchema,
    response: schemas.incidentSchema,
    handleRequest: ({ db, user, params }) => getIncident(db, user, params.id),
  },
  {
    operationId: 'updateIncident',
    summary: 'Edit an open incident as its reporter or a supervisor; closing it needs a supervisor',
    method: 'patch',
    path: '/incidents/:id',
    role: 'guard',
    params: idParamsSchema,
    body: schemas.updateIncidentSchema,
    response: schemas.incidentSchema,
    handleRequest: createWriteHandler(updateIncident, getIncident),
  },
  {
    operationId: 'deleteIncident',
    summary: 'Delete an incident and its photos, as its reporter while it is open or a supervisor',
    method: 'delete',
    path: '/incidents/:id',
    role: 'guard',
    params: idParamsSchema,
    handleRequest: createWriteHandler(deleteIncident),
  },
];
