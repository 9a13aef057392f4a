import { idParamsSchema } from '../http/schemas.js';
import { createReason, deleteReason, getReason, updateReason } from './reasonService.js';
import * as schemas from './schemas.js';
import { listScheduledPatrols } from './service.js';

export const scheduledPatrolRoutes = [
  {
    operationId: 'listScheduledPatrols',
    summary: 'List the scheduled patrols whose windows start on these dates, earliest first',
    method: 'get',
    path: '/scheduled-patrols',
    role: 'guard',
    query: schemas.listScheduledPatrolsSchema,
    response: schemas.scheduledPatrolPageSchema,
    handleRequest: ({ db, query }) => listScheduledPatrols(db, query),
  },
  {
    operationId: 'createMissedPatrolReason',
    summary: 'Give a reason for a missed scheduled patrol, whose status stays the same',
    method: 'post',
    path: '/missed-patrol-reasons',
    role: 'guard',
    isFieldWork: true,
    body: schemas.createReasonSchema,
    response: schemas.missedPatrolReasonSchema,
    status: 201,
    writeRecord: createReason,
    readRecord: getReason,
  },
  {
    operationId: 'getMissedPatrolReason',
    summary: 'Get a reason for a missed scheduled patrol',
    method: 'get',
    path: '/missed-patrol-reasons/:id',
    role: 'guard',
    params: idParamsSchema,
    response: schemas.missedPatrolReasonSchema,
    handleRequest: ({ db, user, params }) => getReason(db, user, params.id),
  },
  {
    operationId: 'updateMissedPatrolReason',
    summary: "Edit a reason; another guard's needs a supervisor",
    method: 'patch',
    path: '/missed-patrol-reasons/:id',
    role: 'guard',
    params: idParamsSchema,
    body: schemas.updateReasonSchema,
    response: schemas.missedPatrolReasonSchema,
    writeRecord: updateReason,
    readRecord: getReason,
  },
  {
    operationId: 'deleteMissedPatrolReason',
    summary: "Delete a reason; another guard's needs a supervisor",
    method: 'delete',
    path: '/missed-patrol-reasons/:id',
    role: 'guard',
    params: idParamsSchema,
    writeRecord: deleteReason,
  },
];
